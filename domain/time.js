// An instant is a Date, an ISO string or epoch milliseconds. A day key is a plain 'YYYY-MM-DD' date.

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const toEpochMs = (instant) => new Date(instant).getTime();

const wallClockFormatters = new Map();

// Hermes lacks the `longOffset` zone name that @date-fns/tz reads, so offsets come from numeric parts.
function getWallClockFormatter(timeZone) {
  if (!wallClockFormatters.has(timeZone)) {
    wallClockFormatters.set(
      timeZone,
      new Intl.DateTimeFormat('en-US', {
        timeZone,
        hour12: false,
        year: 'numeric',
        month: 'numeric',
        day: 'numeric',
        hour: 'numeric',
        minute: 'numeric',
      })
    );
  }
  return wallClockFormatters.get(timeZone);
}

function readZoneOffsetMs(epochMs, timeZone) {
  const formatted = getWallClockFormatter(timeZone).format(epochMs);
  const [month, day, year, hour, minute] = formatted.match(/\d+/g).map(Number);
  // `hour12: false` prints the hour after midnight as 24.
  const wallClockMs = Date.UTC(year, month - 1, day, hour % 24, minute);
  return wallClockMs - Math.floor(epochMs / MINUTE_MS) * MINUTE_MS;
}

const midnightOffsets = new Map();

function getMidnightOffsetMs(utcDayIndex, timeZone) {
  const key = `${timeZone} ${utcDayIndex}`;
  if (!midnightOffsets.has(key)) {
    midnightOffsets.set(key, readZoneOffsetMs(utcDayIndex * DAY_MS, timeZone));
  }
  return midnightOffsets.get(key);
}

// Intl is slow, so it is asked about the instant itself only on a day when the offset changes.
function getZoneOffsetMs(epochMs, timeZone) {
  const utcDayIndex = Math.floor(epochMs / DAY_MS);
  const offsetMs = getMidnightOffsetMs(utcDayIndex, timeZone);
  const isConstant = offsetMs === getMidnightOffsetMs(utcDayIndex + 1, timeZone);
  return isConstant ? offsetMs : readZoneOffsetMs(epochMs, timeZone);
}

export function isValidTimeZone(timeZone) {
  try {
    getWallClockFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
}

const formatUtcDayKey = (epochMs) => new Date(epochMs).toISOString().slice(0, 10);

/** Returns midnight UTC of `dayKey`, for date arithmetic and for formatting with `timeZone: 'UTC'`. */
export const parseDayKey = (dayKey) => Date.parse(`${dayKey}T00:00:00Z`);

/** Returns the day key and the minute of the day that a clock in `timeZone` shows at `instant`. */
export function getWallClock(instant, timeZone) {
  const epochMs = toEpochMs(instant);
  const wallClockMs = epochMs + getZoneOffsetMs(epochMs, timeZone);
  const dayKey = formatUtcDayKey(wallClockMs);
  return { dayKey, minuteOfDay: Math.floor((wallClockMs - parseDayKey(dayKey)) / MINUTE_MS) };
}

export const getDayKey = (instant, timeZone) => getWallClock(instant, timeZone).dayKey;

/**
 * Returns the Date at which a clock in `timeZone` shows `minuteOfDay` on `dayKey`.
 * A repeated wall time resolves to its first occurrence; a skipped one moves forward by the gap.
 */
export function resolveWallClock(dayKey, minuteOfDay, timeZone) {
  const wallClockMs = parseDayKey(dayKey) + minuteOfDay * MINUTE_MS;
  const offsets = [-DAY_MS, DAY_MS].map((shift) => getZoneOffsetMs(wallClockMs + shift, timeZone));
  const validOffset = offsets.find(
    (offset) => getZoneOffsetMs(wallClockMs - offset, timeZone) === offset
  );
  return new Date(wallClockMs - (validOffset ?? offsets[0]));
}

export const addDaysToKey = (dayKey, dayCount) =>
  formatUtcDayKey(parseDayKey(dayKey) + dayCount * DAY_MS);

export const countDaysBetween = (fromDayKey, toDayKey) =>
  (parseDayKey(toDayKey) - parseDayKey(fromDayKey)) / DAY_MS;

/** Returns 0 for Sunday to 6 for Saturday. */
export const getWeekdayIndex = (dayKey) => new Date(parseDayKey(dayKey)).getUTCDay();
