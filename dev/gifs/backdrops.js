import { getWave, staggerItems, transformShape } from './motion.js';
import { COLORS, fillPath } from './shapes.js';

const { teal, aqua, gold, coral, purple, white } = COLORS;

export const TONES = {
  mint: { background: '#D3EEF0', textColor: teal },
  rose: { background: '#FCE4E1', textColor: '#B3261E' },
  sky: { background: '#DFEBFC', textColor: '#1C56A8' },
  leaf: { background: '#DDF3E1', textColor: '#1B6B34' },
  lilac: { background: '#ECE3FA', textColor: purple },
  plum: { background: purple, textColor: white },
  navy: { background: '#24427A', textColor: white },
};

export const SIDE_POINTS = [
  [42, 70],
  [262, 150],
  [34, 156],
  [254, 62],
];
const CONFETTI_COLUMNS = [18, 214, 96, 282, 50, 178, 250, 30, 130, 268, 72, 232];
const CONFETTI_COLORS = [gold, aqua, coral, white];

export const drawConfetti = (phase) =>
  staggerItems(CONFETTI_COLUMNS, phase, (x, age, index) =>
    transformShape(
      {
        x: x + 8 * getWave(age, 2),
        y: 205 * age - 10,
        angle: 360 * age + x,
        scale: Math.min(1, 5 * (1 - age)),
      },
      fillPath('M-8 -4 h16 v8 h-16z', CONFETTI_COLORS[index % CONFETTI_COLORS.length])
    )
  );
