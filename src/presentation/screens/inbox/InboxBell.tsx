import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useRefreshOnFocus } from '../../hooks/useResource';
import type { SharingParamList } from '../../navigation/params/sharing';
import type { StackNavigation } from '../../navigation/types';
import { useNoticesStore, useUnreadNoticeCount } from '../../store/notices.store';
import { useInvitationCount, useSharesStore } from '../../store/shares.store';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';

const MAX_BADGE_COUNT = 9;

export function InboxBell(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation<StackNavigation<SharingParamList>>();
  const count = useInvitationCount() + useUnreadNoticeCount();
  useRefreshOnFocus(useSharesStore);
  useRefreshOnFocus(useNoticesStore);
  return (
    <View>
      <IconButton
        icon={count > 0 ? 'notifications' : 'notifications-none'}
        label={count > 0 ? `Inbox, ${count} new` : 'Inbox'}
        onPress={() => navigation.navigate('Inbox')}
      />
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="caption" color="onFill" maxFontSizeMultiplier={1.2}>
            {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  badge: {
    position: 'absolute',
    top: 2,
    right: 2,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.error,
    pointerEvents: 'none',
  },
}));
