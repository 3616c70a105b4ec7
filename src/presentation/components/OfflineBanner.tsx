import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useConnectionStore } from '../store/connection.store';
import { createThemedStyles, ICON_SIZE, SPACING } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineBanner(): ReactElement {
  const styles = useStyles();
  const isDeviceOnline = useConnectionStore(state => state.isDeviceOnline);
  const cause = isDeviceOnline ? "Can't reach Hearthbeam" : "You're offline";
  const message = `${cause}. Showing the last known state.`;
  useAnnouncement(message);
  return (
    <View role="status" style={styles.banner}>
      <Icon name="cloud-off" size={ICON_SIZE.sm} color="warning" />
      <Text variant="label" color="warning" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.warningTint,
  },
  message: { flexShrink: 1 },
}));
