const EPOCH_OFFSET_SECONDS = 2_208_988_800;

/** The compact form is the middle 32 bits of an NTP timestamp. */
export const COMPACT_NTP_UNITS_PER_MS = 2 ** 16 / 1000;

/** Returns the two 32-bit words of an NTP timestamp: seconds and fraction. */
export const toNtpWords = (epochMs) => [
  Math.floor(epochMs / 1000) + EPOCH_OFFSET_SECONDS,
  ((epochMs % 1000) / 1000) * 2 ** 32,
];

/** Returns the round-trip time in a report block, or null if it echoes no sender report. */
export function calculateRoundTripMs({ senderReportNtp, senderReportAgeMs }, epochMs) {
  if (!senderReportNtp) return null;
  const [seconds, fraction] = toNtpWords(epochMs);
  const elapsedUnits = (((seconds << 16) | (fraction >>> 16)) - senderReportNtp) >>> 0;
  return Math.max(0, elapsedUnits / COMPACT_NTP_UNITS_PER_MS - senderReportAgeMs);
}
