import type { SceneIcon } from '@hearthbeam/contract';
import type { IconName } from '../../components/Icon';
import type { Tone } from '../../theme';

export const SCENE_ICON_PROPS: Record<SceneIcon, { icon: IconName; tone: Tone }> = {
  sparkle: { icon: 'auto-awesome', tone: 'primary' },
  morning: { icon: 'wb-twilight', tone: 'warning' },
  night: { icon: 'bedtime', tone: 'primary' },
  cool: { icon: 'ac-unit', tone: 'info' },
  warm: { icon: 'local-fire-department', tone: 'warning' },
  film: { icon: 'movie', tone: 'warning' },
  music: { icon: 'music-note', tone: 'info' },
  leave: { icon: 'logout', tone: 'success' },
  arrive: { icon: 'home', tone: 'success' },
};

export const SCENE_ICON_LABELS: Record<SceneIcon, string> = {
  sparkle: 'Sparkle',
  morning: 'Morning',
  night: 'Night',
  cool: 'Snowflake',
  warm: 'Flame',
  film: 'Film',
  music: 'Music',
  leave: 'Leaving',
  arrive: 'Arriving',
};
