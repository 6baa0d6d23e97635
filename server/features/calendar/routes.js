import { calendarRangeSchema } from '@larkway/domain/calendarRange';
import {
  eventCopiesSchema,
  personalEventChangesSchema,
  personalEventSchema,
} from '@larkway/domain/events';
import { requireFound } from '../../platform/errors.js';
import { allowAnyone, allowSignedIn } from '../../platform/http/access.js';
import { acceptBody, acceptQuery } from '../../platform/http/input.js';
import { declareResponseType } from '../../platform/http/routeTable.js';
import { acceptIdempotencyKey, runIdempotently } from '../idempotency/service.js';
import { loadCalendar, resolveRange } from './calendar.js';
import { findVisibleEvent, serializeEvent, serializeEvents } from './facts.js';
import { createFeed, getFeed, renderFeed, revokeFeed } from './feed.js';
import {
  copyEvent,
  createEvent,
  deleteEvent,
  listOwnEvents,
  updateEvent,
} from './personalEvents.js';

function registerEventRoutes(router, context) {
  async function createEventsOnce({ user, idempotencyKey }, create) {
    const { eventIds } = await runIdempotently(context, user.id, idempotencyKey, create);
    return serializeEvents(await listOwnEvents(context, user.id, eventIds), user.language);
  }

  router.post(
    '/events',
    allowSignedIn(),
    acceptBody(personalEventSchema),
    acceptIdempotencyKey(),
    async (req, res) => {
      const [event] = await createEventsOnce(req, (transaction) =>
        createEvent(transaction, req.user.id, req.body)
      );
      res.status(201).json(requireFound(event));
    }
  );
  router.post(
    '/events/:id/copies',
    allowSignedIn(),
    acceptBody(eventCopiesSchema),
    acceptIdempotencyKey(),
    async (req, res) => {
      const items = await createEventsOnce(req, (transaction) =>
        copyEvent(transaction, req.user.id, req.params.id, req.body.periods)
      );
      res.status(201).json({ items, next: null });
    }
  );
  router.get('/events/:id', allowSignedIn(), async (req, res) => {
    const event = await findVisibleEvent(context, req.user.id, { eventId: req.params.id });
    res.json(serializeEvent(requireFound(event), req.user.language));
  });
  router.patch(
    '/events/:id',
    allowSignedIn(),
    acceptBody(personalEventChangesSchema),
    async (req, res) => {
      const event = await updateEvent(context, req.user.id, req.params.id, req.body);
      res.json(serializeEvent(event, req.user.language));
    }
  );
  router.delete('/events/:id', allowSignedIn(), async (req, res) => {
    await deleteEvent(context, req.user.id, req.params.id);
    res.status(204).end();
  });
}

function registerFeedRoutes(router, context) {
  router.get('/calendar/feed', allowSignedIn(), async (req, res) =>
    res.json(await getFeed(context, req.user.id))
  );
  router.post('/calendar/feed', allowSignedIn(), async (req, res) =>
    res.json(await createFeed(context, req.user.id))
  );
  router.delete('/calendar/feed', allowSignedIn(), async (req, res) => {
    await revokeFeed(context, req.user.id);
    res.status(204).end();
  });
  router.get(
    '/calendar/feeds/:token/larkway.ics',
    allowAnyone(),
    declareResponseType('text/calendar'),
    async (req, res) => {
      const body = await renderFeed(context, req.params.token);
      res.type('text/calendar').send(body);
    }
  );
}

export function registerRoutes(router, context) {
  router.get('/calendar', allowSignedIn(), acceptQuery(calendarRangeSchema), async (req, res) => {
    const range = await resolveRange(context, req.query);
    const { events, deadlines, holidays } = await loadCalendar(context, req.user, range);
    res.json({ items: events, next: null, deadlines, holidays });
  });
  registerEventRoutes(router, context);
  registerFeedRoutes(router, context);
}
