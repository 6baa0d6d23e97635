// `phase` runs from 0 to 1 over one loop. Each function has the same value at both ends.

/** Oscillates between -1 and 1, `cycleCount` times a loop. */
export const getWave = (phase, cycleCount = 1) => Math.sin(2 * Math.PI * phase * cycleCount);

/** Rises from 0 to 1 and falls back, `cycleCount` times a loop. */
export const getBounce = (phase, cycleCount = 1) =>
  Math.abs(Math.sin(Math.PI * phase * cycleCount));

/** Scales and rotates `content` about its point `origin`, and moves that point to `x`, `y`. */
export function transformShape(
  { origin = [0, 0], x = origin[0], y = origin[1], angle = 0, scale = 1 },
  content
) {
  const steps = `translate(${x} ${y}) rotate(${angle}) scale(${scale}) translate(${-origin[0]} ${-origin[1]})`;
  return `<g transform="${steps}">${content}</g>`;
}

/** Calls `draw(item, phase, index)` for each item, with the items' phases spread over the loop. */
export const staggerItems = (items, phase, draw) =>
  items.map((item, index) => draw(item, (phase + index / items.length) % 1, index));

/** Makes `shape` grow and shrink at each of `points`, rising by `distance` meanwhile. */
export const emitParticles = (shape, points, phase, distance = 0) =>
  staggerItems(points, phase, ([x, y], age) =>
    transformShape(
      { x, y: y - distance * age, scale: getBounce(age), angle: 12 * getWave(age) },
      shape
    )
  );
