// The number of tiles in each row, indexed by tile count. The first tile, the host's, gets the most room.
const PORTRAIT_ROWS = [[], [1], [1, 1], [1, 2], [2, 2], [1, 2, 2], [2, 2, 2]];
const LANDSCAPE_ROWS = [[], [1], [2], [3], [2, 2], [2, 3], [3, 3]];
const MIN_LANDSCAPE_ASPECT_RATIO = 1.4;

/** Returns a `{ left, top, width, height }` for each of `tileCount` tiles that together fill the area. */
export function layOutTiles(tileCount, { width, height }) {
  const isLandscape = width > height * MIN_LANDSCAPE_ASPECT_RATIO;
  const rows = (isLandscape ? LANDSCAPE_ROWS : PORTRAIT_ROWS)[tileCount];
  const rowHeight = height / rows.length;
  return rows.flatMap((columnCount, rowIndex) =>
    Array.from({ length: columnCount }, (_, columnIndex) => ({
      left: (columnIndex * width) / columnCount,
      top: rowIndex * rowHeight,
      width: width / columnCount,
      height: rowHeight,
    }))
  );
}
