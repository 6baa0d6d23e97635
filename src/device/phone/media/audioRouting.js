import { DeviceEventEmitter, PermissionsAndroid, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';

const BLUETOOTH_PERMISSION = PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT;
const BLUETOOTH_PERMISSION_API_LEVEL = 31;

const ANDROID_OUTPUT_TYPES = {
  SPEAKER_PHONE: 'speaker',
  EARPIECE: 'earpiece',
  WIRED_HEADSET: 'wired',
  BLUETOOTH: 'bluetooth',
};

// iOS lists no routes. With no override, it uses a headset if there is one and else the speaker.
const IOS_SPEAKER_OVERRIDES = { default: null, speaker: true, earpiece: false };

// 'video' selects the speaker instead of the earpiece, and keeps the screen on.
const startCallMode = () => InCallManager.start({ media: 'video' });

function watchAndroidOutputs(onChange) {
  // Headsets are invisible without the permission, which is requested only if Bluetooth is chosen.
  let needsBluetoothPermission = false;
  let status = { availableAudioDeviceList: '[]', selectedAudioDevice: '' };
  let isSubscribed = true;

  function reportOutputs() {
    const availableIds = JSON.parse(status.availableAudioDeviceList);
    if (needsBluetoothPermission) availableIds.push('BLUETOOTH');
    const outputs = Object.entries(ANDROID_OUTPUT_TYPES)
      .filter(([id]) => availableIds.includes(id))
      .map(([id, type]) => ({ id, label: null, type }));
    if (isSubscribed) onChange({ outputs, selectedId: status.selectedAudioDevice });
  }

  async function checkBluetoothPermission() {
    needsBluetoothPermission = !(await PermissionsAndroid.check(BLUETOOTH_PERMISSION));
    reportOutputs();
  }

  async function requestBluetoothPermission() {
    const result = await PermissionsAndroid.request(BLUETOOTH_PERMISSION);
    needsBluetoothPermission = false;
    reportOutputs();
    if (result !== PermissionsAndroid.RESULTS.GRANTED || !isSubscribed) return;
    // The library checks the permission only when it starts, and then prefers a connected headset.
    InCallManager.stop();
    startCallMode();
  }

  const subscription = DeviceEventEmitter.addListener('onAudioDeviceChanged', (nextStatus) => {
    status = nextStatus;
    reportOutputs();
  });
  if (Platform.Version >= BLUETOOTH_PERMISSION_API_LEVEL) checkBluetoothPermission();

  return {
    selectOutput: (id) =>
      id === 'BLUETOOTH' && needsBluetoothPermission
        ? requestBluetoothPermission()
        : InCallManager.chooseAudioRoute(id),
    unsubscribe() {
      isSubscribed = false;
      subscription.remove();
    },
  };
}

function watchIosOutputs(onChange) {
  const outputs = Object.keys(IOS_SPEAKER_OVERRIDES)
    .filter((id) => id !== 'earpiece' || !Platform.isPad)
    .map((id) => ({ id, label: null, type: id }));
  onChange({ outputs, selectedId: 'default' });
  return {
    async selectOutput(id) {
      InCallManager.setForceSpeakerphoneOn(IOS_SPEAKER_OVERRIDES[id]);
      onChange({ outputs, selectedId: id });
    },
  };
}

export function startAudioRouting(onChange) {
  const watchOutputs = Platform.OS === 'android' ? watchAndroidOutputs : watchIosOutputs;
  const { selectOutput, unsubscribe } = watchOutputs(onChange);
  startCallMode();
  return {
    selectOutput,
    stop() {
      unsubscribe?.();
      InCallManager.stop();
    },
  };
}
