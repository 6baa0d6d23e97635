import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { assertRefusal } from '../../support/assertions.js';
import { startServerForFile } from '../../support/fileServer.js';
import { sendText, startChat } from '../../support/messaging.js';
import {
  createApplicant,
  createStudent,
  createUser,
  getAdvisor,
  getInstructor,
} from '../../support/users.js';

const server = await startServerForFile();
const advisor = await getAdvisor(server);
const instructor = await getInstructor(server);
const theo = await createStudent(server, { legalName: 'Theo Brandt' });
const rosa = await createStudent(server, { legalName: 'Rosa Núñez' });
const applicant = await createUser(server, { legalName: 'Noah Whitefeather' });
await createStudent(server, { legalName: 'Maria Lucia Ortega', preferredName: 'Sam' });

const searchNames = async (user, text) =>
  (await user.api.get(`/people?q=${encodeURIComponent(text)}`)).items.map(
    (person) => person.displayName
  );
const requestChat = (user, body) => user.api.request('POST', '/conversations', body);

describe('people search', () => {
  it('suggests own instructors, then advisors, before a letter is typed', async () => {
    assert.deepEqual(await searchNames(theo, ''), ['Astrid Lindqvist', 'Dana Okafor']);
  });

  it('finds a classmate by preferred name and surname', async () => {
    assert.deepEqual(await searchNames(theo, 'sam ortega'), ['Sam']);
  });

  it('hides from classmates the given names that a preferred name replaces', async () => {
    assert.deepEqual(await searchNames(theo, 'maria'), []);
    assert.deepEqual(await searchNames(theo, 'lucia'), []);
  });

  it('lets advisors search the whole legal name', async () => {
    assert.deepEqual(await searchNames(advisor, 'maria'), ['Sam']);
  });

  it('ignores case and accents', async () => {
    assert.deepEqual(await searchNames(theo, 'NUNEZ'), ['Rosa Núñez']);
  });

  it('returns only the name, role and shared course', async () => {
    const { items } = await theo.api.get('/people?q=rosa');
    assert.deepEqual(items, [
      {
        id: rosa.id,
        displayName: 'Rosa Núñez',
        role: 'student',
        avatarUrl: null,
        sharedCourse: 'College Algebra',
      },
    ]);
  });

  it('hides students from an applicant', async () => {
    assert.deepEqual(await searchNames(applicant, 'rosa'), []);
  });

  it('hides applicants from an instructor', async () => {
    assert.deepEqual(await searchNames(instructor, 'noah'), []);
  });

  it('shows everyone to an advisor', async () => {
    assert.deepEqual(await searchNames(advisor, 'noah'), ['Noah Whitefeather']);
  });

  it('treats query syntax as text', async () => {
    assert.deepEqual(await searchNames(theo, "zz' | !:* \\ %"), []);
  });
});

describe('starting a conversation', () => {
  it('gives two people who start at once the same chat', async () => {
    const [first, second] = await Promise.all([startChat(theo, [rosa]), startChat(rosa, [theo])]);
    assert.equal(first.id, second.id);
  });

  it('allows students who share only a program', async () => {
    const first = await createStudent(server, { programIndex: 1 });
    const second = await createStudent(server, { programIndex: 1 });
    assert.equal((await startChat(first, [second])).type, 'direct');
  });

  it('refuses an unreachable person, an unknown id and oneself alike', async () => {
    for (const memberId of [rosa.id, randomUUID(), applicant.id]) {
      assertRefusal(
        await requestChat(applicant, { memberIds: [memberId] }),
        403,
        'recipient_unavailable'
      );
    }
  });

  it('refuses a group with one unreachable member', async () => {
    const response = await requestChat(theo, {
      memberIds: [rosa.id, applicant.id],
      title: 'Study',
    });
    assertRefusal(response, 403, 'recipient_unavailable');
  });

  it('creates one group for a repeated Idempotency-Key', async () => {
    const body = { memberIds: [rosa.id, instructor.id], title: 'Study' };
    const createGroup = () => theo.api.post('/conversations', body, { 'idempotency-key': 'group' });
    assert.equal((await createGroup()).id, (await createGroup()).id);
  });

  it("opens the chat with the advisor who last acted on the applicant's records", async () => {
    const submitter = await createApplicant(server, { stage: 'under_review' });
    const secondAdvisor = await createUser(server, { role: 'advisor' });
    await secondAdvisor.api.post(`/applicants/${submitter.id}/decision`, { status: 'declined' });
    await advisor.api.get(`/applicants/${submitter.id}`);
    const { memberIds } = await submitter.api.post('/conversations/advisor');
    assert.ok(memberIds.includes(secondAdvisor.id));
  });
});

describe('writing', () => {
  it('lets an instructor answer an applicant, but not write first', async () => {
    const chat = await startChat(applicant, [instructor]);
    await assert.rejects(sendText(server, instructor, chat, 'Hello'), /recipient_unavailable/);
    await sendText(server, applicant, chat, 'A question');
    assert.equal((await sendText(server, instructor, chat, 'An answer')).body, 'An answer');
  });

  it('keeps a conversation private from an advisor', async () => {
    const chat = await startChat(theo, [rosa]);
    await assert.rejects(sendText(server, advisor, chat, 'Hello'), /not_found/);
    for (const path of ['messages', 'changes']) {
      assertRefusal(
        await advisor.api.request('GET', `/conversations/${chat.id}/${path}`),
        404,
        'not_found'
      );
    }
  });

  it('ends access to a group on leaving it', async () => {
    const group = await startChat(theo, [rosa, instructor], 'Study');
    await rosa.api.post(`/conversations/${group.id}/leave`);
    await assert.rejects(sendText(server, rosa, group, 'Hello'), /not_found/);
    assertRefusal(
      await rosa.api.request('GET', `/conversations/${group.id}/messages`),
      404,
      'not_found'
    );
  });
});

describe('blocking', () => {
  async function createBlockedPair() {
    const blocker = await createUser(server, { role: 'instructor', legalName: 'Quinn Blocker' });
    const blocked = await createUser(server);
    const chat = await startChat(blocked, [blocker]);
    await sendText(server, blocked, chat, 'Hello');
    await blocker.api.put(`/blocks/${blocked.id}`);
    return { blocker, blocked, chat };
  }

  it('stops messages in both directions', async () => {
    const { blocker, blocked, chat } = await createBlockedPair();
    await assert.rejects(sendText(server, blocked, chat, 'Again'), /recipient_unavailable/);
    await assert.rejects(sendText(server, blocker, chat, 'Stop'), /recipient_unavailable/);
  });

  it('hides the blocker from search', async () => {
    const { blocker, blocked } = await createBlockedPair();
    const { items } = await blocked.api.get('/people?q=quinn');
    assert.ok(items.every(({ id }) => id !== blocker.id));
  });

  it('keeps the blocker out of new groups', async () => {
    const { blocker, blocked } = await createBlockedPair();
    const response = await requestChat(blocked, {
      memberIds: [blocker.id, advisor.id],
      title: 'Hi',
    });
    assertRefusal(response, 403, 'recipient_unavailable');
  });

  it('ends on unblocking', async () => {
    const { blocker, blocked, chat } = await createBlockedPair();
    await blocker.api.delete(`/blocks/${blocked.id}`);
    assert.equal((await sendText(server, blocked, chat, 'Sorry')).body, 'Sorry');
  });

  it("does not reveal a stranger's name through the block list", async () => {
    assertRefusal(await applicant.api.request('PUT', `/blocks/${rosa.id}`), 404, 'not_found');
  });
});
