import './support/simulated-bluetooth';
import notifee from '@notifee/react-native';
import NetInfo from '@react-native-community/netinfo';
import PushNotificationIOS from '@react-native-community/push-notification-ios';
import { act, render, screen } from '@testing-library/react-native';
import { AppRegistry, NativeModules } from 'react-native';
import { requestMultiple } from 'react-native-permissions';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/push-notification-ios', () => ({
  addEventListener: jest.fn(),
  requestPermissions: jest.fn(),
}));
jest.mock('react-native-keychain', () => require('./support/keychain-mock'));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../../index');
const [componentName, getRootComponent] = registerComponent.mock.lastCall;

async function startApp() {
  const Root = getRootComponent();
  render(<Root />);
  return screen.findByLabelText('E-mail address');
}

test('index.js registers the component that the native projects start', () => {
  expect(componentName).toBe('Hearthbeam');
});

test('a first launch reaches Sign in', async () => {
  expect(await startApp()).toBeOnTheScreen();
});

test('a first launch triggers no system permission prompt', async () => {
  await startApp();

  expect(NativeModules.BlePlx.createClient).not.toHaveBeenCalled();
  expect(requestMultiple).not.toHaveBeenCalled();
  expect(notifee.requestPermission).not.toHaveBeenCalled();
  expect(PushNotificationIOS.requestPermissions).not.toHaveBeenCalled();
});

test('Sign in asks for a connection when NetInfo reports none', async () => {
  await startApp();
  const [onStateChange] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  act(() => onStateChange({ isConnected: false }));

  expect(await screen.findByText(/Connect to the internet to sign in/)).toBeOnTheScreen();
});
