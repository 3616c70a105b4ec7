import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { SPACING } from '../theme';
import { Text } from './Text';

export interface StepHeadingProps {
  title: string;
  message: string;
  centered?: boolean;
}

/** Announces `title`, because moving between steps is not a change of screen. */
export function StepHeading({ title, message, centered }: StepHeadingProps): ReactElement {
  useAnnouncement(title);
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="headline" centered={centered}>
        {title}
      </Text>
      <Text color="secondary" centered={centered}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: SPACING.xs } });
