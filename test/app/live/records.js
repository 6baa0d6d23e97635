import { USER } from '../support/records.js';

export const LIVE_ROOM_ID = '00000000-0000-4000-8000-000000000070';
export const HOST = { ...USER, id: 'host', role: 'instructor', legalName: 'Astrid Lindqvist' };
export const STUDENT = { ...USER, role: 'student' };
export const CLASSMATE = { ...STUDENT, id: 'classmate', legalName: 'Theo Brandt' };

export const createLobby = ({ status = 'open', startAt = '2027-01-08T15:05:00Z' } = {}) => ({
  id: LIVE_ROOM_ID,
  hostId: HOST.id,
  status,
  event: { kind: 'class', title: 'College Algebra', startAt, cancelledAt: null },
  people: [{ userId: HOST.id, name: HOST.legalName }],
  isRemoved: false,
});

export const createRoomState = ({ isMicOn = false, ...overrides } = {}) => ({
  id: LIVE_ROOM_ID,
  hostId: HOST.id,
  version: 10,
  breakoutActive: false,
  participants: [HOST, STUDENT, CLASSMATE].map(({ id, legalName }) => ({
    userId: id,
    name: legalName,
    isMicOn,
    isCameraOn: false,
    breakoutRoomId: null,
  })),
  handQueue: [],
  breakoutRooms: [],
  removedPeople: [],
  ...overrides,
});

export const createPoll = (overrides) => ({
  id: 'poll',
  liveRoomId: LIVE_ROOM_ID,
  sequence: 5,
  question: 'Which is the slope?',
  options: ['Two', 'Three'],
  status: 'open',
  totals: [0, 0],
  ...overrides,
});

export const createMessage = (sequence) => ({
  liveRoomId: LIVE_ROOM_ID,
  sequence,
  breakoutRoomId: null,
  isAnnouncement: false,
  senderId: CLASSMATE.id,
  senderName: CLASSMATE.legalName,
  body: `Message ${sequence}`,
  createdAt: '2027-01-08T15:00:00Z',
});
