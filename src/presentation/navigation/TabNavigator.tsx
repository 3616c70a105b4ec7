import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { NoticeHost } from '../screens/inbox/NoticeHost';
import { TAB_BAR_HEIGHT } from '../theme';
import { HomeStack } from './stacks/HomeStack';
import { MissionsStack } from './stacks/MissionsStack';
import { ProfileStack } from './stacks/ProfileStack';
import { ScenesStack } from './stacks/ScenesStack';
import { SchedulesStack } from './stacks/SchedulesStack';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

/** `title` is also the route name of the stack's first screen, the only one with a tab bar. */
const TABS = [
  { title: 'Home', icon: 'home', component: HomeStack },
  { title: 'Scenes', icon: 'auto-awesome', component: ScenesStack },
  { title: 'Schedules', icon: 'schedule', component: SchedulesStack },
  { title: 'Missions', icon: 'eco', component: MissionsStack },
  { title: 'Profile', icon: 'person', component: ProfileStack },
] as const;

export function TabNavigator(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <>
      <Tab.Navigator screenOptions={{ headerShown: false, tabBarLabelPosition: 'below-icon' }}>
        {TABS.map(({ title, icon, component }) => (
          <Tab.Screen
            key={title}
            name={`${title}Tab`}
            component={component}
            options={({ route }) => ({
              title,
              tabBarAccessibilityLabel: title,
              tabBarIcon: ({ focused }) => (
                <Icon name={icon} color={focused ? 'primary' : 'tertiary'} />
              ),
              tabBarLabel: ({ focused }) => (
                <Text
                  variant="caption"
                  color={focused ? 'primary' : 'tertiary'}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.2}
                >
                  {title}
                </Text>
              ),
              tabBarStyle: {
                display: (getFocusedRouteNameFromRoute(route) ?? title) === title ? 'flex' : 'none',
                height: TAB_BAR_HEIGHT + insets.bottom,
                paddingTop: 2,
              },
            })}
          />
        ))}
      </Tab.Navigator>
      <NoticeHost />
    </>
  );
}
