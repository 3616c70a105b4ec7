import type { Notice, NoticeLink } from '@hearthbeam/contract';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { TabParamList } from '../../navigation/types';
import { markNoticesRead } from '../../store/notices.store';

/** Returns a new object each time, because a navigator ignores params that it has already handled. */
function createDestination(link: NoticeLink): NavigatorScreenParams<TabParamList> {
  switch (link) {
    case 'missions':
      return { screen: 'MissionsTab', params: { screen: 'Missions', pop: true } };
    case 'schedules':
      return { screen: 'SchedulesTab', params: { screen: 'Schedules', pop: true } };
    case 'inbox':
      return { screen: 'HomeTab', params: { screen: 'Inbox', pop: true, initial: false } };
  }
}

interface NoticeNavigation {
  openLink(link: NoticeLink): void;
  /** Also marks `notice` as read. */
  openNotice(notice: Notice): void;
}

export function useNoticeNavigation(): NoticeNavigation {
  const navigation = useNavigation();
  function openLink(link: NoticeLink): void {
    navigation.navigate('Main', createDestination(link));
  }
  function openNotice({ id, link, read }: Notice): void {
    if (!read) markNoticesRead([id]);
    openLink(link);
  }
  return { openLink, openNotice };
}
