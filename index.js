import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App.jsx';
import { name as appName } from './app.json';
import { createPhoneDevice } from './src/device/phone/index.js';
import { SERVER_URL } from './src/device/phone/serverUrl.js';

const device = createPhoneDevice();

function PhoneApp() {
  return createElement(App, { device, serverUrl: SERVER_URL });
}

AppRegistry.registerComponent(appName, () => PhoneApp);
