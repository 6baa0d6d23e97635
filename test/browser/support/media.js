import { expect } from '@playwright/test';
import { getCsrc } from '../../../server/media/publisher.js';

// Longer than the 400 ms between audio packets during silence.
const SAMPLE_DURATION_MS = 700;
const MEDIA_TIMEOUT_MS = 60_000;

function installConnectionObserver() {
  window.observedConnections = [];
  window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(configuration) {
      super(configuration);
      window.observedConnections.push(this);
    }
  };
}

function installCaptureObserver() {
  window.observedTracks = [];
  // Undefined on the initial blank page.
  const { mediaDevices } = navigator;
  if (!mediaDevices) return;
  const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);
  // The smallest fake camera, and no audio processing, let several pages share two cores.
  const videoFormat = { width: 96, height: 96 };
  const audioFormat = { echoCancellation: false, noiseSuppression: false, autoGainControl: false };
  mediaDevices.getUserMedia = async ({ video, audio }) => {
    const stream = await getUserMedia({
      video: video && { ...video, ...videoFormat },
      audio: audio && { ...audio, ...audioFormat },
    });
    window.observedTracks.push(...stream.getTracks());
    return stream;
  };
}

/** Pass as `onContext` to openPhone, to record the page's peer connections. */
export const observeConnections = (context) => context.addInitScript(installConnectionObserver);

/** Like observeConnections, and also records the captured tracks, which it makes cheap to encode. */
export async function observeMedia(context) {
  await observeConnections(context);
  await context.addInitScript(installCaptureObserver);
}

export async function expectMediaConnected(page) {
  const getConnectionState = () => window.observedConnections.at(-1)?.connectionState;
  await expect
    .poll(() => page.evaluate(getConnectionState), { intervals: [100], timeout: MEDIA_TIMEOUT_MS })
    .toBe('connected');
}

/** Runs in the page. Returns the CSRCs whose decoded frames or audio packets rose during the sample. */
async function sampleActiveSources(durationMs) {
  async function readReceiver(receiver) {
    const stats = [...(await receiver.getStats()).values()];
    const inbound = stats.find(({ type }) => type === 'inbound-rtp') ?? {};
    const { kind } = receiver.track;
    const count = (kind === 'video' ? inbound.framesDecoded : inbound.packetsReceived) ?? 0;
    return { kind, count, csrc: receiver.getContributingSources()[0]?.source };
  }

  const receivers = window.observedConnections
    .filter(({ connectionState }) => connectionState !== 'closed')
    .flatMap((connection) => connection.getReceivers());
  const before = await Promise.all(receivers.map(readReceiver));
  await new Promise((resolve) => setTimeout(resolve, durationMs));
  const after = await Promise.all(receivers.map(readReceiver));
  return after.filter(({ count }, index) => count > before[index].count);
}

/**
 * Waits until decoded frames rise for exactly the users in `videoFrom`, and audio packets for
 * exactly those in `soundFrom`. Senders are identified by the CSRC in the packets themselves.
 */
export async function expectMedia(page, { videoFrom, soundFrom }) {
  const usersByKind = { video: videoFrom, audio: soundFrom };
  const formatSource = ({ kind, csrc }) => {
    const user = usersByKind[kind].find(({ id }) => getCsrc(id) === csrc);
    return `${kind} from ${user?.legalName ?? 'an unexpected sender'} (${csrc})`;
  };
  const expectedSources = Object.entries(usersByKind).flatMap(([kind, users]) =>
    users.map(({ id }) => ({ kind, csrc: getCsrc(id) }))
  );

  async function listActiveSources() {
    const sources = await page.evaluate(sampleActiveSources, SAMPLE_DURATION_MS);
    return sources.map(formatSource).sort();
  }

  await expect
    .poll(listActiveSources, { intervals: [0], timeout: MEDIA_TIMEOUT_MS })
    .toEqual(expectedSources.map(formatSource).sort());
}

/** Waits until every track that the page captured has ended. */
export async function expectCaptureReleased(page) {
  const listLiveTracks = () =>
    window.observedTracks.filter(({ readyState }) => readyState === 'live').map(({ kind }) => kind);
  await expect.poll(() => page.evaluate(listLiveTracks)).toEqual([]);
}
