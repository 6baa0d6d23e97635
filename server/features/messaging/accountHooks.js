import { getDisplayName } from '@larkway/domain/names';
import { eq, inArray } from 'drizzle-orm';
import { invalidateBlockers } from './blocks.js';
import { emitChange, startChanges } from './changes.js';
import { eraseMessages, invalidateReports } from './deletion.js';
import { deleteAbandonedConversations } from './membership.js';
import { conversationMembers, conversations, messages } from './tables.js';

const ROLE_CHANGING_ACTIONS = ['enrollment_confirmed', 'enrollment_withdrawn'];

/** Matches the conversations that list `userId`, including groups that the user has left. */
const matchUserConversations = ({ db }, userId) =>
  inArray(
    conversations.id,
    db
      .select({ id: conversationMembers.conversationId })
      .from(conversationMembers)
      .where(eq(conversationMembers.userId, userId))
  );

async function announceMemberChange(transaction, userId) {
  const changes = await startChanges(transaction, matchUserConversations(transaction, userId));
  for (const change of changes) emitChange(transaction, 'conversation:changed', change);
  return changes;
}

/** Conversations carry their members' names and roles, so a change to either is a numbered change. */
export const accountHooks = {
  async onUserUpdated(transaction, { previousUser, user }) {
    if (getDisplayName(previousUser) === getDisplayName(user)) return;
    await announceMemberChange(transaction, user.id);
  },

  async onApplicantChanged(transaction, { userId, action }) {
    if (ROLE_CHANGING_ACTIONS.includes(action)) await announceMemberChange(transaction, userId);
  },

  onStaffJoined: (transaction, { user }) => announceMemberChange(transaction, user.id),

  async onAccountDeleting(transaction, { user }) {
    const changes = await announceMemberChange(transaction, user.id);
    await deleteAbandonedConversations(transaction, changes, user.id);
    await eraseMessages(transaction, eq(messages.senderId, user.id));
    await transaction.db
      .update(conversations)
      .set({ directKey: null })
      .where(matchUserConversations(transaction, user.id));
    await invalidateBlockers(transaction, user.id);
    invalidateReports(transaction);
  },
};
