import { MAX_POLLS_PER_ROOM } from '@larkway/domain/polls';
import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import { ApiError, createValidationError, requireFound } from '../../platform/errors.js';
import { emitToParticipants } from './roomChanges.js';
import { polls, pollVotes } from './tables.js';

/** Selects polls, newest first, each with `votes`: a map of user id to option index. */
const selectPolls = ({ db }, condition) =>
  db
    .select({
      ...getTableColumns(polls),
      votes: sql`coalesce(json_object_agg(${pollVotes.userId}, ${pollVotes.optionIndex})
        filter (where ${pollVotes.userId} is not null), '{}')`,
    })
    .from(polls)
    .leftJoin(pollVotes, eq(pollVotes.pollId, polls.id))
    .where(condition)
    .groupBy(polls.id)
    .orderBy(desc(polls.sequence));

async function requirePoll(transaction, room, pollId) {
  const condition = and(eq(polls.id, pollId), eq(polls.liveRoomId, room.id));
  const [poll] = await selectPolls(transaction, condition);
  return requireFound(poll);
}

/** Replaces `votes` with `totals`, so that no client learns who voted for what. */
function serializePoll(room, { votes, ...poll }) {
  const votedIndexes = Object.values(votes);
  const totals = poll.options.map(
    (_, optionIndex) => votedIndexes.filter((index) => index === optionIndex).length
  );
  return { ...poll, totals, version: room.version };
}

const serializePollForUser = (room, poll, userId) => ({
  ...serializePoll(room, poll),
  ownVote: poll.votes[userId] ?? null,
});

/** Sends `poll` to everyone in the room and returns the acknowledgement for `actor`. */
function publishPoll(transaction, room, poll, actor) {
  emitToParticipants(transaction, room.participants, 'poll:update', serializePoll(room, poll));
  return { poll: serializePollForUser(room, poll, actor.userId) };
}

export async function listPolls(context, room, userId) {
  const rows = await selectPolls(context, eq(polls.liveRoomId, room.id));
  return rows.map((poll) => serializePollForUser(room, poll, userId));
}

export async function createPoll(transaction, room, { question, options }, actor) {
  const existingPolls = await selectPolls(transaction, eq(polls.liveRoomId, room.id));
  if (existingPolls.some(({ status }) => status === 'open')) {
    throw new ApiError(409, 'poll_already_open', 'Another poll is open in this room.');
  }
  if (existingPolls.length >= MAX_POLLS_PER_ROOM) {
    throw new ApiError(409, 'too_many_polls', `A room has at most ${MAX_POLLS_PER_ROOM} polls.`);
  }
  const [poll] = await transaction.db
    .insert(polls)
    .values({ liveRoomId: room.id, sequence: room.version, question, options })
    .returning();
  return publishPoll(transaction, room, { ...poll, votes: {} }, actor);
}

export async function castVote(transaction, room, { pollId, optionIndex }, actor) {
  const poll = await requirePoll(transaction, room, pollId);
  if (poll.status !== 'open') throw new ApiError(409, 'poll_closed', `Poll ${pollId} is closed.`);
  if (optionIndex >= poll.options.length) throw createValidationError({ optionIndex: 'invalid' });
  await transaction.db
    .insert(pollVotes)
    .values({ pollId, userId: actor.userId, optionIndex })
    .onConflictDoUpdate({ target: [pollVotes.pollId, pollVotes.userId], set: { optionIndex } });
  const votes = { ...poll.votes, [actor.userId]: optionIndex };
  return publishPoll(transaction, room, { ...poll, votes }, actor);
}

export async function closePoll(transaction, room, { pollId }, actor) {
  const poll = await requirePoll(transaction, room, pollId);
  await transaction.db.update(polls).set({ status: 'closed' }).where(eq(polls.id, pollId));
  return publishPoll(transaction, room, { ...poll, status: 'closed' }, actor);
}
