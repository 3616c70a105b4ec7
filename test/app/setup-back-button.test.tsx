import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import * as codesService from '../../src/infrastructure/services/codes.service';
import { OverlayProvider } from '../../src/presentation/providers/OverlayProvider';
import { ThemeProvider } from '../../src/presentation/providers/ThemeProvider';
import { AddApplianceScreen } from '../../src/presentation/screens/add-appliance/AddApplianceScreen';
import { useHomesStore } from '../../src/presentation/store/homes.store';
import { buildHome } from '../support/build-home';

jest.mock('../../src/infrastructure/services/codes.service');
jest.useFakeTimers();

const Stack = createNativeStackNavigator();
const HUB = { id: 'hub', name: 'Hall hub', room: 'Hall', status: 'online' };
const OPEN_CAPTURE = { id: 'capture', status: 'listening', irCode: null, matches: [] };

const backListeners = new Set<() => unknown>();

/** As on Android, the latest listener runs first and may consume the press. */
function pressAndroidBack() {
  return act(async () => [...backListeners].reverse().some(listener => listener()));
}

beforeEach(async () => {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
  jest.mocked(codesService.listBrands).mockResolvedValue([]);
  jest.mocked(codesService.startCapture).mockResolvedValue(OPEN_CAPTURE);
  jest.mocked(codesService.cancelCapture).mockResolvedValue();
  useHomesStore.setState({ data: [{ ...buildHome([]), hubs: [HUB] }] });
  render(
    <ThemeProvider>
      <OverlayProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="AddAppliance" component={AddApplianceScreen} />
        </Stack.Navigator>
      </OverlayProvider>
    </ThemeProvider>,
  );
  // After the first render, because Jest resolves native modules for iOS.
  jest.replaceProperty(Platform, 'OS', 'android');
  fireEvent.press(await screen.findByText('Find it with one press'));
  await screen.findByText('Listening…');
});

test("Android's back button returns to the previous step and cancels the capture", async () => {
  await pressAndroidBack();

  expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
  expect(codesService.cancelCapture).toHaveBeenCalledWith(OPEN_CAPTURE.id);
});

test("Android's back button asks before discarding a captured key", async () => {
  jest
    .mocked(codesService.getCapture)
    .mockResolvedValue({ ...OPEN_CAPTURE, status: 'captured', irCode: 'code' });
  await screen.findByText("Let's learn this remote");

  await pressAndroidBack();

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});
