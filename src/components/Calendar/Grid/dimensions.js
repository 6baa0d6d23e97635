import { getRowHeight, HALF_FRACTION } from '../geometry.js';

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
