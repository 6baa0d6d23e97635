import { defineRateLimit } from '../../platform/rateLimits/limits.js';

/** Above a 200-megapixel camera and a letter page scanned at 1,200 dpi. */
export const MAX_IMAGE_PIXELS = 210_000_000;
/** A progressive JPEG or interlaced PNG is decoded whole in memory. Above a 600 dpi legal page. */
export const MAX_PROGRESSIVE_PIXELS = 52_000_000;
export const DECODE_TIMEOUT_SECONDS = 30;
/** The longest that one PDF delays the others. A 10 MB scan takes about half a second. */
export const FAST_PDF_TIMEOUT_SECONDS = 3;
export const PHOTO_DECODE_CONCURRENCY = 2;
export const MAX_DECODE_QUEUE_LENGTH = 100;

/** Per user. Interrupted attempts count, so it leaves room for a link that keeps dropping. */
export const uploadLimit = defineRateLimit({
  name: 'document_uploads',
  maxCount: 60,
  windowSeconds: 600,
});

/** Per user, for files, pages and thumbnails together. */
export const downloadLimit = defineRateLimit({
  name: 'document_downloads',
  maxCount: 600,
  windowSeconds: 60,
  storage: 'memory',
});
