import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, TOUCH_TARGET } from '../theme';
import { Text } from './Text';

interface AppBarProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function AppBar({ title, subtitle, leading, trailing }: AppBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <View style={styles.side}>{leading}</View>
      <View style={styles.titles}>
        <Text
          role="heading"
          variant="heading"
          centered
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="detail"
            color="secondary"
            centered
            numberOfLines={1}
            maxFontSizeMultiplier={1.5}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View style={styles.side}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: 56,
    paddingHorizontal: SPACING.sm,
  },
  side: { flexDirection: 'row', minWidth: TOUCH_TARGET },
  titles: { flex: 1, paddingVertical: SPACING.xs },
});
