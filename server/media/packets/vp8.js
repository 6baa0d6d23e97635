const PICTURE_ID_OFFSET = 2;

/**
 * Parses the VP8 payload descriptor (RFC 7741), or returns null if it is truncated.
 * `pictureId` is null unless it has the 15-bit form, which every WebRTC encoder sends.
 */
export function parseVp8Descriptor(payload) {
  if (payload.length < 2) return null;
  let descriptorBytes = 1;
  let pictureId = null;

  const isExtended = payload[0] & 0x80;
  if (isExtended) {
    const hasPictureId = payload[1] & 0x80;
    const hasBaseLayerIndex = payload[1] & 0x40;
    const hasLayerOrKeyIndex = payload[1] & 0x30;
    descriptorBytes = PICTURE_ID_OFFSET;
    if (hasPictureId) {
      if (payload.length < PICTURE_ID_OFFSET + 2) return null;
      const isLong = payload[PICTURE_ID_OFFSET] & 0x80;
      if (isLong) pictureId = payload.readUInt16BE(PICTURE_ID_OFFSET) & 0x7fff;
      descriptorBytes += isLong ? 2 : 1;
    }
    if (hasBaseLayerIndex) descriptorBytes += 1;
    if (hasLayerOrKeyIndex) descriptorBytes += 1;
  }
  if (descriptorBytes >= payload.length) return null;

  const startsFrame = (payload[0] & 0x17) === 0x10;
  const isInterframe = payload[descriptorBytes] & 0x01;
  return { pictureId, startsKeyframe: startsFrame && !isInterframe };
}

/** Overwrites the 15-bit picture id of the VP8 payload that starts at `payloadStart`. */
export function writePictureId(buffer, payloadStart, pictureId) {
  buffer.writeUInt16BE(0x8000 | (pictureId & 0x7fff), payloadStart + PICTURE_ID_OFFSET);
}
