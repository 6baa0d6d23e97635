const TILES_PER_PAGE = 6;

const splitIntoPages = (items, pageSize) =>
  Array.from({ length: Math.ceil(items.length / pageSize) }, (_, pageIndex) =>
    items.slice(pageIndex * pageSize, (pageIndex + 1) * pageSize)
  );

const listUserIds = (participants) => participants.map(({ userId }) => userId);

/**
 * Splits `participants` into pages of tiles. The first page holds `pinnedIds`, the latest of
 * `recentSpeakerIds` and then people with a camera on. Unpinned tiles keep the order of
 * `participants` within a page, so they do not move each time the speaker changes.
 */
export function paginateTiles(
  participants,
  { pinnedIds, recentSpeakerIds, pageSize = TILES_PER_PAGE }
) {
  const allIds = listUserIds(participants);
  const cameraIds = listUserIds(participants.filter(({ isCameraOn }) => isCameraOn));
  const mergeIds = (...idLists) => [...new Set(idLists.flat())].filter((id) => allIds.includes(id));

  const rankedIds = mergeIds(pinnedIds, recentSpeakerIds, cameraIds, allIds);
  const firstPageIds = allIds.filter((id) => rankedIds.indexOf(id) < pageSize);
  const displayedIds = mergeIds(pinnedIds, firstPageIds, allIds);
  const tiles = displayedIds.map((id) => participants[allIds.indexOf(id)]);
  return splitIntoPages(tiles, pageSize);
}
