import type { NoticeTopic } from '@hearthbeam/contract';
import type { IconName } from '../../components/Icon';
import type { Tone } from '../../theme';

export const TOPIC_ICONS: Record<NoticeTopic, { icon: IconName; tone: Tone }> = {
  missions: { icon: 'eco', tone: 'success' },
  schedules: { icon: 'schedule', tone: 'warning' },
  invitations: { icon: 'mail', tone: 'info' },
};
