import { getWallClock } from './time.js';

export const MINUTES_PER_HOUR = 60;
export const HOURS_PER_DAY = 24;
const MINUTES_PER_DAY = HOURS_PER_DAY * MINUTES_PER_HOUR;
// A shorter block would be too small to read or press.
const MIN_BLOCK_MINUTES = 48;
const MORNING_HOUR = 8;

export const getHour = (minuteOfDay) => Math.floor(minuteOfDay / MINUTES_PER_HOUR);

/** Returns the wall-clock minute of `instant` on `dayKey`, clamped to that day. */
function getMinuteOnDay(instant, dayKey, timeZone) {
  const wallClock = getWallClock(instant, timeZone);
  if (wallClock.dayKey === dayKey) return wallClock.minuteOfDay;
  return wallClock.dayKey < dayKey ? 0 : MINUTES_PER_DAY;
}

/** Returns the hour of `dayKey` at which its sorted `events` begin, or the morning on a free day. */
export const getFirstBusyHour = ([firstEvent], dayKey, timeZone) =>
  firstEvent ? getHour(getMinuteOnDay(firstEvent.startAt, dayKey, timeZone)) : MORNING_HOUR;

/** Splits blocks, sorted by start, into runs that are connected by overlaps. */
function groupOverlappingBlocks(blocks) {
  const groups = [];
  let groupEndMinute = -Infinity;
  for (const block of blocks) {
    if (block.startMinute >= groupEndMinute) groups.push([]);
    groups.at(-1).push(block);
    groupEndMinute = Math.max(groupEndMinute, block.endMinute);
  }
  return groups;
}

function assignColumns(blocks) {
  const columnEndMinutes = [];
  const placedBlocks = blocks.map((block) => {
    const freeIndex = columnEndMinutes.findIndex((endMinute) => endMinute <= block.startMinute);
    const columnIndex = freeIndex === -1 ? columnEndMinutes.length : freeIndex;
    columnEndMinutes[columnIndex] = block.endMinute;
    return { ...block, columnIndex };
  });
  return placedBlocks.map((block) => ({ ...block, columnCount: columnEndMinutes.length }));
}

/**
 * Places entries that have `startAt` and `endAt` on the timeline of `dayKey`, overlaps side by side.
 * Returns a `{ entry, startMinute, endMinute, columnIndex, columnCount }` for each.
 */
export function layOutTimeline(entries, dayKey, timeZone) {
  const blocks = entries.map((entry) => {
    const startMinute = getMinuteOnDay(entry.startAt, dayKey, timeZone);
    const endMinute = getMinuteOnDay(entry.endAt, dayKey, timeZone);
    return { entry, startMinute, endMinute: Math.max(endMinute, startMinute + MIN_BLOCK_MINUTES) };
  });
  blocks.sort((a, b) => a.startMinute - b.startMinute);
  return groupOverlappingBlocks(blocks).flatMap(assignColumns);
}
