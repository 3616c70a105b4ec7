import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
  ParamListBase,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { HomeStackParamList } from './params/home';
import type { MissionsStackParamList } from './params/missions';
import type { ProfileStackParamList } from './params/profile';
import type { ScenesStackParamList } from './params/scenes';
import type { SchedulesStackParamList } from './params/schedules';

export type TabParamList = {
  HomeTab: NavigatorScreenParams<HomeStackParamList> | undefined;
  ScenesTab: NavigatorScreenParams<ScenesStackParamList> | undefined;
  SchedulesTab: NavigatorScreenParams<SchedulesStackParamList> | undefined;
  MissionsTab: NavigatorScreenParams<MissionsStackParamList> | undefined;
  ProfileTab: NavigatorScreenParams<ProfileStackParamList> | undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  Main: NavigatorScreenParams<TabParamList> | undefined;
};

/** The props of a screen in a tab's stack. It can navigate within `ParamList` and to any tab. */
export type ScreenProps<
  ParamList extends ParamListBase,
  Name extends keyof ParamList & string,
> = CompositeScreenProps<
  NativeStackScreenProps<ParamList, Name>,
  BottomTabScreenProps<TabParamList>
>;

/** The type argument of `useNavigation` in a component under a screen of `ParamList`. */
export type StackNavigation<ParamList extends ParamListBase> = ScreenProps<
  ParamList,
  keyof ParamList & string
>['navigation'];

declare global {
  // React Navigation reads the root's param list from this global interface.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
