import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Portal } from 'react-native-paper';
import { getDeviceServices } from '../../store/device-services';
import { startPushSync, usePushStore } from '../../store/push.store';
import { NoticeBanner } from './NoticeBanner';
import { useNoticeNavigation, type NoticeReference } from './useNoticeNavigation';
import { usePermissionOffer } from './usePermissionOffer';

/** Mounted for the length of a session. Connects notifications to the server and the screens. */
export function NoticeHost(): ReactElement | null {
  const openNotice = useNoticeNavigation();
  const notice = usePushStore(state => state.bannerNotice);
  // The launch tap is emitted while the navigators mount, when they would overwrite a navigation
  // with their initial state. Passing it through state defers it to the next commit.
  const [tap, setTap] = useState<NoticeReference | null>(null);
  const handleTap = useEffectEvent(openNotice);

  useEffect(() => startPushSync(), []);
  useEffect(
    () => getDeviceServices().push.subscribeToTaps((link, id) => setTap({ id, link, read: false })),
    [],
  );
  useEffect(() => {
    if (tap) handleTap(tap);
  }, [tap]);
  usePermissionOffer();

  // The portal mounts with the notice, which stacks it above any open sheet.
  return (
    notice && (
      <Portal>
        <NoticeBanner notice={notice} onOpen={openNotice} />
      </Portal>
    )
  );
}
