import { useRef, useState, type ReactElement, type Ref } from 'react';
import { Keyboard, TextInput, View } from 'react-native';
import {
  extractDigits,
  isCompleteTimePart,
  padDigits,
  stepTimePart,
  type TimePart,
} from '../../../domain/automation/time-input';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { announceMessage } from '../../store/feedback.store';
import { createThemedStyles, FONTS, RADIUS, SPACING, useColors } from '../../theme';

const PART_LABELS = { hour: 'Hour', minute: 'Minute' } as const;

interface TimePickerProps {
  /** HH:mm. While the user types, either part can be empty or out of range. */
  value: string;
  onChange: (value: string) => void;
}

/** Any minute takes at most four digits on the keypad. The chevrons step by one. */
export function TimePicker({ value, onChange }: TimePickerProps): ReactElement {
  const styles = useStyles();
  const minuteInputRef = useRef<TextInput>(null);
  const [hour = '', minute = ''] = value.split(':');
  return (
    <Card style={styles.card}>
      <TimePartInput
        part="hour"
        value={hour}
        onChange={newHour => onChange(`${newHour}:${minute}`)}
        onComplete={() => minuteInputRef.current?.focus()}
      />
      <Text aria-hidden variant="display" color="secondary">
        :
      </Text>
      <TimePartInput
        ref={minuteInputRef}
        part="minute"
        value={minute}
        onChange={newMinute => onChange(`${hour}:${newMinute}`)}
        onComplete={Keyboard.dismiss}
      />
    </Card>
  );
}

interface TimePartInputProps extends TimePickerProps {
  part: TimePart;
  onComplete: () => void;
  ref?: Ref<TextInput>;
}

function TimePartInput({
  part,
  value,
  onChange,
  onComplete,
  ref,
}: TimePartInputProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  /** Null unless focused. Focus empties the input, so that typing always replaces the value. */
  const [typedDigits, setTypedDigits] = useState<string | null>(null);

  function handleTextChange(text: string): void {
    const digits = extractDigits(text);
    setTypedDigits(digits);
    onChange(padDigits(digits));
    if (isCompleteTimePart(digits, part)) onComplete();
  }

  function stepValue(delta: 1 | -1): void {
    const newValue = stepTimePart(value, part, delta);
    Keyboard.dismiss();
    onChange(newValue);
    announceMessage(`${PART_LABELS[part]} ${newValue}`);
  }

  return (
    <View style={styles.part}>
      <IconButton
        icon="expand-less"
        label={`Increase ${part}`}
        color="primary"
        onPress={() => stepValue(1)}
      />
      <TextInput
        ref={ref}
        aria-label={PART_LABELS[part]}
        inputMode="numeric"
        maxLength={2}
        maxFontSizeMultiplier={1.3}
        value={typedDigits ?? value}
        placeholder={value || '––'}
        placeholderTextColor={colors.tertiary}
        caretHidden
        onFocus={() => setTypedDigits('')}
        onBlur={() => setTypedDigits(null)}
        onChangeText={handleTextChange}
        style={[styles.input, typedDigits !== null && styles.focusedInput]}
      />
      <IconButton
        icon="expand-more"
        label={`Decrease ${part}`}
        color="primary"
        onPress={() => stepValue(-1)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: 0,
  },
  part: { alignItems: 'center' },
  input: {
    ...FONTS.bold,
    fontSize: 44,
    width: 96,
    minHeight: 68,
    padding: 0,
    textAlign: 'center',
    color: colors.text,
    borderRadius: RADIUS.md,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.background,
  },
  focusedInput: { borderColor: colors.primaryFill, backgroundColor: colors.primaryTint },
}));
