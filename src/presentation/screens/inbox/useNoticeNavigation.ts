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

export type NoticeReference = Pick<Notice, 'id' | 'link' | 'read'>;

/** Returns the function that marks a notice as read and opens its screen. */
export function useNoticeNavigation(): (notice: NoticeReference) => void {
  const navigation = useNavigation();
  return ({ id, link, read }) => {
    if (!read) markNoticesRead([id]);
    navigation.navigate('Main', createDestination(link));
  };
}
