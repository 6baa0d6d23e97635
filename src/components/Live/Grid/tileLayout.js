// The number of tiles in each row, indexed by tile count. The first tile, the host's, gets the most room.
const PORTRAIT_ROWS = [[], [1], [1, 1], [1, 2], [2, 2], [1, 2, 2], [2, 2, 2]];
const LANDSCAPE_ROWS = [[], [1], [2], [3], [2, 2], [2, 3], [3, 3]];
const FULL_WIDTH_ROW_WEIGHT = 1.3;
const MIN_LANDSCAPE_ASPECT_RATIO = 1.4;
const MIN_SINGLE_ROW_ASPECT_RATIO = 3;

function listRowSizes(tileCount, { width, height }) {
  if (width > height * MIN_SINGLE_ROW_ASPECT_RATIO) return [tileCount];
  return (width > height * MIN_LANDSCAPE_ASPECT_RATIO ? LANDSCAPE_ROWS : PORTRAIT_ROWS)[tileCount];
}

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

/** Returns a `{ left, top, width, height }` for each of `tileCount` tiles that together fill the area. */
export function layOutTiles(tileCount, { width, height }) {
  const rows = listRowSizes(tileCount, { width, height });
  const weights = rows.map((columnCount) => (columnCount === 1 ? FULL_WIDTH_ROW_WEIGHT : 1));
  const rowHeights = weights.map((weight) => (height * weight) / sumValues(weights));
  return rows.flatMap((columnCount, rowIndex) =>
    Array.from({ length: columnCount }, (_, columnIndex) => ({
      left: (columnIndex * width) / columnCount,
      top: sumValues(rowHeights.slice(0, rowIndex)),
      width: width / columnCount,
      height: rowHeights[rowIndex],
    }))
  );
}
