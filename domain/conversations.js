import { z } from 'zod';
import { createTextSchema, idSchema } from './validation.js';

export const CONVERSATION_TYPES = ['direct', 'group'];
/** Includes the group's creator. */
export const MAX_GROUP_SIZE = 50;
export const MAX_GROUP_TITLE_LENGTH = 60;

const MAX_SEARCH_LENGTH = 100;

/** `memberIds` lists the other members: one for a direct chat, several for a group. */
export const newConversationSchema = z
  .strictObject({
    memberIds: z
      .array(idSchema.toLowerCase())
      .min(1, 'required')
      .max(MAX_GROUP_SIZE - 1, 'group_too_large')
      .refine((memberIds) => new Set(memberIds).size === memberIds.length, 'duplicate_member'),
    title: createTextSchema(MAX_GROUP_TITLE_LENGTH).nullish(),
  })
  .refine(({ memberIds, title }) => memberIds.length <= 1 || title, {
    path: ['title'],
    error: 'required',
  });

export const searchQuerySchema = z.strictObject({
  q: createTextSchema(MAX_SEARCH_LENGTH).default(''),
});

export const findMember = (conversation, userId) =>
  conversation.members.find((member) => member.id === userId);

/** Returns the other member of a direct chat, or undefined for a group or a deleted account. */
export const findPartner = (conversation, userId) =>
  conversation.type === 'direct'
    ? conversation.members.find((member) => member.id !== userId)
    : undefined;

export const isPartnerDeleted = ({ type, members }) => type === 'direct' && members.length === 1;
