import { readFileSync } from 'node:fs';
import { transformShape } from './motion.js';

const ARTWORK = readFileSync(new URL('../../assets/brand/pip.svg', import.meta.url), 'utf8');

/** Returns the elements of one of the artwork's groups, which has one element a line. */
const listElements = (groupId) =>
  ARTWORK.match(new RegExp(`<g id="${groupId}"[^>]*>(.*?)</g>`, 's'))[1]
    .trim()
    .split('\n');

const [LEFT_WING, RIGHT_WING, ...FACETS] = listElements('body');
const TORSO = FACETS.slice(0, 8).join('');
const CAP = FACETS.slice(8).join('');

/** Swings a wing's tip around its shoulder. It lengthens as it lifts. `side` is -1 for the left. */
function drawWing(wing, side, angle) {
  const radians = ((angle * 0.65 - 29) * Math.PI) / 180;
  const length = 42 + angle * 0.25;
  const tip = [56 + length * Math.cos(radians), 130 - length * Math.sin(radians)];
  const points = [[62, 106], tip, [53, 164]].map(([x, y]) => [100 + side * x, y]);
  return wing.replace(/points="[^"]*"/, `points="${points.join(' ')}"`);
}

/** `x` and `y` position Pip's lowest point. A wing rests at 0 and is fully raised at 120. */
export function drawPip({
  mood,
  x = 150,
  y = 186,
  scale = 0.86,
  angle = 0,
  leftWing = 0,
  rightWing = 0,
  capLift = 0,
  capAngle = 0,
}) {
  const parts = [
    drawWing(LEFT_WING, -1, leftWing),
    drawWing(RIGHT_WING, 1, rightWing),
    TORSO,
    ...listElements(mood),
    transformShape({ origin: [100, 48], y: 48 - capLift, angle: capAngle }, CAP),
  ];
  return transformShape({ origin: [100, 192], x, y, angle, scale }, parts.join(''));
}
