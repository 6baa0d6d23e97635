const CELLS_PER_PAGE = 6;

const splitIntoPages = (items) =>
  Array.from({ length: Math.ceil(items.length / CELLS_PER_PAGE) }, (_, pageIndex) =>
    items.slice(pageIndex * CELLS_PER_PAGE, (pageIndex + 1) * CELLS_PER_PAGE)
  );

/** Orders `participants`: the host, the latest speakers, people with a camera on, then the rest. */
export function rankParticipants(participants, { hostId, recentSpeakerIds }) {
  const hostAndSpeakers = [hostId, ...recentSpeakerIds].flatMap((id) =>
    participants.filter(({ userId }) => userId === id)
  );
  const onCamera = participants.filter(({ isCameraOn }) => isCameraOn);
  return [...new Set([...hostAndSpeakers, ...onCamera, ...participants])];
}

/**
 * Splits `participants` into pages of tiles. The first page has the host, whose tile takes two cells,
 * the highest-ranked others and the viewer. The others keep the order of `participants`, so their
 * tiles do not move each time the speaker changes.
 */
export function paginateTiles(participants, { viewerId, hostId, recentSpeakerIds }) {
  const viewerTiles = participants.filter(({ userId }) => userId === viewerId);
  const hostTiles = participants.filter(({ userId }) => userId === hostId && userId !== viewerId);
  const others = participants.filter(({ userId }) => userId !== hostId && userId !== viewerId);

  const freeCellCount = CELLS_PER_PAGE - 2 * hostTiles.length - viewerTiles.length;
  const topRanked = rankParticipants(others, { hostId, recentSpeakerIds }).slice(0, freeCellCount);
  return [
    [...hostTiles, ...others.filter((other) => topRanked.includes(other)), ...viewerTiles],
    ...splitIntoPages(others.filter((other) => !topRanked.includes(other))),
  ];
}
