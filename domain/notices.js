import { z } from 'zod';
import { createRequiredTextSchema } from './validation.js';

const MAX_DEVICE_TOKEN_LENGTH = 512;

// Mail and lock-screen text name only a notice's topic, which holds no private detail.
const TOPICS_BY_KIND = {
  document_accepted: 'document',
  document_rejected: 'document',
  document_reopened: 'document',
  application_offered: 'application',
  application_declined: 'application',
  aid_awarded: 'aid',
  aid_denied: 'aid',
  aid_updated: 'aid',
  deadline_set: 'deadline',
  deadline_reminder: 'deadline',
  session_added: 'session',
  session_moved: 'session',
  session_cancelled: 'session',
  applicant_confirmed: 'applicant',
  applicant_withdrew: 'applicant',
  student_joined: 'roster',
};

const CATEGORIES_BY_TOPIC = { deadline: 'deadlines', session: 'liveSessions' };

const TOGGLES_BY_CATEGORY = {
  deadlines: 'notifyDeadlines',
  messages: 'notifyMessages',
  liveSessions: 'notifyLiveSessions',
};

export const getNoticeTopic = (kind) => TOPICS_BY_KIND[kind];

export const getNoticeCategory = (kind) => CATEGORIES_BY_TOPIC[getNoticeTopic(kind)] ?? 'decisions';

/** The 'decisions' category has no toggle. */
export const isCategoryEnabled = (user, category) =>
  category === 'decisions' || user[TOGGLES_BY_CATEGORY[category]];

export const noticeIdSchema = z.int().positive();

export const noticesReadSchema = z.strictObject({ throughId: noticeIdSchema });

export const deviceTokenSchema = z.strictObject({
  token: createRequiredTextSchema(MAX_DEVICE_TOKEN_LENGTH),
  platform: createRequiredTextSchema(20),
});
