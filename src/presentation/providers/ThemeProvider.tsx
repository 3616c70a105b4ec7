import { NavigationContainer } from '@react-navigation/native';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { renderGlyph } from '../components/Icon';
import { usePreferencesStore } from '../store/preferences.store';
import { IsDarkContext } from '../theme';
import { createNavigationTheme, createPaperTheme } from '../theme/library-themes';

const PAPER_SETTINGS = { icon: renderGlyph };
const DOCUMENT_TITLE = { enabled: false };

/** Applies the chosen theme to the app's own styles, to navigation and to Paper. */
export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const systemScheme = useColorScheme();
  const themeMode = usePreferencesStore(state => state.themeMode);
  const isDark = (themeMode === 'system' ? systemScheme : themeMode) === 'dark';
  const paperTheme = useMemo(() => createPaperTheme(isDark), [isDark]);
  const navigationTheme = useMemo(() => createNavigationTheme(isDark), [isDark]);
  return (
    <IsDarkContext value={isDark}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <NavigationContainer theme={navigationTheme} documentTitle={DOCUMENT_TITLE}>
        <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
          {children}
        </PaperProvider>
      </NavigationContainer>
    </IsDarkContext>
  );
}
