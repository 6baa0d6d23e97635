import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assignAutomatically, createBreakoutsSchema } from '@larkway/domain/breakouts';
import { paginateTiles } from '@larkway/domain/liveGrid';
import { pollFieldsSchema } from '@larkway/domain/polls';
import { validateInput } from '@larkway/domain/validation';
import fc from 'fast-check';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 100 };
const userIdsArbitrary = fc.uniqueArray(fc.nat(120), { maxLength: 100, size: 'max' });

/** Each letter of `userIds` is a participant. Returns each page as a string of letters. */
function getPages(userIds, { viewerId = 'U', cameraIds = '', recentSpeakerIds = '' }) {
  const participants = [...userIds].map((id) => ({
    userId: id,
    isCameraOn: cameraIds.includes(id),
  }));
  const options = { viewerId, hostId: 'H', recentSpeakerIds: [...recentSpeakerIds] };
  return paginateTiles(participants, options).map((page) => page.map((one) => one.userId).join(''));
}

test('automatic rooms hold everyone once and differ in size by at most one', () => {
  const roomCountArbitrary = fc.integer({ min: 2, max: 20 });
  const property = fc.property(userIdsArbitrary, roomCountArbitrary, (userIds, roomCount) => {
    const assignments = assignAutomatically(userIds, roomCount);
    const sizes = Array(roomCount).fill(0);
    for (const { roomNumber } of assignments) sizes[roomNumber - 1] += 1;
    assert.deepEqual(
      assignments.map(({ userId }) => userId),
      userIds
    );
    assert.ok(Math.max(...sizes) - Math.min(...sizes) <= 1);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('everyone has exactly one tile, on a page of at most six', () => {
  const property = fc.property(userIdsArbitrary, userIdsArbitrary, (userIds, recentSpeakerIds) => {
    const participants = userIds.map((userId) => ({ userId }));
    const pages = paginateTiles(participants, { viewerId: 0, hostId: 1, recentSpeakerIds });
    const tileIds = pages.flat().map(({ userId }) => userId);
    assert.deepEqual(tileIds.sort(), [...userIds].sort());
    assert.ok(pages.every((page) => page.length <= 6));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('the first page holds the host, recent speakers, then cameras, and the viewer', () => {
  const pages = getPages('abcdefgUH', { recentSpeakerIds: 'gf', cameraIds: 'cde' });
  assert.deepEqual(pages, ['HcfgU', 'abde']);
});

test("the host's own tile takes one cell, after the others", () => {
  assert.deepEqual(getPages('Habcdef', { viewerId: 'H' }), ['abcdeH', 'f']);
});

test('tiles do not move when someone on the first page speaks', () => {
  assert.deepEqual(getPages('abcdeUH', { recentSpeakerIds: 'cb' }), getPages('abcdeUH', {}));
});

test('there are 2 to 20 breakout rooms', () => {
  const isValid = (roomCount) =>
    createBreakoutsSchema.safeParse({ liveRoomId: randomUUID(), roomCount }).success;
  assert.deepEqual([1, 2, 2.5, 20, 21].filter(isValid), [2, 20]);
});

test('an assignment to a room beyond the count is refused', () => {
  const assignments = [{ userId: randomUUID(), roomNumber: 3 }];
  const input = { liveRoomId: randomUUID(), roomCount: 2, mode: 'manual', assignments };
  const { fields } = validateInput(createBreakoutsSchema, input);
  assert.deepEqual(fields, { assignments: 'unknown_breakout_room' });
});

test('a poll has 2 to 6 options', () => {
  const isValid = (optionCount) =>
    pollFieldsSchema.safeParse({ question: 'Why?', options: [...'abcdefg'].slice(0, optionCount) })
      .success;
  assert.deepEqual([1, 2, 6, 7].filter(isValid), [2, 6]);
});

test('a blank or repeated option is named by its index', () => {
  const { fields } = validateInput(pollFieldsSchema, {
    question: 'Why?',
    options: ['a', ' ', 'a '],
  });
  assert.deepEqual(fields, { 'options.1': 'required', 'options.2': 'poll_option_repeated' });
});
