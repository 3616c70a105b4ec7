import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';
import { Card } from './Card';
import { RingedIcon, type RingedIconProps } from './RingedIcon';
import { StatusChip } from './StatusChip';
import { StepHeading, type StepHeadingProps } from './StepHeading';

export interface PromptCardProps extends RingedIconProps, Omit<StepHeadingProps, 'centered'> {
  chipLabel?: string;
  children?: ReactNode;
}

/** The one instruction or question of a setup step. */
export function PromptCard({
  title,
  message,
  chipLabel,
  children,
  ...iconProps
}: PromptCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.illustration}>
        <RingedIcon {...iconProps} />
        {chipLabel ? <StatusChip label={chipLabel} tone="info" /> : null}
      </View>
      <StepHeading title={title} message={message} centered />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACING.lg },
  illustration: { alignItems: 'center', gap: 12 },
});
