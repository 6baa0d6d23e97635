import { RTCPeerConnection } from 'react-native-webrtc';
import { startAudioRouting } from './audioRouting.js';
import { listInputs, openStream, releaseStream, switchCamera } from './inputs.js';
import { PhoneVideoView } from './PhoneVideoView.jsx';

export const createMediaAdapters = () => ({
  media: {
    createPeerConnection: (configuration) => new RTCPeerConnection(configuration),
    listInputs,
    openStream,
    switchCamera,
    releaseStream,
    startAudioRouting,
    // The library plays each remote audio track until its connection closes.
    playAudio: () => () => {},
  },
  VideoView: PhoneVideoView,
});
