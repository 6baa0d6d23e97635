import { createList } from '../support/records.js';

export const DEADLINE = {
  id: 'deadline-1',
  title: 'File for aid',
  dueAt: '2027-01-16T04:59:00.000Z',
  linkType: 'aid',
  linkId: 'item-1',
  done: false,
  link: 'aid',
  courseCode: null,
  isManual: true,
};

export const SESSION = {
  id: 'event-1',
  kind: 'class',
  title: 'College Algebra',
  startAt: '2027-01-12T19:00:00.000Z',
  endAt: '2027-01-12T20:15:00.000Z',
  liveRoomId: 'room-1',
};

export const AID = {
  status: 'not_started',
  tuitionCost: 4000,
  aidAmount: null,
  outOfPocket: null,
  term: 'Spring 2027',
  items: [{ id: 'item-1', title: 'File your aid application', done: false, link: null }],
};

export const createRoutes = ({ deadlines = [DEADLINE], sessions = [] } = {}) => ({
  'GET /deadlines': createList(deadlines),
  'GET /calendar': { items: sessions, deadlines: [], holidays: [] },
  'GET /aid': AID,
});
