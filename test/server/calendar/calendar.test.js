import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { eq } from 'drizzle-orm';
import { listAudienceIds } from '../../../server/features/calendar/audience.js';
import { findVisibleEvent } from '../../../server/features/calendar/facts.js';
import { events } from '../../../server/features/calendar/tables.js';
import { assertRefusal } from '../../support/assertions.js';
import { applyTestCollege } from '../../support/college.js';
import { startServerForFile } from '../../support/fileServer.js';
import {
  createApplicant,
  createStudent,
  createUser,
  getAdvisor,
  getInstructor,
} from '../../support/users.js';

const server = await startServerForFile();
const student = await createStudent(server);
const applicant = await createApplicant(server);
const instructor = await getInstructor(server);
const advisor = await getAdvisor(server);

beforeEach(() => applyTestCollege(server));

const getCalendar = (user, from = '2027-01-01', to = '2027-03-31') =>
  user.api.get(`/calendar?from=${from}&to=${to}`);
const listEvents = async (...range) => (await getCalendar(...range)).items;
const listKinds = async (user) => [...new Set((await listEvents(user)).map(({ kind }) => kind))];
const findMeeting = async (dayKey) => (await listEvents(student, dayKey, dayKey))[0];
const updateRow = (eventId, columns) =>
  server.context.db.update(events).set(columns).where(eq(events.id, eventId));

function addApplicantSession(college) {
  college.sessions.push({
    ...college.sessions[0],
    key: 'questions',
    kind: 'live',
    date: '2027-01-20',
  });
}

describe('weekly meetings', () => {
  test('keep their wall time across daylight saving', async () => {
    const meetings = await listEvents(student, '2027-03-08', '2027-03-20');
    assert.deepEqual(
      meetings.map(({ startAt }) => startAt),
      ['2027-03-09T19:00:00.000Z', '2027-03-16T18:00:00.000Z']
    );
  });

  test('name their course and an instructor who joined later', async () => {
    const { courseCode, hostName } = await findMeeting('2027-02-02');
    assert.deepEqual([courseCode, hostName], ['MAT 110', 'Astrid Lindqvist']);
  });

  test('give way to a holiday', async () => {
    await applyTestCollege(server, (college) => {
      college.holidays.push({ name: 'Winter break', date: '2027-02-15', until: '2027-02-19' });
    });
    const { items, holidays } = await getCalendar(student, '2027-02-16', '2027-02-16');
    assert.deepEqual([items, holidays.map(({ name }) => name)], [[], ['Winter break']]);
  });

  test('keep their id and room when the file changes their time', async () => {
    const meeting = await findMeeting('2027-02-02');
    await applyTestCollege(server, (college) => {
      college.programs[0].courses[0].meetings[0].start = '13:00';
    });
    assert.deepEqual(await findMeeting('2027-02-02'), {
      ...meeting,
      startAt: '2027-02-02T18:00:00.000Z',
    });
  });

  test("keep a host's move and cancellation when the file is applied again", async () => {
    const { id } = await findMeeting('2027-02-09');
    await updateRow(id, {
      startAt: new Date('2027-02-09T17:00Z'),
      cancelledAt: server.clock.now(),
    });
    const changedMeeting = await findMeeting('2027-02-09');
    assert.deepEqual(await applyTestCollege(server), []);
    assert.deepEqual(await findMeeting('2027-02-09'), changedMeeting);
  });
});

test('a session that has ended can be held again on a new date', async () => {
  const { id } = await findMeeting('2027-01-28');
  await updateRow(id, { openedAt: server.clock.now(), endedAt: server.clock.now() });
  await applyTestCollege(server, (college) => {
    college.sessions[0].date = '2027-01-29';
  });
  assert.equal((await findMeeting('2027-01-29')).endedAt, null);
});

describe('the audience', () => {
  test('differs by role and admission', async () => {
    await applyTestCollege(server, addApplicantSession);
    assert.deepEqual(await listKinds(student), ['live', 'orientation', 'class']);
    assert.deepEqual(await listKinds(applicant), ['live']);
    assert.deepEqual(await listKinds(advisor), ['live', 'orientation']);
    assert.deepEqual(await listKinds(instructor), ['class']);
  });

  test('loses a student who withdraws', async () => {
    await applyTestCollege(server, addApplicantSession);
    const formerStudent = await createStudent(server);
    await formerStudent.api.post('/enrollment/withdraw');
    assert.deepEqual(await listEvents(formerStudent), []);
  });

  test('of each event lists exactly the users who can open it', async () => {
    await applyTestCollege(server, addApplicantSession);
    const users = [student, applicant, advisor, instructor, await createUser(server)];
    for (const event of await server.context.db.select().from(events)) {
      const audienceIds = await listAudienceIds(server.context, event);
      for (const { id } of users) {
        const visibleEvent = await findVisibleEvent(server.context, id, {
          liveRoomId: event.liveRoomId,
        });
        assert.equal(Boolean(visibleEvent), audienceIds.includes(id));
      }
    }
  });

  test('alone can open an event', async () => {
    const { id } = await findMeeting('2027-02-02');
    assertRefusal(await applicant.api.request('GET', `/events/${id}`), 404, 'not_found');
  });
});

test('a deadline is done for each person separately', async () => {
  const listDoneFlags = async (user) =>
    (await getCalendar(user, '2027-01-15', '2027-01-15')).deadlines.map(({ done }) => done);
  assert.deepEqual(
    [await listDoneFlags(applicant), await listDoneFlags(student)],
    [[false], [true]]
  );
});

describe('a range', () => {
  test('of instants includes an event under way and excludes one that only touches it', async () => {
    assert.equal(
      (await listEvents(student, '2027-02-02T19:30:00Z', '2027-02-02T19:31:00Z')).length,
      1
    );
    assert.equal(
      (await listEvents(student, '2027-02-02T18:00:00Z', '2027-02-02T19:00:00Z')).length,
      0
    );
  });

  test('takes an offset whose plus sign is not escaped', async () => {
    const items = await listEvents(
      student,
      '2027-02-03T00:30:00+05:30',
      '2027-02-03T00:31:00+05:30'
    );
    assert.equal(items.length, 1);
  });

  for (const [query, fields] of [
    ['from=2027-01-01', { to: 'required' }],
    ['from=2027-02-30&to=2027-03-01', { from: 'invalid_date' }],
    ['from=2027-01-01&to=9999-01-01T00:00:00Z', { to: 'invalid_date' }],
    ['from=2027-02-01&to=2027-01-01', { to: 'range_end_before_start' }],
    ['from=2027-01-01&to=2029-01-01', { to: 'range_too_long' }],
  ]) {
    test(`of ${query} is refused`, async () => {
      const { status, body } = await student.api.request('GET', `/calendar?${query}`);
      assert.deepEqual([status, body.error.fields], [400, fields]);
    });
  }
});
