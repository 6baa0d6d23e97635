import { getRowHeight, HALF_FRACTION } from '../Panel/geometry.js';

/** Seven columns cannot grow with the text. The panel repeats the grid's content at full scale. */
export const MAX_GRID_FONT_SCALE = 1.3;
/** The height of a day cell beside its number: the top padding and the dots. */
export const CELL_EXTRA_HEIGHT = 11;
const MAX_NUMBER_SIZE = 32;
const MAX_ROW_COUNT = 6;

/** Returns the diameter of a day's circle, which must fit the most compact row. */
export const getNumberSize = (areaHeight) =>
  Math.min(
    MAX_NUMBER_SIZE,
    Math.floor(getRowHeight(HALF_FRACTION, areaHeight, MAX_ROW_COUNT)) - CELL_EXTRA_HEIGHT
  );
