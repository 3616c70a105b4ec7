import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { InboxScreen } from '../../screens/inbox/InboxScreen';
import { ShareScreen } from '../../screens/share/ShareScreen';
import type { SharingParamList } from '../params/sharing';

const Stack = createNativeStackNavigator<SharingParamList>();

export const sharingScreens = (
  <Stack.Group>
    <Stack.Screen name="Inbox" component={InboxScreen} />
    <Stack.Screen name="Share" component={ShareScreen} />
  </Stack.Group>
);
