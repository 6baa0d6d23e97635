import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  findNextItem,
  groupByDay,
  listAgendaItems,
  movePeriodToDay,
} from '@larkway/domain/calendarDays';
import { layOutTimeline } from '@larkway/domain/calendarTimeline';
import { getJoinState, getPeriodError, listClassConflicts } from '@larkway/domain/events';
import { MINUTE_MS } from '@larkway/domain/time';
import fc from 'fast-check';
import {
  assertProperty,
  getReferenceDayKey,
  instantArbitrary,
  sampleDayKeys,
  timeZoneArbitrary,
} from './timeArbitraries.js';

const NEW_YORK = 'America/New_York';
const QUARTER_HOUR_MS = 15 * MINUTE_MS;
const DAY_KEY = '2027-01-12';

const listDottedDays = (startAt, endAt, timeZone = NEW_YORK) => [
  ...groupByDay(
    { events: [{ id: 'a', startAt, endAt }], deadlines: [], holidays: [] },
    timeZone
  ).keys(),
];

const toInstant = (time) => `${DAY_KEY}T${time}Z`;
const createEvent = (id, start, end, fields) => ({
  id,
  kind: 'personal',
  startAt: toInstant(start),
  endAt: toInstant(end),
  ...fields,
});

const durationArbitrary = fc.integer({ min: 1, max: 250 }).map((count) => count * QUARTER_HOUR_MS);

describe('an event dots', () => {
  test('exactly the local days that it overlaps, in every zone', () => {
    assertProperty(
      instantArbitrary,
      durationArbitrary,
      timeZoneArbitrary,
      (startMs, durationMs, timeZone) => {
        const endMs = startMs + durationMs;
        assert.deepEqual(
          listDottedDays(startMs, endMs, timeZone),
          sampleDayKeys(startMs, endMs, QUARTER_HOUR_MS, timeZone)
        );
      }
    );
  });

  test('12 March in New York at 2027-03-13T04:59Z', () => {
    assert.deepEqual(listDottedDays('2027-03-13T04:59Z', '2027-03-13T05:00Z'), ['2027-03-12']);
  });

  test('the 4th and 5th once each across the skipped midnight in Santiago', () => {
    assert.deepEqual(
      listDottedDays('2027-09-04T23:00-04:00', '2027-09-05T02:00-03:00', 'America/Santiago'),
      ['2027-09-04', '2027-09-05']
    );
  });

  test('only its own date late on a 25-hour day', () => {
    assert.deepEqual(listDottedDays('2027-11-07T23:30-05:00', '2027-11-07T23:45-05:00'), [
      '2027-11-07',
    ]);
  });

  test('only its own date just after a 23-hour day', () => {
    assert.deepEqual(listDottedDays('2027-03-15T00:30-04:00', '2027-03-15T00:45-04:00'), [
      '2027-03-15',
    ]);
  });

  test('one day from 20:00 to midnight', () => {
    assert.deepEqual(listDottedDays('2027-01-15T20:00-05:00', '2027-01-16T00:00-05:00'), [
      '2027-01-15',
    ]);
  });

  test('three days from Friday 22:00 to Sunday 01:00', () => {
    assert.deepEqual(listDottedDays('2027-01-15T22:00-05:00', '2027-01-17T01:00-05:00'), [
      '2027-01-15',
      '2027-01-16',
      '2027-01-17',
    ]);
  });
});

describe('the agenda', () => {
  const items = listAgendaItems({
    events: [
      createEvent('a', '09:00', '10:00'),
      createEvent('b', '10:00', '12:00'),
      createEvent('c', '11:00', '13:00'),
    ],
    deadlines: [{ id: 'd', dueAt: toInstant('09:30'), done: true }],
  });

  test('orders events and deadlines by time', () => {
    assert.deepEqual(
      items.map(({ id }) => id),
      ['a', 'd', 'b', 'c']
    );
  });

  test('marks events that overlap, and not those that only touch', () => {
    assert.deepEqual(
      items.filter((item) => item.isOverlapping).map(({ id }) => id),
      ['b', 'c']
    );
  });

  test('skips what is over or done to find the next item', () => {
    assert.equal(findNextItem(items, toInstant('10:00')).id, 'b');
  });
});

