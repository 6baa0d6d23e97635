import { VIDEO_SLOT_COUNT } from '@larkway/domain/media';
import { calculateRoundTripMs } from './packets/ntp.js';
import { OUTGOING_HEADER_BYTES } from './packets/rtp.js';

// On any delay spike a receiver lowers its estimate to 0.85 of what arrives, so congestion is lower.
const CONGESTED_ESTIMATE_RATIO = 0.7;
const CONGESTED_LOSS_RATIO = 0.15;
const MIN_LOSS_SAMPLE_PACKETS = 100;
const CONGESTED_QUEUE_DELAY_MS = 200;
const DRAINING_DELAY_RATIO = 0.9;
const ROUND_TRIP_HISTORY_LENGTH = 30;
const TARGET_UTILIZATION = 0.8;
// Reports describe the previous load until the link's queue has drained.
const DECREASE_COOLDOWN_MS = 2500;
const MIN_PROBE_DELAY_MS = 4000;
const MAX_PROBE_DELAY_MS = 60_000;
const PROBE_DURATION_MS = 8000;
const RETRANSMISSION_RATIO = 0.25;
const MAX_RETRANSMISSION_BYTES = 24_000;

/**
 * Decides how many videos one client's link can carry. Congestion lowers the limit at once, and
 * probes raise it by one, less often after each failure. Audio is never limited.
 */
export function createDownlink() {
  const lastReports = new Map();
  let videoLimit = VIDEO_SLOT_COUNT;
  let load = { videoCount: 0, bitrate: 0, measuredAt: 0 };
  let videoBytes = 0;
  let retransmissionBytes = MAX_RETRANSMISSION_BYTES;
  let lossSample = { expectedCount: 0, lostCount: 0 };
  let roundTripSample = [];
  let roundTripHistory = [];
  let lastEstimate = 0;
  let decreasedAt = 0;
  let probeDelayMs = MIN_PROBE_DELAY_MS;
  let nextProbeAt = 0;
  let isProbing = false;

  /** `capacityRatio` is the share of the current video load that the link can carry. */
  function decreaseLimit(capacityRatio, now) {
    if (load.videoCount === 0 || now - decreasedAt < DECREASE_COOLDOWN_MS) return;
    videoLimit = Math.floor(load.videoCount * capacityRatio);
    if (isProbing) probeDelayMs = Math.min(probeDelayMs * 2, MAX_PROBE_DELAY_MS);
    isProbing = false;
    decreasedAt = now;
    nextProbeAt = now + probeDelayMs;
  }

  // A queue grows before it overflows, so this detects congestion before any audio is lost.
  function checkQueueDelay(now) {
    if (roundTripSample.length === 0) return;
    const roundTripMs = Math.min(...roundTripSample);
    roundTripSample = [];
    roundTripHistory = [...roundTripHistory, roundTripMs].slice(-ROUND_TRIP_HISTORY_LENGTH);
    const baseMs = Math.min(...roundTripHistory);
    const delayMs = roundTripMs - baseMs;
    const previousDelayMs = (roundTripHistory.at(-2) ?? baseMs) - baseMs;
    // Neither a single spike nor a queue that is draining counts.
    const isSustained = previousDelayMs > CONGESTED_QUEUE_DELAY_MS / 2;
    const isDraining = delayMs < previousDelayMs * DRAINING_DELAY_RATIO;
    if (delayMs > CONGESTED_QUEUE_DELAY_MS && isSustained && !isDraining) {
      decreaseLimit(TARGET_UTILIZATION, now);
    }
  }

  function probeLimit(now) {
    if (isProbing) probeDelayMs = Math.max(probeDelayMs / 2, MIN_PROBE_DELAY_MS);
    isProbing = videoLimit < VIDEO_SLOT_COUNT;
    if (isProbing) videoLimit += 1;
    nextProbeAt = now + PROBE_DURATION_MS;
  }

  return {
    getVideoLimit: () => videoLimit,

    recordVideoBytes(byteCount) {
      videoBytes += byteCount;
      retransmissionBytes = Math.min(
        retransmissionBytes + byteCount * RETRANSMISSION_RATIO,
        MAX_RETRANSMISSION_BYTES
      );
    },

    /** Returns false once retransmissions exceed their share, as more would add to the congestion. */
    reserveRetransmission(payloadBytes) {
      const byteCount = OUTGOING_HEADER_BYTES + payloadBytes;
      if (byteCount > retransmissionBytes) return false;
      retransmissionBytes -= byteCount;
      return true;
    },

    /** Only a falling REMB counts, because a rising one lags behind newly added videos. */
    recordEstimate(bitrate, now) {
      const isCongested =
        bitrate < lastEstimate && bitrate < load.bitrate * CONGESTED_ESTIMATE_RATIO;
      lastEstimate = bitrate;
      if (isCongested) decreaseLimit(bitrate / load.bitrate, now);
    },

    recordReception(report, now) {
      const lastReport = lastReports.get(report.ssrc) ?? { highestSequence: 0, lostCount: 0 };
      lastReports.set(report.ssrc, report);
      const roundTripMs = calculateRoundTripMs(report, now);
      if (roundTripMs !== null) roundTripSample.push(roundTripMs);
      if (now - decreasedAt < DECREASE_COOLDOWN_MS) return;
      lossSample.expectedCount += report.highestSequence - lastReport.highestSequence;
      lossSample.lostCount += report.lostCount - lastReport.lostCount;
      if (lossSample.expectedCount < MIN_LOSS_SAMPLE_PACKETS) return;
      const lossRatio = Math.min(1, lossSample.lostCount / lossSample.expectedCount);
      lossSample = { expectedCount: 0, lostCount: 0 };
      if (lossRatio > CONGESTED_LOSS_RATIO) {
        decreaseLimit((1 - lossRatio) * TARGET_UTILIZATION, now);
      }
    },

    /** Call about once a second with the number of videos being sent. */
    updateLoad(videoCount, now) {
      const bitrate = (videoBytes * 8 * 1000) / (now - load.measuredAt);
      load = { videoCount, bitrate, measuredAt: now };
      videoBytes = 0;
      checkQueueDelay(now);
      if (now >= nextProbeAt) probeLimit(now);
    },
  };
}
