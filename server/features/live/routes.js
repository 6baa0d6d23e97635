import { findParticipant } from '@larkway/domain/liveRooms';
import { requireFound } from '../../platform/errors.js';
import { allowSignedIn } from '../../platform/http/access.js';
import { findVisibleEvent, serializeEvent } from '../calendar/facts.js';
import { assertNotRemoved } from './membership.js';
import { listPolls } from './polls.js';
import { listConnected, loadRoom } from './roomQueries.js';
import { serializeBreakoutRoom, serializeLiveRoom, serializePerson } from './roomRecords.js';

export function registerLiveRoutes(router, context) {
  async function loadVisibleRoom({ user, params: { liveRoomId } }) {
    const event = requireFound(await findVisibleEvent(context, user.id, { liveRoomId }));
    const room = await loadRoom(context, liveRoomId);
    return { ...room, event };
  }

  router.get('/live-rooms/:liveRoomId', allowSignedIn(), async (req, res) => {
    const room = await loadVisibleRoom(req);
    const isRemoved = findParticipant(room, req.user.id)?.status === 'removed';
    res.json({
      ...serializeLiveRoom(room, context.clock.now()),
      event: serializeEvent(room.event, req.user.language),
      people: isRemoved ? [] : listConnected(room).map(serializePerson),
      isRemoved,
    });
  });

  router.get('/live-rooms/:liveRoomId/polls', allowSignedIn(), async (req, res) => {
    const room = await loadVisibleRoom(req);
    assertNotRemoved(room, req.user.id);
    res.json({ items: await listPolls(context, room, req.user.id), next: null });
  });

  router.get('/live-rooms/:liveRoomId/breakouts', allowSignedIn(), async (req, res) => {
    const room = await loadVisibleRoom(req);
    assertNotRemoved(room, req.user.id);
    const items = room.breakoutRooms.map((breakout) => serializeBreakoutRoom(room, breakout));
    res.json({ items, next: null });
  });
}
