// Must be first: it installs `crypto.getRandomValues`, which nanoid needs and Hermes lacks.
import 'react-native-get-random-values';
import { API_URL } from '@env';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createDeviceServices } from './src/infrastructure/device/create-device-services';

const services = createDeviceServices(API_URL);

function Root() {
  return createElement(App, { services });
}

AppRegistry.registerComponent(appName, () => Root);
