import { buildNack, buildPli, buildRemb } from './packets/rtcpBuilder.js';
import { createAudioSource } from './streams/audioSource.js';
import { createVideoSource } from './streams/videoSource.js';

const WATCHED_VIDEO_BITRATE = 200_000;
const UNWATCHED_VIDEO_BITRATE = 100_000;

/** Returns the CSRC that marks a user's forwarded packets: the first 32 bits of `userId`. */
export const getCsrc = (userId) => Number.parseInt(userId.slice(0, 8), 16);

/** What one client sends: its audio and video sources, and the feedback on them. */
export function createPublisher({ userId, audioSsrc, videoSsrc, sendPacket }) {
  const csrc = getCsrc(userId);
  const audioSource = createAudioSource({ userId, csrc });
  const videoSource = createVideoSource({
    userId,
    csrc,
    sendPli: () => sendPacket(buildPli(videoSsrc)),
    sendNack: (sequenceNumbers) => sendPacket(buildNack(videoSsrc, sequenceNumbers)),
  });
  const sourcesBySsrc = new Map([
    [audioSsrc, audioSource],
    [videoSsrc, videoSource],
  ]);

  return {
    audioSource,
    videoSource,
    receivePacket: (packet, now) => sourcesBySsrc.get(packet.ssrc)?.receivePacket(packet, now),
    receiveSenderReport: (report, now) =>
      sourcesBySsrc.get(report.ssrc)?.reception.recordSenderReport(report, now),

    sendReports(now) {
      const reports = [...sourcesBySsrc]
        .map(([ssrc, source]) => source.reception.buildReport(ssrc, now))
        .filter(Boolean);
      if (reports.length === 0) return;
      const bitrate = videoSource.slots.size > 0 ? WATCHED_VIDEO_BITRATE : UNWATCHED_VIDEO_BITRATE;
      sendPacket(Buffer.concat([...reports, buildRemb(videoSsrc, bitrate)]));
    },
  };
}
