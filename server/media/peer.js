import { ApiError } from '../platform/errors.js';
import { createIngressLimiter } from './ingressLimiter.js';
import { isRtcp, parseRtcp } from './packets/rtcpParser.js';
import { parseRtp } from './packets/rtp.js';
import { createPublisher } from './publisher.js';
import { parseAnswer } from './sdp.js';
import { createSubscriber } from './subscriber.js';

const CONNECT_TIMEOUT_MS = 30_000;
const REPORT_INTERVAL_MS = 1000;

/** One client's connection. It calls `onRouteChange` when what it should receive has changed. */
export function createPeer({ identity, createTransport, getTime, listeners }) {
  const { onRouteChange, onSlotsChange, onClose } = listeners;
  const transport = createTransport({ onOpen: handleOpen, onPacket: receivePacket, onClose });
  const { sendPacket } = transport;
  const subscriber = createSubscriber({ sendPacket, onSlotsChange });
  const admitPacket = createIngressLimiter();
  const createdAt = getTime();
  let publisher = null;
  let subscription = { revision: 0, userIds: [] };
  let videoLimit = subscriber.getVideoLimit();
  let isOpen = false;
  let reportedAt = createdAt;

  function handleOpen() {
    isOpen = true;
    onRouteChange();
  }

  function receivePacket(buffer) {
    const now = getTime();
    if (!publisher || !admitPacket(buffer.length, now)) return;
    if (isRtcp(buffer)) {
      for (const message of parseRtcp(buffer)) {
        if (message.type === 'senderReport') publisher.receiveSenderReport(message, now);
        else subscriber.receiveFeedback(message, now);
      }
    } else {
      const packet = parseRtp(buffer);
      if (packet) publisher.receivePacket(packet, now);
    }
  }

  return {
    ...identity,
    subscriber,
    createOffer: transport.createOffer,
    isOpen: () => isOpen,
    hasTimedOut: (now) => !isOpen && now - createdAt > CONNECT_TIMEOUT_MS,
    getAudioSource: () => publisher.audioSource,
    getVideoSource: () => publisher.videoSource,
    getSubscribedUserIds: () => subscription.userIds,

    acceptAnswer(sdp) {
      if (publisher) {
        throw new ApiError(409, 'already_answered', 'The connection already has an answer.');
      }
      const { credentials, ...ssrcs } = parseAnswer(sdp);
      transport.acceptCredentials(credentials);
      publisher = createPublisher({ userId: identity.userId, ...ssrcs, sendPacket });
    },

    setSubscription({ revision, userIds }) {
      if (revision <= subscription.revision) return;
      subscription = { revision, userIds: [...new Set(userIds)] };
      onRouteChange();
    },

    runTimers(now) {
      publisher.videoSource.sendDueFeedback(now);
      if (now - reportedAt >= REPORT_INTERVAL_MS) {
        reportedAt = now;
        publisher.sendReports(now);
        subscriber.sendReports(now);
      }
      if (videoLimit !== subscriber.getVideoLimit()) {
        videoLimit = subscriber.getVideoLimit();
        onRouteChange();
      }
    },

    close() {
      subscriber.setAudioSources([]);
      subscriber.setVideoSources([]);
      transport.close();
    },
  };
}
