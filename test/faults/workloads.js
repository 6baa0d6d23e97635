import { randomUUID } from 'node:crypto';
import { buildUploadForm, createPdfOfSize, getChecklistItem } from '../support/documents.js';
import { createLiveRoom, joinLiveRoom } from '../support/live.js';
import { createApplicant, createStudent, getAdvisor } from '../support/users.js';

// A workload is `(iteration) => Promise`. It appends what the servers acknowledged to the ledger.

const STUDENT_COUNT = 3;
const UPLOADS_PER_APPLICANT = 10;
const EVENT_PERIOD = { startAt: '2027-01-20T15:00:00Z', endAt: '2027-01-20T16:00:00Z' };

function requireSuccess(result) {
  if (result.error) throw new Error(`Unexpected refusal: ${JSON.stringify(result.error)}`);
  return result;
}

async function createDocumentWorkload(observer, client, ledger) {
  const advisor = await getAdvisor(observer);
  let applicant;
  return async (iteration) => {
    if (iteration % UPLOADS_PER_APPLICANT === 0) applicant = await createApplicant(observer);
    const { requirement } = await getChecklistItem(applicant, 'transcript');
    const bytes = await createPdfOfSize(200_000 + iteration);
    const key = randomUUID();
    const form = buildUploadForm([bytes], { requirementId: requirement.id });
    const { id } = requireSuccess(
      await client.post(applicant, '/documents', form, { 'Idempotency-Key': key })
    );
    ledger.uploads.push({ id, key, bytes });

    // Rejecting keeps this version's bytes when the next one arrives.
    const result = await client.post(advisor, `/documents/${id}/decision`, {
      status: 'rejected',
      rejectCode: 'cut_off',
    });
    // A retry after a lost response is refused, because the first attempt decided the document.
    if (result.error?.code !== 'document_rejected') requireSuccess(result);
    ledger.decisions.push(id);
  };
}

const createMessageWorkload = (client, ledger, student, conversationId) => async () => {
  const clientId = randomUUID();
  const message = { conversationId, clientId, kind: 'text', body: clientId };
  requireSuccess(
    await client.emit(student, (socket) => socket.emitWithAck('message:send', message))
  );
  ledger.messages.push(clientId);
};

const createEventWorkload = (client, ledger, student) => async () => {
  const title = randomUUID();
  requireSuccess(
    await client.post(student, '/events', { ...EVENT_PERIOD, title }, { 'Idempotency-Key': title })
  );
  ledger.events.push(title);
};

const createVoteWorkload =
  (client, ledger, student, { liveRoomId, pollId }) =>
  async (iteration) => {
    const optionIndex = iteration % 3;
    async function joinAndVote(socket) {
      const joinResult = await socket.emitWithAck('room:join', { liveRoomId });
      return joinResult.error
        ? joinResult
        : socket.emitWithAck('poll:vote', { liveRoomId, pollId, optionIndex });
    }
    requireSuccess(await client.emit(student, joinAndVote));
    ledger.votes.push({ userId: student.id, optionIndex });
  };

async function openPoll(observer) {
  const { liveRoomId, host } = await createLiveRoom(observer);
  const hostClient = await joinLiveRoom(observer, host, liveRoomId);
  await hostClient.send('poll:create', { question: 'Which?', options: ['A', 'B', 'C'] });
  hostClient.socket.close();
  const { items } = await host.api.get(`/live-rooms/${liveRoomId}/polls`);
  return { liveRoomId, pollId: items[0].id };
}

export async function createWorkloads(observer, client, ledger) {
  const createStudents = () =>
    Promise.all(Array.from({ length: STUDENT_COUNT }, () => createStudent(observer)));
  const senders = await createStudents();
  const voters = await createStudents();
  const group = await senders[0].api.post('/conversations', {
    title: 'Study group',
    memberIds: senders.slice(1).map(({ id }) => id),
  });
  const poll = await openPoll(observer);
  return [
    await createDocumentWorkload(observer, client, ledger),
    await createDocumentWorkload(observer, client, ledger),
    ...senders.map((student) => createMessageWorkload(client, ledger, student, group.id)),
    ...senders.map((student) => createEventWorkload(client, ledger, student)),
    ...voters.map((student) => createVoteWorkload(client, ledger, student, poll)),
  ];
}
