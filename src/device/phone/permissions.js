import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  RESULTS,
} from 'react-native-permissions';

const NATIVE_PERMISSIONS = Platform.select({
  ios: { camera: PERMISSIONS.IOS.CAMERA, microphone: PERMISSIONS.IOS.MICROPHONE },
  android: { camera: PERMISSIONS.ANDROID.CAMERA, microphone: PERMISSIONS.ANDROID.RECORD_AUDIO },
});

const isGranted = (status) => status === RESULTS.GRANTED || status === RESULTS.LIMITED;

// Android's `check` cannot tell "not asked" from "blocked", so results are plain booleans.
export const permissions = {
  async check(name) {
    if (name === 'notifications') return isGranted((await checkNotifications()).status);
    return isGranted(await check(NATIVE_PERMISSIONS[name]));
  },
  async request(name) {
    if (name === 'notifications')
      return isGranted((await requestNotifications(['alert', 'sound'])).status);
    return isGranted(await request(NATIVE_PERMISSIONS[name]));
  },
  openSettings: () => openSettings('application'),
};