describe('the timeline', () => {
  test('never puts two overlapping blocks in one column', () => {
    const eventArbitrary = fc
      .tuple(fc.nat(1439), fc.integer({ min: 1, max: 400 }))
      .map(([minute, minuteCount]) => {
        const startAt = Date.parse(DAY_KEY) + minute * MINUTE_MS;
        return { startAt, endAt: startAt + minuteCount * MINUTE_MS };
      });
    assertProperty(fc.array(eventArbitrary, { maxLength: 30 }), (events) => {
      const blocks = layOutTimeline(events, DAY_KEY, 'UTC');
      assert.equal(blocks.length, events.length);
      for (const block of blocks) {
        const overlappingBlocks = blocks.filter(
          (other) =>
            other !== block &&
            other.startMinute < block.endMinute &&
            block.startMinute < other.endMinute
        );
        assert.ok(block.columnIndex < block.columnCount);
        assert.ok(
          overlappingBlocks.every(
            (other) =>
              other.columnIndex !== block.columnIndex && other.columnCount === block.columnCount
          )
        );
      }
    });
  });

  test('clips an event of several days to the day shown', () => {
    const [block] = layOutTimeline(
      [{ startAt: '2027-01-11T22:00Z', endAt: '2027-01-13T01:00Z' }],
      DAY_KEY,
      'UTC'
    );
    assert.deepEqual([block.startMinute, block.endMinute], [0, 1440]);
  });
});

describe('a copy', () => {
  test('of an overnight shift keeps its wall times across a clock change', () => {
    const shift = { startAt: '2027-03-06T22:00-05:00', endAt: '2027-03-07T06:00-05:00' };
    assert.deepEqual(movePeriodToDay(shift, '2027-03-13', NEW_YORK), {
      startAt: '2027-03-14T03:00:00.000Z',
      endAt: '2027-03-14T10:00:00.000Z',
    });
  });

  test('into a skipped hour keeps its duration', () => {
    const event = { startAt: '2027-03-07T02:30-05:00', endAt: '2027-03-07T03:00-05:00' };
    assert.deepEqual(movePeriodToDay(event, '2027-03-14', NEW_YORK), {
      startAt: '2027-03-14T07:30:00.000Z',
      endAt: '2027-03-14T08:00:00.000Z',
    });
  });

  test('is a valid period in every zone', () => {
    assertProperty(
      instantArbitrary,
      durationArbitrary,
      instantArbitrary,
      timeZoneArbitrary,
      (startAt, durationMs, targetMs, timeZone) => {
        const copy = movePeriodToDay(
          { startAt, endAt: startAt + durationMs },
          getReferenceDayKey(targetMs, timeZone),
          timeZone
        );
        assert.equal(getPeriodError(copy), null);
      }
    );
  });
});

describe('a class', () => {
  const meeting = createEvent('a', '14:00', '15:00', { kind: 'class', liveRoomId: 'room' });
  const getStateAt = (time, fields) => getJoinState({ ...meeting, ...fields }, toInstant(time));

  test('opens ten minutes before its start', () => {
    assert.deepEqual([getStateAt('13:49:59'), getStateAt('13:50')], ['upcoming', 'open']);
  });

  test('stays open past its end only if its room was entered', () => {
    assert.deepEqual(
      [getStateAt('15:00'), getStateAt('15:00', { openedAt: meeting.startAt })],
      ['ended', 'open']
    );
  });

  test('closes early when its host ends it', () => {
    assert.equal(getStateAt('14:30', { endedAt: toInstant('14:20') }), 'ended');
  });

  test('conflicts with a period unless it is cancelled', () => {
    const cancelledMeeting = { ...meeting, id: 'b', cancelledAt: toInstant('08:00') };
    const events = [meeting, cancelledMeeting, createEvent('c', '14:00', '15:00')];
    assert.deepEqual(listClassConflicts(createEvent('d', '14:30', '16:00'), events), [meeting]);
  });
});
