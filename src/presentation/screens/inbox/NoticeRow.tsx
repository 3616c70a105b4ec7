import type { Notice } from '@hearthbeam/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatTimestamp } from '../../../domain/format-time';
import { Card } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import { TOPIC_ICONS } from './notice-topics';
import { useNoticeNavigation } from './useNoticeNavigation';

export function NoticeRow({ notice }: { notice: Notice }): ReactElement {
  const styles = useStyles();
  const openNotice = useNoticeNavigation();
  const { topic, title, body, read, createdAt } = notice;
  const time = formatTimestamp(createdAt);
  return (
    <Card flush style={[styles.card, !read && styles.unreadCard]}>
      <Touchable
        aria-label={`${read ? '' : 'Unread: '}${title}. ${body} ${time}`}
        onPress={() => openNotice(notice)}
        style={styles.row}
      >
        <IconCircle square {...TOPIC_ICONS[topic]} />
        <View style={styles.texts}>
          <Text variant="strong">{title}</Text>
          <Text variant="detail" color="secondary">
            {body}
          </Text>
          <Text variant="caption" color={read ? 'tertiary' : 'primary'}>
            {time}
          </Text>
        </View>
        <View style={[styles.dot, !read && styles.unreadDot]} />
      </Touchable>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { marginTop: SPACING.sm },
  unreadCard: { backgroundColor: colors.infoTint },
  row: { flexDirection: 'row', gap: 12, padding: SPACING.md },
  texts: { flex: 1, gap: 2 },
  dot: { width: 8, height: 8, marginTop: 6, borderRadius: RADIUS.pill },
  unreadDot: { backgroundColor: colors.primary },
}));
