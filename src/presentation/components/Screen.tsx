import {
  useIsFocused,
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { FAB } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { useIsOffline } from '../store/connection.store';
import { useFeedbackStore } from '../store/feedback.store';
import { CONTENT_COLUMN, createThemedStyles, SPACING, TAB_BAR_HEIGHT } from '../theme';
import { AppBar } from './AppBar';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { OfflineBanner } from './OfflineBanner';

const FAB_SIZE = 56;

/** The bottom padding that keeps the end of a list clear of the floating button. */
const FAB_CLEARANCE = FAB_SIZE + 2 * SPACING.md;

interface ScreenProps {
  title?: string;
  subtitle?: string;
  /** The app bar's trailing control. */
  action?: ReactNode;
  /** Replaces the back button's `goBack`. */
  onBack?: () => void;
  /** Replaces the app bar. */
  header?: ReactNode;
  /** Pinned above the keyboard and the home indicator. */
  footer?: ReactNode;
  fab?: { label: string; onPress: () => void; icon?: IconName; disabled?: boolean };
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  /** False when `children` contain a list of their own, which then also sets the padding. */
  scrollable?: boolean;
  children?: ReactNode;
}

/** The frame of every signed-in screen: app bar, offline banner, safe areas and keyboard avoidance. */
export function Screen({
  title = '',
  subtitle,
  action,
  onBack,
  header,
  footer,
  fab,
  onRefresh,
  scrollable = true,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const route = useRoute();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  // Only the first screen of a stack shows the tab bar, which then covers the bottom inset.
  const hasTabBar = useNavigationState(state => state.routes[0]?.key === route.key);
  const bottomInset = hasTabBar ? 0 : insets.bottom;

  const snackbarOffset =
    (hasTabBar ? TAB_BAR_HEIGHT : 0) +
    (footer ? footerHeight : 0) +
    (fab ? FAB_SIZE + SPACING.md : 0);
  useEffect(() => {
    if (isFocused) useFeedbackStore.setState({ snackbarOffset });
  }, [isFocused, snackbarOffset]);

  const backButton = (
    <IconButton
      icon="arrow-back-ios-new"
      label="Back"
      onPress={onBack ?? (() => navigation.goBack())}
    />
  );
  const paddingBottom = (fab ? FAB_CLEARANCE : SPACING.lg) + (footer ? 0 : bottomInset);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset.
      keyboardVerticalOffset={-bottomInset}
      style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <View style={styles.column}>
          {header ?? (
            <AppBar
              title={title}
              subtitle={subtitle}
              leading={!hasTabBar && backButton}
              trailing={action}
            />
          )}
        </View>
      </View>
      {isOffline && isFocused && <OfflineBanner />}
      <View style={styles.body}>
        {scrollable ? (
          <ScrollView
            // A hardware keyboard can then scroll it even when every control is disabled.
            focusable
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[styles.content, { paddingBottom }]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.body, styles.column, !footer && { paddingBottom: bottomInset }]}>
            {children}
          </View>
        )}
        {fab && (
          <FAB
            icon={fab.icon ?? 'add'}
            accessibilityLabel={fab.label}
            disabled={fab.disabled}
            onPress={() => fab.onPress()}
            style={[styles.fab, { bottom: SPACING.md + bottomInset }]}
          />
        )}
      </View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottomInset }]}>
          <View
            style={styles.footerContent}
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { backgroundColor: colors.surface, borderBottomWidth: 1, borderColor: colors.border },
  column: CONTENT_COLUMN,
  body: { flex: 1 },
  content: { ...CONTENT_COLUMN, flexGrow: 1, padding: SPACING.md, gap: SPACING.lg },
  fab: { position: 'absolute', right: SPACING.md, borderRadius: FAB_SIZE / 2 },
  footer: { backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.border },
  footerContent: {
    ...CONTENT_COLUMN,
    paddingHorizontal: SPACING.md,
    paddingVertical: 12,
    gap: SPACING.sm,
  },
}));
