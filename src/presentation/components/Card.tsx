import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles, RADIUS, SHADOW, SPACING } from '../theme';

interface CardProps extends ViewProps {
  /** Removes the padding and gap, for rows that reach the card's edges. */
  flush?: boolean;
  raised?: boolean;
}

export function Card({ flush, raised, style, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      {...props}
      style={[styles.card, flush ? styles.flush : styles.padded, raised && styles.raised, style]}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { backgroundColor: colors.surface, borderRadius: RADIUS.md, boxShadow: SHADOW.card },
  padded: { padding: SPACING.md, gap: SPACING.md },
  flush: { overflow: 'hidden' },
  raised: { borderRadius: RADIUS.lg, boxShadow: SHADOW.raised },
}));
