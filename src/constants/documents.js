/** About 175 dpi on a letter page, and under 1 MB as a JPEG, so that ten pages fit one document. */
export const PHOTO_EDGE_PIXELS = 1920;
export const PHOTO_QUALITY = 0.8;

/** Below this, the screen around a page scrolls instead of shrinking the page. */
export const MIN_VIEWER_HEIGHT = 220;

export const PAGE_THUMBNAIL_SIZE = { width: 60, height: 78 };
