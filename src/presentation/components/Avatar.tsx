import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADIUS, TOUCH_TARGET } from '../theme';
import { Text } from './Text';

/** Decorative: shows the first character of `name`, which the text beside it gives in full. */
export function Avatar({ name, large }: { name: string; large?: boolean }): ReactElement {
  const styles = useStyles();
  const [initial] = name.toUpperCase();
  return (
    <View aria-hidden style={[styles.circle, large && styles.largeCircle]}>
      <Text
        variant={large ? 'display' : 'heading'}
        color={large ? 'onFill' : 'primary'}
        maxFontSizeMultiplier={1.3}
      >
        {initial}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  circle: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryTint,
  },
  largeCircle: { width: 80, height: 80, backgroundColor: colors.primaryFill },
}));
