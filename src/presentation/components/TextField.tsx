import { useState, type ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { createThemedStyles, RADIUS, SPACING, useColors } from '../theme';
import { Field } from './Field';
import { IconButton } from './IconButton';

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  returnKeyType: 'send',
} as const;

interface TextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextInputProps,
  'label' | 'value' | 'onChangeText' | 'error' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

/** A text input bound to react-hook-form. With `secureTextEntry` it has a button that reveals it. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  secureTextEntry,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [isRevealed, setIsRevealed] = useState(false);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <View>
        <TextInput
          mode="outlined"
          aria-label={label}
          placeholderTextColor={colors.tertiary}
          {...inputProps}
          ref={ref}
          value={value ?? ''}
          onChangeText={onChange}
          onBlur={onBlur}
          error={fieldState.invalid}
          secureTextEntry={secureTextEntry && !isRevealed}
          outlineStyle={styles.outline}
          style={[styles.input, inputProps.style]}
          contentStyle={secureTextEntry && styles.secureContent}
        />
        {secureTextEntry && (
          <View style={styles.revealButton}>
            <IconButton
              icon={isRevealed ? 'visibility-off' : 'visibility'}
              label={isRevealed ? 'Hide characters' : 'Show characters'}
              color="secondary"
              onPress={() => setIsRevealed(!isRevealed)}
            />
          </View>
        )}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(colors => ({
  input: { fontSize: 17, backgroundColor: colors.surface },
  outline: { borderRadius: RADIUS.md },
  secureContent: { paddingRight: SPACING.xxl },
  revealButton: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: SPACING.xs,
    justifyContent: 'center',
  },
}));
