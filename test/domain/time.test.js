import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addDaysToKey,
  countDaysBetween,
  getDayKey,
  getWallClock,
  isValidTimeZone,
  resolveWallClock,
} from '@larkway/domain/time';
import fc from 'fast-check';
import {
  assertProperty,
  formatReferenceWallClock,
  instantArbitrary,
  timeZoneArbitrary,
} from './timeArbitraries.js';

test('the wall clock agrees with Intl in every zone', () => {
  assertProperty(instantArbitrary, timeZoneArbitrary, (epochMs, timeZone) => {
    const [dayKey, hour, minute] = formatReferenceWallClock(epochMs, timeZone).split(/[ :]/);
    assert.deepEqual(getWallClock(epochMs, timeZone), {
      dayKey,
      minuteOfDay: Number(hour) * 60 + Number(minute),
    });
  });
});

test('resolving a wall clock gives the first instant that shows it', () => {
  assertProperty(instantArbitrary, timeZoneArbitrary, (epochMs, timeZone) => {
    const wallClock = getWallClock(epochMs, timeZone);
    const resolved = resolveWallClock(wallClock.dayKey, wallClock.minuteOfDay, timeZone);
    assert.deepEqual(getWallClock(resolved, timeZone), wallClock);
    assert.ok(resolved.getTime() <= epochMs);
  });
});

test('a skipped wall time moves forward by the gap', () => {
  assert.deepEqual(
    resolveWallClock('2027-03-14', 150, 'America/New_York'),
    new Date('2027-03-14T03:30-04:00')
  );
});

test('a skipped midnight stays on its own date', () => {
  const instant = resolveWallClock('2027-09-05', 0, 'America/Santiago');
  assert.deepEqual(getWallClock(instant, 'America/Santiago'), {
    dayKey: '2027-09-05',
    minuteOfDay: 60,
  });
});

test('counting days undoes adding them', () => {
  assertProperty(instantArbitrary, fc.integer({ min: -4000, max: 4000 }), (epochMs, dayCount) => {
    const dayKey = getDayKey(epochMs, 'UTC');
    assert.equal(countDaysBetween(dayKey, addDaysToKey(dayKey, dayCount)), dayCount);
  });
});

test('an unknown zone is invalid', () => {
  assert.deepEqual(['America/Chicago', 'Mars/Olympus'].map(isValidTimeZone), [true, false]);
});
