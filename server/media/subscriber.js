import { createDownlink } from './downlink.js';
import { AUDIO_SLOTS, VIDEO_SLOTS } from './sdp.js';
import { createAudioSlot } from './streams/audioSlot.js';
import { assignSlots } from './streams/slot.js';
import { createVideoSlot } from './streams/videoSlot.js';

/** What one client receives. `onSlotsChange` gets `{ videoUserIds, isVideoLimited }` on each change. */
export function createSubscriber({ sendPacket, onSlotsChange }) {
  const downlink = createDownlink();
  const audioSlots = AUDIO_SLOTS.map(({ ssrc }) => createAudioSlot({ ssrc, sendPacket }));
  const videoSlots = VIDEO_SLOTS.map(({ ssrc, rtxSsrc }) =>
    createVideoSlot({ ssrc, rtxSsrc, downlink, sendPacket, onStart: reportSlots })
  );
  const slots = [...audioSlots, ...videoSlots];
  let isVideoLimited = false;
  let reportedJson = JSON.stringify(getSlotState());

  function getSlotState() {
    const getUserId = (slot) => (slot.isStarted() ? slot.getSource().userId : null);
    return { videoUserIds: videoSlots.map(getUserId), isVideoLimited };
  }

  function reportSlots() {
    const slotState = getSlotState();
    const json = JSON.stringify(slotState);
    if (json === reportedJson) return;
    reportedJson = json;
    onSlotsChange(slotState);
  }

  return {
    /** Both setters take the sources in order of priority. */
    setAudioSources: (sources) => assignSlots(audioSlots, sources.slice(0, audioSlots.length)),

    setVideoSources(sources) {
      assignSlots(videoSlots, sources.slice(0, downlink.getVideoLimit()));
      isVideoLimited = sources.length > downlink.getVideoLimit();
      reportSlots();
    },

    receiveFeedback(message, now) {
      const hasSsrc = (slot) => slot.ssrc === message.ssrc;
      switch (message.type) {
        case 'nack':
          videoSlots.find(hasSsrc)?.retransmitPackets(message.sequenceNumbers, now);
          break;
        case 'pli':
          videoSlots.find(hasSsrc)?.getSource()?.requestKeyframe(now);
          break;
        case 'remb':
          downlink.recordEstimate(message.bitrate, now);
          break;
        case 'reception':
          if (slots.some(hasSsrc)) downlink.recordReception(message, now);
          break;
      }
    },

    sendReports(now) {
      const isStarted = (slot) => slot.isStarted();
      downlink.updateLoad(videoSlots.filter(isStarted).length, now);
      // WebRTC clients read one sender report from each compound packet.
      for (const slot of slots.filter(isStarted)) sendPacket(slot.buildReport(now));
    },

    getVideoLimit: downlink.getVideoLimit,
  };
}
