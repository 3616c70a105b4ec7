import type { ReactElement } from 'react';
import { createThemedStyles, RADIUS, SPACING } from '../theme';
import { Field } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectFieldProps {
  label: string;
  /** The text of the current choice. */
  value: string | undefined;
  placeholder?: string;
  hint?: string;
  error?: string;
  onPress: () => void;
  disabled?: boolean;
}

/** Looks like a text field and opens a picker, usually a `SelectionSheet`. */
export function SelectField({
  label,
  value,
  placeholder = 'Choose',
  hint,
  error,
  ...touchableProps
}: SelectFieldProps): ReactElement {
  const styles = useStyles();
  const text = value || placeholder;
  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable
        {...touchableProps}
        aria-label={`${label}: ${text}`}
        style={[styles.box, Boolean(error) && styles.invalidBox]}
      >
        <Text color={value ? 'text' : 'tertiary'} maxFontSizeMultiplier={1.5} style={styles.value}>
          {text}
        </Text>
        <Icon name="expand-more" color="secondary" />
      </Touchable>
    </Field>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 50,
    paddingLeft: SPACING.md,
    paddingRight: 12,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  invalidBox: { borderWidth: 2, borderColor: colors.error },
  value: { flex: 1, fontSize: 17 },
}));
