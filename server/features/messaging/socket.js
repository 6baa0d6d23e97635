import { messageDeletionSchema, newMessageSchema, receiptSchema } from '@larkway/domain/messages';
import { ROLES } from '@larkway/domain/roles';
import { deleteOwnMessage } from './deletion.js';
import { markDelivered, markRead } from './receipts.js';
import { sendMessage } from './send.js';

export const socketEvents = [
  {
    name: 'message:send',
    roles: ROLES,
    schema: newMessageSchema,
    handle: async (context, socket, input) => ({
      message: await sendMessage(context, socket.data.userId, input),
    }),
  },
  {
    name: 'message:delete',
    roles: ROLES,
    schema: messageDeletionSchema,
    handle: (context, socket, { messageId }) =>
      deleteOwnMessage(context, socket.data.userId, messageId),
  },
  {
    name: 'receipt:delivered',
    roles: ROLES,
    schema: receiptSchema,
    handle: (context, socket, input) => markDelivered(context, socket.data.userId, input),
  },
  {
    name: 'receipt:read',
    roles: ROLES,
    schema: receiptSchema,
    handle: (context, socket, input) => markRead(context, socket.data.userId, input),
  },
];
