import { SECOND_MS, type Notice } from '@hearthbeam/contract';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { IconCircle } from '../../components/IconCircle';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { hideBanner } from '../../store/push.store';
import { CONTENT_COLUMN, createThemedStyles, RADIUS, SHADOW, SPACING } from '../../theme';
import { TOPIC_ICONS } from './notice-topics';

const DISPLAY_DURATION_MS = 8 * SECOND_MS;
const DISMISS_SWIPE_OFFSET = -16;
const MARGIN = 12;

interface NoticeBannerProps {
  notice: Notice;
  onOpen: (notice: Notice) => void;
}

export function NoticeBanner({ notice, onOpen }: NoticeBannerProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const swipeUp = usePanGesture({
    activeOffsetY: DISMISS_SWIPE_OFFSET,
    runOnJS: true,
    onActivate: hideBanner,
  });
  useAnnouncement(`${notice.title}. ${notice.body}`);
  useEffect(() => {
    const timer = setTimeout(hideBanner, DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notice]);

  return (
    <View style={[styles.container, { marginTop: insets.top }]}>
      <GestureDetector gesture={swipeUp}>
        <Animated.View entering={FadeInUp} testID="notice-banner" style={styles.banner}>
          <Touchable
            onPress={() => {
              hideBanner();
              onOpen(notice);
            }}
            style={styles.content}
          >
            <IconCircle size={40} {...TOPIC_ICONS[notice.topic]} />
            <View style={styles.texts}>
              <Text variant="strong" color="onBrand" numberOfLines={2}>
                {notice.title}
              </Text>
              <Text variant="detail" color="onBrand" numberOfLines={2}>
                {notice.body}
              </Text>
            </View>
          </Touchable>
          <IconButton
            icon="close"
            label="Dismiss notification"
            color="onBrand"
            onPress={hideBanner}
          />
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { ...CONTENT_COLUMN, padding: MARGIN, pointerEvents: 'box-none' },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.banner,
    boxShadow: SHADOW.raised,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: MARGIN,
    padding: MARGIN,
    paddingRight: 0,
    borderRadius: RADIUS.lg,
  },
  texts: { flex: 1 },
}));
