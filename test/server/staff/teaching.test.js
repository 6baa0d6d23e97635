import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { eq } from 'drizzle-orm';
import { events } from '../../../server/features/calendar/tables.js';
import { assertRefusal } from '../../support/assertions.js';
import { applyTestCollege } from '../../support/college.js';
import { listNoticeMail } from '../../support/deadlines.js';
import { startServerForFile } from '../../support/fileServer.js';
import { createApplicant, createStudent, createUser, getInstructor } from '../../support/users.js';

const PERIOD = { startAt: '2027-01-12T17:00:00.000Z', endAt: '2027-01-12T18:00:00.000Z' };
const LATER_PERIOD = { startAt: '2027-01-13T17:00:00.000Z', endAt: '2027-01-13T18:30:00.000Z' };

const server = await startServerForFile();
const instructor = await getInstructor(server);
const otherInstructor = await createUser(server, { role: 'instructor' });
const student = await createStudent(server, { legalName: 'Alberto Soto', preferredName: 'Tito' });
const classmate = await createStudent(server, { legalName: 'Imani Keller' });
await createApplicant(server, { stage: 'offered' });

const getOverview = (user = instructor) => user.api.get('/teaching/overview');
const [course] = (await getOverview()).courses;
const SESSION = { courseId: course.id, title: 'Office hours', ...PERIOD };

const addSession = (headers) => instructor.api.post('/sessions', SESSION, headers);
const moveSession = ({ id }, user = instructor) =>
  user.api.request('PATCH', `/sessions/${id}`, LATER_PERIOD);
const cancelSession = ({ id }, user = instructor) =>
  user.api.request('POST', `/sessions/${id}/cancel`);
const getStudentEvent = ({ id }) => student.api.get(`/events/${id}`);

async function listNoticeKinds(user, session) {
  const { items } = await user.api.get('/notices');
  return items.filter(({ link }) => link === `events/${session.id}`).map(({ kind }) => kind);
}

describe('courses', () => {
  test('the overview holds the next class and the size of each course', async () => {
    const { sessions, courses } = await getOverview();
    assert.equal(sessions[0].startAt, '2027-02-02T19:00:00.000Z');
    assert.deepEqual(
      courses.map(({ code, studentCount }) => [code, studentCount]),
      [['MAT 110', 2]]
    );
  });

  test("the overview holds nothing of another instructor's", async () => {
    assert.deepEqual(await getOverview(otherInstructor), { sessions: [], courses: [] });
  });

  test('a roster holds display names only, and is sorted by them', async () => {
    assert.deepEqual((await instructor.api.get(`/courses/${course.id}/students`)).items, [
      { id: classmate.id, displayName: 'Imani Keller', avatarUrl: null },
      { id: student.id, displayName: 'Tito', avatarUrl: null },
    ]);
  });

  test("another instructor's roster is not found", async () => {
    assertRefusal(
      await otherInstructor.api.request('GET', `/courses/${course.id}/students`),
      404,
      'not_found'
    );
  });
});

describe('sessions', () => {
  test("an added session is on a student's calendar, with a room", async () => {
    const { kind, title, liveRoomId } = await getStudentEvent(await addSession());
    assert.deepEqual([kind, title, typeof liveRoomId], ['live', 'Office hours', 'string']);
  });

  test('a move is mailed to students, without its title', async () => {
    await moveSession(await addSession());
    const [{ subject, text }] = await listNoticeMail(server, student);
    assert.equal(subject, 'Your class schedule changed');
    assert.doesNotMatch(text, /Office hours/);
  });

  test('students get one notice per change, however often the request is repeated', async () => {
    const headers = { 'idempotency-key': 'office-hours' };
    const [session, repeatedSession] = await Promise.all([
      addSession(headers),
      addSession(headers),
    ]);
    await Promise.all([moveSession(session), moveSession(session)]);
    await Promise.all([cancelSession(session), cancelSession(session)]);
    assert.equal(repeatedSession.id, session.id);
    assert.deepEqual(await listNoticeKinds(student, session), [
      'session_cancelled',
      'session_moved',
      'session_added',
    ]);
  });

  test('the host gets no notice of their own change', async () => {
    assert.deepEqual(await listNoticeKinds(instructor, await addSession()), []);
  });

  test('a move and a cancellation of class meetings survive applying the college file', async () => {
    const { items } = await instructor.api.get('/sessions');
    const [firstMeeting, secondMeeting] = items.filter(({ kind }) => kind === 'class');
    await moveSession(firstMeeting);
    await cancelSession(secondMeeting);
    await applyTestCollege(server);
    assert.equal((await getStudentEvent(firstMeeting)).startAt, LATER_PERIOD.startAt);
    assert.notEqual((await getStudentEvent(secondMeeting)).cancelledAt, null);
  });

  for (const [changes, expectedFields] of [
    [{ title: ' ' }, { title: 'required' }],
    [{ endAt: PERIOD.startAt }, { endAt: 'event_end_before_start' }],
    [{ endAt: '2027-01-13T01:01:00Z' }, { endAt: 'session_too_long' }],
    [
      { startAt: '2027-01-08T14:00:00Z', endAt: '2027-01-08T16:00:00Z' },
      { startAt: 'session_in_past' },
    ],
    [
      { startAt: '2029-01-08T14:00:00Z', endAt: '2029-01-08T16:00:00Z' },
      { startAt: 'session_too_far_ahead' },
    ],
  ]) {
    test(`adding is refused with ${JSON.stringify(expectedFields)}`, async () => {
      const { body } = await instructor.api.request('POST', '/sessions', {
        ...SESSION,
        ...changes,
      });
      assert.deepEqual(body.error.fields, expectedFields);
    });
  }

  test('another instructor cannot add, move or cancel', async () => {
    const session = await addSession();
    assertRefusal(
      await otherInstructor.api.request('POST', '/sessions', SESSION),
      404,
      'not_found'
    );
    assertRefusal(await moveSession(session, otherInstructor), 404, 'not_found');
    assertRefusal(await cancelSession(session, otherInstructor), 404, 'not_found');
  });

  test('a cancelled session cannot be moved', async () => {
    const session = await addSession();
    await cancelSession(session);
    assertRefusal(await moveSession(session), 409, 'session_locked');
  });

  test('a session that has ended cannot be cancelled', async () => {
    const session = await addSession();
    server.clock.setTime(PERIOD.endAt);
    assertRefusal(await cancelSession(session), 409, 'session_locked');
  });

  test('a session whose room has been entered cannot be moved', async () => {
    const session = await addSession();
    await server.context.db
      .update(events)
      .set({ openedAt: server.clock.now() })
      .where(eq(events.id, session.id));
    assertRefusal(await moveSession(session), 409, 'session_locked');
  });

  test('two pages hold sessions with equal starts once each', async () => {
    const sessions = await Promise.all(Array.from({ length: 21 }, () => addSession()));
    const expectedIds = sessions.map(({ id }) => id).sort();
    const firstPage = await instructor.api.get('/sessions');
    const secondPage = await instructor.api.get(`/sessions?cursor=${firstPage.next}`);
    const listedIds = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
    assert.deepEqual(
      listedIds.filter((id) => expectedIds.includes(id)),
      expectedIds
    );
  });
});
