import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { createThemedStyles, FONTS, RADIUS, SPACING, useColors } from '../theme';
import { Icon } from './Icon';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (query: string) => void;
}

/** The search box above a sheet's list. */
export function SearchField({ label, value, onChange }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.search}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.tertiary}
        selectionColor={colors.primary}
        maxFontSizeMultiplier={1.5}
        autoCorrect={false}
        returnKeyType="search"
        clearButtonMode="while-editing"
        value={value}
        onChangeText={onChange}
        style={styles.input}
      />
      <View style={styles.icon}>
        <Icon name="search" color="tertiary" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  search: { marginHorizontal: SPACING.md, marginBottom: SPACING.sm, justifyContent: 'center' },
  input: {
    ...FONTS.regular,
    fontSize: 17,
    minHeight: 48,
    paddingLeft: 44,
    paddingRight: 12,
    borderRadius: RADIUS.md,
    color: colors.text,
    backgroundColor: colors.background,
  },
  icon: { position: 'absolute', left: 12, pointerEvents: 'none' },
}));
