import { accountModule } from './account.js';
import { applicationDraftModule } from './applicationDraft.js';
import { profileDraftModule } from './profileDraft.js';
import { shellModule } from './shell.js';
import { documentsModule } from './documents/index.js';
import { calendarModule } from './calendar/index.js';
import { notificationsModule } from './notifications/index.js';
import { messagingModule } from './messaging/index.js';
import { liveModule } from './live/index.js';

/**
 * A store module has any of:
 * - `slices: { memory, cache, draft, device }`: its slices, listed by retention class;
 * - `start(store, services)`: runs while signed in, and returns its stop function;
 * - `clear: { cache(services), draft(services) }`: erases what it keeps outside the store.
 */
export const STORE_MODULES = [
  shellModule,
  accountModule,
  profileDraftModule,
  applicationDraftModule,
  documentsModule,
  calendarModule,
  notificationsModule,
  messagingModule,
  liveModule,
];
