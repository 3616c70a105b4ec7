import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADIUS, SPACING } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChoiceChipsProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string; accessibilityLabel?: string }[];
  /** An array makes the chips checkboxes; any other value makes them radio buttons. */
  selected: Value | Value[] | null | undefined;
  /** Called with the pressed chip's value, whether or not it is selected. */
  onSelect: (value: Value) => void;
  /** Grows the chips to fill each line. */
  stretch?: boolean;
  disabled?: boolean;
}

export function ChoiceChips<Value>({
  label,
  options,
  selected,
  onSelect,
  stretch,
  disabled,
}: ChoiceChipsProps<Value>): ReactElement {
  const styles = useStyles();
  const isMultiple = Array.isArray(selected);
  return (
    <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.group}>
      {options.map(option => {
        const isChecked = isMultiple ? selected.includes(option.value) : selected === option.value;
        return (
          <Touchable
            key={String(option.value)}
            role={isMultiple ? 'checkbox' : 'radio'}
            aria-checked={isChecked}
            aria-label={option.accessibilityLabel}
            disabled={disabled}
            onPress={() => onSelect(option.value)}
            style={[styles.chip, stretch && styles.stretchedChip, isChecked && styles.checkedChip]}
          >
            <Text variant={isChecked ? 'strong' : 'body'} color={isChecked ? 'onFill' : 'text'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: {
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  stretchedChip: { flexGrow: 1, paddingHorizontal: SPACING.sm },
  checkedChip: { borderColor: colors.primaryFill, backgroundColor: colors.primaryFill },
}));
