import { transformShape } from './motion.js';

export const COLORS = {
  teal: '#0A6A74',
  aqua: '#63CDD8',
  gold: '#F7BE4B',
  coral: '#E8663C',
  green: '#2E9B52',
  blue: '#4C8DE8',
  purple: '#6A3FA8',
  cream: '#FFF4DC',
  white: '#FFFFFF',
};

export const fillPath = (path, color) => `<path d="${path}" fill="${color}"/>`;

export const strokePath = (path, color, width = 5) =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const drawCircle = (radius, color, [x, y] = [0, 0]) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}"/>`;

/** Repeats `shape` evenly around the origin. */
export const repeatRadially = (count, shape) =>
  Array.from({ length: count }, (_, index) =>
    transformShape({ angle: (360 * index) / count }, shape)
  ).join('');

const HEART_PATH = 'M0 0 C-30 -18 -12 -40 0 -24 C12 -40 30 -18 0 0';

export const drawSparkle = (color) =>
  fillPath('M0 -14 Q2 -2 14 0 Q2 2 0 14 Q-2 2 -14 0 Q-2 -2 0 -14', color);

/** A page of an open book. `extent` runs from 1, flat on the right, to -1, flat on the left. */
export function drawPage(extent, color) {
  const lift = 20 * (1 - Math.abs(extent));
  return fillPath(`M0 -14 L${62 * extent} ${-26 - lift} v40 L0 26z`, color);
}

// Each shape is centered on the origin.
export const SHAPES = {
  heart: fillPath(HEART_PATH, COLORS.coral),
  drop: fillPath('M0 -11 C10 2 7 9 0 9 C-7 9 -10 2 0 -11', COLORS.blue),
  check: drawCircle(34, COLORS.green) + strokePath('M-15 1 L-4 12 L16 -11', COLORS.white, 9),
  questionMark:
    strokePath('M-11 -14 C-10 -30 15 -28 12 -12 C10 -4 0 -4 0 6', COLORS.purple, 7) +
    drawCircle(4.5, COLORS.purple, [0, 19]),
  letterZ: strokePath('M-9 -10 H9 L-9 10 H9', COLORS.white),
  bulb:
    drawCircle(22, COLORS.gold) +
    fillPath('M-15 15 H15 L9 28 H-9z', COLORS.gold) +
    strokePath('M-8 33 H8 M-5 39 H5 M-12 -4 Q-11 -12 -3 -13', COLORS.white, 4),
  clover:
    strokePath('M0 0 Q2 26 -10 44', '#1B6B34') +
    transformShape(
      { angle: 45 },
      repeatRadially(4, fillPath(HEART_PATH, COLORS.green) + strokePath(HEART_PATH, '#DDF3E1', 2.5))
    ),
  cloud: fillPath(
    'M-34 14 a15 15 0 0 1 2 -29 a22 22 0 0 1 40 -6 a17 17 0 0 1 24 10 a13 13 0 0 1 0 25z',
    '#8296A8'
  ),
  moon: fillPath('M8 -26 A27 27 0 1 0 26 10 A22 22 0 0 1 8 -26', COLORS.cream),
  mug:
    strokePath('M17 -8 a10 10 0 0 1 0 20', COLORS.teal, 6) +
    fillPath('M-20 -17 H20 V10 a11 11 0 0 1 -11 11 H-9 a11 11 0 0 1 -11 -11z', COLORS.teal),
  laptop:
    fillPath('M-44 -30 H44 q6 0 6 6 V22 H-50 V-24 q0 -6 6 -6z', COLORS.teal) +
    drawCircle(7, COLORS.aqua, [0, -4]) +
    strokePath('M-58 25 H58', '#04343D', 7),
  lifeRing:
    strokePath('M-66 -8 Q0 26 66 -8', COLORS.white, 24) +
    `<path d="M-66 -8 Q0 26 66 -8" fill="none" stroke="${COLORS.coral}" stroke-width="24" stroke-dasharray="23 23" stroke-dashoffset="-11"/>`,
};
