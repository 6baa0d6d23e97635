import { z } from 'zod';
import { idSchema } from './validation.js';

export const MAX_MEDIA_PEERS = 100;
export const AUDIO_SLOT_COUNT = 3;
export const VIDEO_SLOT_COUNT = 6;
export const VIDEO_CAPTURE_FORMAT = { width: 320, height: 240, frameRate: 15 };

const MAX_SDP_LENGTH = 32_000;

const listMids = (prefix, length) => Array.from({ length }, (_, index) => `${prefix}${index}`);

/** The media section ids in the server's offer. */
export const INPUT_MIDS = { microphone: 'mic', camera: 'cam' };
export const AUDIO_SLOT_MIDS = listMids('a', AUDIO_SLOT_COUNT);
export const VIDEO_SLOT_MIDS = listMids('v', VIDEO_SLOT_COUNT);

export const mediaConnectSchema = z.strictObject({ liveRoomId: idSchema });

export const mediaDisconnectSchema = z.strictObject({ connectionId: idSchema });

export const mediaAnswerSchema = z.strictObject({
  connectionId: idSchema,
  sdp: z.string().max(MAX_SDP_LENGTH, 'too_long'),
});

export const mediaSubscribeSchema = z.strictObject({
  connectionId: idSchema,
  // Requests relayed between servers can be reordered; the highest revision wins.
  revision: z.int().positive(),
  userIds: z.array(idSchema).max(VIDEO_SLOT_COUNT, 'too_long'),
});
