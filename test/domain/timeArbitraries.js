import fc from 'fast-check';

/** Runs a property with a fixed seed. */
export const assertProperty = (...propertyArguments) =>
  fc.assert(fc.property(...propertyArguments), { seed: 4, numRuns: 400 });

// Zones with skipped or repeated midnights, half-hour clock changes and extreme offsets.
const UNUSUAL_ZONES = [
  'America/Santiago',
  'America/Havana',
  'America/New_York',
  'Africa/Cairo',
  'Asia/Beirut',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Chatham',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

export const timeZoneArbitrary = fc.oneof(
  fc.constantFrom(...UNUSUAL_ZONES),
  fc.constantFrom(...Intl.supportedValuesOf('timeZone'))
);

const QUARTER_HOUR_MS = 900_000;
const CLOCK_CHANGE_DATES = [
  '2027-03-14',
  '2027-03-28',
  '2027-04-04',
  '2027-04-30',
  '2027-09-05',
  '2027-10-03',
  '2027-10-31',
  '2027-11-07',
];

/** Epoch milliseconds on a quarter hour, half of them within a day of a clock change. */
export const instantArbitrary = fc.oneof(
  fc
    .integer({ min: 0, max: 500_000 })
    .map((index) => Date.parse('2020-01-01') + index * QUARTER_HOUR_MS),
  fc
    .tuple(fc.constantFrom(...CLOCK_CHANGE_DATES), fc.integer({ min: -96, max: 96 }))
    .map(([date, index]) => Date.parse(date) + index * QUARTER_HOUR_MS)
);

const formats = new Map();

/** Returns 'YYYY-MM-DD HH:MM' straight from Intl, as a reference that shares no code with the domain. */
export function formatReferenceWallClock(epochMs, timeZone) {
  if (!formats.has(timeZone)) {
    formats.set(
      timeZone,
      new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' })
    );
  }
  return formats.get(timeZone).format(epochMs);
}

export const getReferenceDayKey = (epochMs, timeZone) =>
  formatReferenceWallClock(epochMs, timeZone).slice(0, 10);

/** Lists the distinct local dates of samples taken every `stepMs` from `startMs` until `endMs`. */
export function sampleDayKeys(startMs, endMs, stepMs, timeZone) {
  const dayKeys = new Set();
  for (let epochMs = startMs; epochMs < endMs; epochMs += stepMs)
    dayKeys.add(getReferenceDayKey(epochMs, timeZone));
  return [...dayKeys];
}
