import { getChecklistItem, rejectDocument, uploadDocument } from './documents.js';
import { createLiveRoom, joinLiveRoom } from './live.js';
import { createStudent, getAdvisor } from './users.js';

/** Every free text that the scenario's student writes, or that staff write about them, contains this. */
export const PRIVATE_TEXT = 'xylophone-secret';

const PERIOD = { startAt: '2027-01-12T15:00:00Z', endAt: '2027-01-12T16:00:00Z' };

async function createLiveRecords(server, student) {
  const { liveRoomId, event, host } = await createLiveRoom(server);
  const hostClient = await joinLiveRoom(server, host, liveRoomId);
  const studentClient = await joinLiveRoom(server, student, liveRoomId);
  await hostClient.send('poll:create', { question: 'Ready?', options: ['Yes', 'No'] });
  const [poll] = (await student.api.get(`/live-rooms/${liveRoomId}/polls`)).items;
  await studentClient.send('poll:vote', { pollId: poll.id, optionIndex: 0 });
  await studentClient.send('hand:raise');
  await studentClient.send('chat:send', { clientId: 'room-message', body: PRIVATE_TEXT });
  return { host, event, poll, sockets: [studentClient.socket, hostClient.socket] };
}

async function createMessageRecords(student, socket, instructor) {
  const conversation = await student.api.post('/conversations', { memberIds: [instructor.id] });
  const { message } = await socket.emitWithAck('message:send', {
    conversationId: conversation.id,
    clientId: 'direct-message',
    kind: 'text',
    body: PRIVATE_TEXT,
  });
  await instructor.api.post('/reports', { messageId: message.id, reason: 'other' });
  return { conversationId: conversation.id, messageId: message.id };
}

/** Creates a student who has one record of every kind. `ids` names them as routes and inputs do. */
export async function createStudentWithAllRecords(server, profile) {
  const advisor = await getAdvisor(server);
  const student = await createStudent(server, profile);
  const { requirement } = await getChecklistItem(student, 'aid_summary');
  const uploadOptions = { type: requirement.type, fileName: `${PRIVATE_TEXT}.pdf` };
  await rejectDocument(advisor, await uploadDocument(student, uploadOptions), {
    rejectReason: PRIVATE_TEXT,
  });
  const document = await uploadDocument(student, uploadOptions);
  await student.api.get(`/documents/${document.id}/thumbnail`);
  await advisor.api.patch(`/applicants/${student.id}/aid`, { aidAmount: 1000 });
  await advisor.api.post(`/applicants/${student.id}/deadlines`, {
    title: PRIVATE_TEXT,
    linkType: 'application',
    dueAt: PERIOD.endAt,
  });
  const personalEvent = await student.api.post(
    '/events',
    { ...PERIOD, title: PRIVATE_TEXT },
    { 'Idempotency-Key': PRIVATE_TEXT }
  );
  await student.api.post('/calendar/feed');
  await student.api.put('/me/device-token', { token: PRIVATE_TEXT, platform: 'android' });
  const { host, event, poll, sockets } = await createLiveRecords(server, student);
  const messageIds = await createMessageRecords(student, sockets[0], host);
  sockets.forEach((socket) => socket.close());
  const getFirstId = async (user, path) => (await user.api.get(path)).items[0].id;

  return {
    student,
    advisor,
    instructor: host,
    ids: {
      ...messageIds,
      userId: student.id,
      programId: requirement.programId,
      requirementId: requirement.id,
      documentId: document.id,
      deadlineId: await getFirstId(student, '/deadlines'),
      reportId: await getFirstId(advisor, '/reports'),
      eventId: personalEvent.id,
      sessionId: event.id,
      courseId: event.courseId,
      liveRoomId: event.liveRoomId,
      pollId: poll.id,
    },
  };
}
