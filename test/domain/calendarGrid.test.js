import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  addMonthsToKey,
  getMonthIndex,
  getWeekIndex,
  listMonthWeeks,
  listWeekDays,
} from '@larkway/domain/calendarGrid';
import { DAY_MS, HOUR_MS } from '@larkway/domain/time';
import fc from 'fast-check';
import {
  assertProperty,
  getReferenceDayKey,
  instantArbitrary,
  sampleDayKeys,
  timeZoneArbitrary,
} from './timeArbitraries.js';

const weekdayArbitrary = fc.integer({ min: 0, max: 6 });

describe('the grid', () => {
  test('holds each date that a zone has in the month exactly once', () => {
    assertProperty(
      instantArbitrary,
      timeZoneArbitrary,
      weekdayArbitrary,
      (epochMs, timeZone, firstWeekday) => {
        const monthKey = getReferenceDayKey(epochMs, timeZone).slice(0, 7);
        const isInMonth = (dayKey) => dayKey.startsWith(monthKey);
        const expected = sampleDayKeys(
          epochMs - 32 * DAY_MS,
          epochMs + 32 * DAY_MS,
          20 * HOUR_MS,
          timeZone
        );
        assert.deepEqual(
          listMonthWeeks(monthKey, firstWeekday).flat().filter(isInMonth),
          expected.filter(isInMonth)
        );
      }
    );
  });

  test('puts each date under its weekday, in the same week in both views', () => {
    assertProperty(instantArbitrary, weekdayArbitrary, (epochMs, firstWeekday) => {
      const dayKey = getReferenceDayKey(epochMs, 'UTC');
      const week = listMonthWeeks(dayKey.slice(0, 7), firstWeekday).find((days) =>
        days.includes(dayKey)
      );
      assert.deepEqual(listWeekDays(dayKey, firstWeekday), week);
      assert.equal((firstWeekday + week.indexOf(dayKey)) % 7, new Date(epochMs).getUTCDay());
    });
  });

  test('puts Sunday 2027-08-01 first or last, by the first weekday', () => {
    for (const [firstWeekday, columnIndex] of [
      [0, 0],
      [1, 6],
    ]) {
      assert.equal(listMonthWeeks('2027-08', firstWeekday)[0][columnIndex], '2027-08-01');
      assert.equal(listWeekDays('2027-08-01', firstWeekday)[columnIndex], '2027-08-01');
    }
  });

  test('has only as many weeks as the month needs', () => {
    assert.deepEqual(
      ['2026-02', '2027-02', '2027-01'].map((key) => listMonthWeeks(key, 0).length),
      [4, 5, 6]
    );
  });

  test('numbers consecutive months and weeks consecutively', () => {
    assert.equal(getMonthIndex('2028-01') - getMonthIndex('2027-12'), 1);
    const sundayIndex = getWeekIndex('2027-08-01', 1);
    assert.deepEqual(
      ['2027-07-26', '2027-08-02'].map((dayKey) => getWeekIndex(dayKey, 1)),
      [sundayIndex, sundayIndex + 1]
    );
  });

  test('steps across a year', () => {
    assert.deepEqual(
      [addMonthsToKey('2027-01', -1), addMonthsToKey('2027-12', 1)],
      ['2026-12', '2028-01']
    );
  });
});
