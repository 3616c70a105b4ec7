import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, useColors, type Tone } from '../theme';
import { Text } from './Text';

interface StatusChipProps {
  label: string;
  tone?: Tone;
}

export function StatusChip({ label, tone = 'neutral' }: StatusChipProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.chip, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Text variant="caption" color={tone} maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { paddingHorizontal: SPACING.sm, paddingVertical: 3, borderRadius: RADIUS.pill },
});
