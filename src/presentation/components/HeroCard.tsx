import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, ICON_SIZE, RADIUS, SPACING } from '../theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface HeroCardProps {
  caption: string;
  figure: string;
  action?: {
    label: string;
    onPress: () => void;
    icon?: IconName;
    loading?: boolean;
    disabled?: boolean;
  };
}

export function HeroCard({ caption, figure, action }: HeroCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card raised style={styles.card}>
      <View accessible style={styles.summary}>
        <Text variant="label" color="onFill">
          {caption}
        </Text>
        <Text variant="display" color="onFill">
          {figure}
        </Text>
      </View>
      {action && (
        <Touchable
          aria-busy={action.loading}
          disabled={action.disabled}
          onPress={() => !action.loading && action.onPress()}
          style={styles.action}
        >
          {action.loading ? (
            <Spinner color="onFill" />
          ) : (
            action.icon && <Icon name={action.icon} size={ICON_SIZE.sm} color="onFill" />
          )}
          <Text variant="strong" color="onFill" maxFontSizeMultiplier={1.5}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    backgroundColor: colors.primaryFill,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  summary: { flexShrink: 1 },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.fillHighlight,
  },
}));
