import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADIUS, SPACING } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** From this count on, stretched chips need tighter spacing to fit on a small phone. */
const CROWDED_OPTION_COUNT = 6;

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
  const isCrowded = stretch && options.length >= CROWDED_OPTION_COUNT;
  return (
    <View
      role={isMultiple ? 'group' : 'radiogroup'}
      aria-label={label}
      style={[styles.group, isCrowded && styles.crowdedGroup]}
    >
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
            style={[
              styles.chip,
              stretch && styles.stretchedChip,
              isCrowded && styles.crowdedChip,
              isChecked && styles.checkedChip,
            ]}
          >
            <Text
              variant={isChecked ? 'strong' : 'body'}
              color={isChecked ? 'onFill' : 'text'}
              maxFontSizeMultiplier={1.5}
            >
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
  crowdedGroup: { columnGap: SPACING.xs },
  // The maximum keeps a chip that wraps alone from filling its line.
  crowdedChip: { maxWidth: '32%', paddingHorizontal: SPACING.xs },
  checkedChip: { borderColor: colors.primaryFill, backgroundColor: colors.primaryFill },
}));
