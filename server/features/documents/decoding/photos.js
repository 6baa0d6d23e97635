import sharp from 'sharp';
import { createDocumentError } from '../errors.js';
import { DECODE_TIMEOUT_SECONDS, MAX_IMAGE_PIXELS, MAX_PROGRESSIVE_PIXELS } from '../limits.js';

const STORED_EDGE_PIXELS = 2600;
const JPEG_QUALITIES = [80, 65, 50, 30];

const MIN_EDGE_PIXELS = 700;
const MIN_PEAK_BRIGHTNESS = 100;
const MIN_SHARPNESS = 1;
const SHARPNESS_SAMPLE_PIXELS = 800;
const BRIGHTNESS_SAMPLE_PIXELS = 16;

// libvips's cache would hold erased files open and their pixels in memory.
sharp.cache(false);

const fitWithin = (edgePixels) => ({
  width: edgePixels,
  height: edgePixels,
  fit: 'inside',
  withoutEnlargement: true,
});

async function getPixelLimit(path) {
  const { isProgressive } = await sharp(path).metadata();
  return isProgressive ? MAX_PROGRESSIVE_PIXELS : MAX_IMAGE_PIXELS;
}

/** Returns the photo upright, turned by `rotation`, on white and without metadata, in `format`. */
export async function convertPhoto({ path, rotation }, format, formatOptions) {
  try {
    return await sharp(path, {
      autoOrient: true,
      failOn: 'error',
      limitInputPixels: await getPixelLimit(path),
    })
      .timeout({ seconds: DECODE_TIMEOUT_SECONDS })
      .resize(fitWithin(STORED_EDGE_PIXELS))
      .rotate(rotation)
      .flatten({ background: 'white' })
      .toFormat(format, formatOptions)
      .toBuffer();
  } catch ({ message }) {
    if (message.includes('pixel limit')) throw createDocumentError('image_too_large');
    throw createDocumentError(message.includes('timeout') ? 'file_too_complex' : 'file_damaged');
  }
}

/** Returns the photo as a JPEG of the highest quality that fits in `maxBytes`, or else the lowest. */
export async function encodePage(photo, maxBytes) {
  let jpeg;
  for (const quality of JPEG_QUALITIES) {
    // Optimized coding would buffer the whole image.
    jpeg = await convertPhoto(photo, 'jpeg', { quality, optimizeCoding: false });
    if (jpeg.length <= maxBytes) break;
  }
  return jpeg;
}

export const scalePhoto = (path, edgePixels) =>
  sharp(path).resize(fitWithin(edgePixels)).jpeg().toBuffer();

/** Returns 'too_small', 'too_dark', 'blurred' or null. */
export async function assessPhoto(path) {
  // `stats()` ignores the earlier steps of a pipeline, so the sample is rendered first.
  const { data, info } = await sharp(path)
    .resize(fitWithin(SHARPNESS_SAMPLE_PIXELS))
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const openSample = () => sharp(data, { raw: info });
  if (Math.max(info.width, info.height) < MIN_EDGE_PIXELS) return 'too_small';
  // The brightest region decides, because an ID on a dark surface has a low mean.
  const regions = await openSample().resize(fitWithin(BRIGHTNESS_SAMPLE_PIXELS)).toBuffer();
  if (Math.max(...regions) < MIN_PEAK_BRIGHTNESS) return 'too_dark';
  const { sharpness } = await openSample().stats();
  return sharpness < MIN_SHARPNESS ? 'blurred' : null;
}
