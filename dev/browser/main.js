import { AppRegistry } from 'react-native';
import { App } from '../../App.jsx';
import { createBrowserDevice } from './device/index.js';
import { Workbench } from './Workbench.jsx';

const MIN_WORKBENCH_WIDTH = 1000;

const rootTag = document.getElementById('root');

if (window.innerWidth >= MIN_WORKBENCH_WIDTH) {
  AppRegistry.registerComponent('Workbench', () => Workbench);
  AppRegistry.runApplication('Workbench', { rootTag });
} else {
  const phoneId = new URLSearchParams(window.location.search).get('phone') ?? '1';
  const { serverUrl } = globalThis.larkwaySettings;
  AppRegistry.registerComponent('Larkway', () => App);
  AppRegistry.runApplication('Larkway', {
    rootTag,
    initialProps: { device: createBrowserDevice(phoneId), serverUrl },
  });
}
