import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, type Tone } from '../theme';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** The buttons that lead on from here. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone = 'info',
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconCircle icon={icon} tone={tone} size={80} />
      <View style={styles.texts}>
        <Text role="heading" variant="title" centered>
          {title}
        </Text>
        <Text color="secondary" centered>
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xl,
  },
  texts: { width: '100%', maxWidth: 320, gap: SPACING.xs },
});
