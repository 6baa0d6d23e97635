const WINDOW_MS = 1000;
const MAX_PACKET_BYTES = 1400;
const MAX_WINDOW_PACKETS = 500;
const MAX_WINDOW_BYTES = 160_000;

/** Returns a function that tells whether one client's packet is within its size and rate limits. */
export function createIngressLimiter() {
  let usage = { startedAt: 0, packetCount: 0, byteCount: 0 };

  return function admitPacket(byteCount, now) {
    if (byteCount > MAX_PACKET_BYTES) return false;
    if (now - usage.startedAt >= WINDOW_MS) {
      usage = { startedAt: now, packetCount: 0, byteCount: 0 };
    }
    usage.packetCount += 1;
    usage.byteCount += byteCount;
    return usage.packetCount <= MAX_WINDOW_PACKETS && usage.byteCount <= MAX_WINDOW_BYTES;
  };
}
