import { DeviceEventEmitter, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';

const ANDROID_OUTPUT_TYPES = {
  SPEAKER_PHONE: 'speaker',
  EARPIECE: 'earpiece',
  WIRED_HEADSET: 'wired',
  BLUETOOTH: 'bluetooth',
};

// iOS lists no routes. With no override, it uses a headset if there is one and else the speaker.
const IOS_SPEAKER_OVERRIDES = { default: null, speaker: true, earpiece: false };

function watchAndroidOutputs(onChange) {
  const subscription = DeviceEventEmitter.addListener('onAudioDeviceChanged', (status) => {
    const availableIds = JSON.parse(status.availableAudioDeviceList);
    const outputs = Object.entries(ANDROID_OUTPUT_TYPES)
      .filter(([id]) => availableIds.includes(id))
      .map(([id, type]) => ({ id, label: null, type }));
    onChange({ outputs, selectedId: status.selectedAudioDevice });
  });
  return {
    selectOutput: (id) => InCallManager.chooseAudioRoute(id),
    unsubscribe: () => subscription.remove(),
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
  // 'video' selects the speaker instead of the earpiece, and keeps the screen on.
  InCallManager.start({ media: 'video' });
  return {
    selectOutput,
    stop() {
      unsubscribe?.();
      InCallManager.stop();
    },
  };
}
