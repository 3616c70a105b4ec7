import { useEffect, type ReactElement } from 'react';
import { Portal } from 'react-native-paper';
import { getDeviceServices } from '../../store/device-services';
import { startPushSync, usePushStore } from '../../store/push.store';
import { NoticeBanner } from './NoticeBanner';
import { useNoticeNavigation } from './useNoticeNavigation';
import { usePermissionOffer } from './usePermissionOffer';

/** Mounted for the length of a session. Connects notifications to the server and the screens. */
export function NoticeHost(): ReactElement | null {
  const { openLink, openNotice } = useNoticeNavigation();
  const notice = usePushStore(state => state.bannerNotice);
  useEffect(() => startPushSync(), []);
  useEffect(() => getDeviceServices().push.subscribeToTaps(openLink), [openLink]);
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
