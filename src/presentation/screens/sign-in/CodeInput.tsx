import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Field } from '../../components/Field';
import { Text } from '../../components/Text';
import { createThemedStyles, RADIUS } from '../../theme';

const CODE_LENGTH = 6;
const LABEL = 'Sign-in code';

interface CodeInputProps {
  ref: Ref<TextInput>;
  value: string;
  error?: string;
  onChange: (code: string) => void;
  /** Called after `onChange` once all digits are entered. */
  onComplete: () => void;
}

/** Six cells under one transparent input, so that paste and the keyboard's code suggestion work. */
export function CodeInput({
  ref,
  value,
  error,
  onChange,
  onComplete,
}: CodeInputProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  function changeText(text: string): void {
    // NFKC converts the full-width digits of Japanese keyboards.
    const code = text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH);
    onChange(code);
    if (code.length === CODE_LENGTH && code !== value) onComplete();
  }

  return (
    <Field label={LABEL} error={error}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                Boolean(error) && styles.invalidCell,
                index < value.length && styles.filledCell,
                isFocused && index === value.length && styles.currentCell,
              ]}
            >
              <Text variant="title" color="onFill" maxFontSizeMultiplier={1.5}>
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          ref={ref}
          aria-label={LABEL}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          value={value}
          onChangeText={changeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(colors => ({
  cells: { flexDirection: 'row', gap: 6 },
  cell: {
    flex: 1,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  invalidCell: { borderColor: colors.error },
  filledCell: { borderColor: colors.primaryFill, backgroundColor: colors.primaryFill },
  currentCell: { borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.surface },
  // iOS does not deliver touches to a view with an opacity below 0.01.
  input: { opacity: 0.02, color: 'transparent' },
}));
