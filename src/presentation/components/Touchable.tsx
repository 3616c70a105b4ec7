import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { DISABLED_OPACITY, TOUCH_TARGET } from '../theme';

interface TouchableProps extends AccessibilityProps {
  onPress: () => void;
  onLongPress?: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

/** The base of every custom control: a button of the minimum touch size, with press feedback. */
export function Touchable({ style, children, ...props }: TouchableProps): ReactElement {
  return (
    <TouchableRipple
      borderless
      role="button"
      {...props}
      // The ripple is drawn behind the children, so the opacity covers controls that they fill.
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  base: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  pressed: { opacity: 0.7 },
  disabled: { opacity: DISABLED_OPACITY },
});
