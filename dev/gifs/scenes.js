import { drawConfetti, SIDE_POINTS, TONES } from './backdrops.js';
import { emitParticles, getBounce, getWave, staggerItems, transformShape } from './motion.js';
import { drawPip } from './pip.js';
import {
  COLORS,
  drawCircle,
  drawPage,
  drawSparkle,
  fillPath,
  repeatRadially,
  SHAPES,
  strokePath,
} from './shapes.js';

const { teal, aqua, gold, coral, cream, white } = COLORS;

const spreadWings = (angle) => ({ leftWing: angle, rightWing: angle });

/** One scene for each design of the catalog. `drawLayers(phase)` returns SVG, the back layer first. */
export const SCENES = {
  'thanks': {
    ...TONES.rose,
    drawLayers: (phase) => [
      drawPip({
        mood: 'glad',
        angle: 6 * getWave(phase),
        ...spreadWings(18 * getBounce(phase, 2)),
      }),
      emitParticles(transformShape({ y: 30, scale: 1.25 }, SHAPES.heart), SIDE_POINTS, phase, 44),
    ],
  },
  'congrats': {
    ...TONES.plum,
    drawLayers: (phase) => [
      drawConfetti(phase),
      drawPip({
        mood: 'glad',
        y: 190 - 20 * getBounce(phase, 2),
        ...spreadWings(40 + 70 * getBounce(phase, 2)),
      }),
    ],
  },
  'on-my-way': {
    ...TONES.mint,
    drawLayers: (phase) => [
      staggerItems([52, 148, 84, 172, 116], phase * 2, (y, age) =>
        strokePath(`M${300 - 380 * age} ${y} h70`, aqua, 7)
      ),
      drawPip({
        mood: 'calm',
        x: 140,
        y: 182 + 5 * getWave(phase, 2),
        angle: 17,
        ...spreadWings(55 + 45 * getWave(phase, 4)),
      }),
    ],
  },
  'help': {
    background: TONES.sky.background,
    textColor: white,
    drawLayers(phase) {
      const pose = { x: 150, y: 178 + 4 * getWave(phase, 2), angle: 5 * getWave(phase) };
      return [
        drawPip({
          mood: 'worried',
          ...pose,
          leftWing: 90 + 28 * getWave(phase, 2),
          rightWing: 90 - 28 * getWave(phase, 2),
        }),
        transformShape({ ...pose, origin: [0, 22] }, SHAPES.lifeRing),
        fillPath(
          `M${-60 * phase} 178 q15 -12 30 0 ${'t30 0 '.repeat(12)} V250 H-60z`,
          TONES.sky.textColor
        ),
      ];
    },
  },
  'hello': {
    ...TONES.mint,
    drawLayers: (phase) => [
      drawCircle(86, white, [150, 104]),
      drawPip({
        mood: phase < 0.5 ? 'glad' : 'calm',
        angle: -5,
        rightWing: 95 + 30 * getWave(phase, 2),
      }),
    ],
  },
  'got-it': {
    ...TONES.leaf,
    drawLayers: (phase) => [
      drawPip({
        mood: phase < 0.6 ? 'wink' : 'calm',
        x: 112,
        y: 182 + 7 * getBounce(phase, 2),
        rightWing: 55,
      }),
      transformShape(
        { x: 236, y: 72, scale: 0.9 + 0.25 * getBounce(phase, 2), angle: 8 * getWave(phase) },
        SHAPES.check
      ),
    ],
  },
  'you-got-this': {
    background: TONES.sky.textColor,
    textColor: white,
    drawLayers: (phase) => [
      transformShape(
        { x: 150, y: 110, angle: 36 * phase },
        repeatRadially(10, fillPath('M0 0 L-36 -230 H36z', '#2F6FCB'))
      ),
      drawPip({
        mood: 'wink',
        angle: 5 * getWave(phase, 2),
        leftWing: 85 + 35 * getWave(phase, 2),
        rightWing: 85 - 35 * getWave(phase, 2),
      }),
    ],
  },
  'i-did-it': {
    ...TONES.sky,
    drawLayers: (phase) => [
      emitParticles(drawSparkle(coral), SIDE_POINTS, phase * 2),
      drawPip({
        mood: 'glad',
        y: 190,
        scale: 0.66,
        capLift: 58 * getBounce(phase),
        capAngle: 24 * getWave(phase),
        ...spreadWings(30 + 90 * getBounce(phase)),
      }),
    ],
  },
  'question': {
    ...TONES.lilac,
    drawLayers: (phase) => [
      drawPip({ mood: 'thinking', x: 128, angle: -3, leftWing: 105 + 12 * getWave(phase, 2) }),
      transformShape(
        { x: 240, y: 84 - 14 * getBounce(phase, 2), scale: 1.7, angle: 10 + 12 * getWave(phase) },
        SHAPES.questionMark
      ),
    ],
  },
  'idea': {
    ...TONES.plum,
    drawLayers(phase) {
      const isLit = phase >= 0.25;
      const rays = repeatRadially(5, strokePath(`M0 -31 v${-5 - 8 * getBounce(phase, 4)}`, gold));
      const bulb = isLit ? rays + SHAPES.bulb : `<g opacity="0.3">${SHAPES.bulb}</g>`;
      const jump = isLit ? getBounce((phase - 0.25) / 0.75, 2) : 0;
      return [
        transformShape({ x: 240, y: 62, angle: 10 }, bulb),
        drawPip({
          mood: isLit ? 'glad' : 'thinking',
          x: 118,
          y: 188 - 14 * jump,
          ...spreadWings(60 * jump),
        }),
      ];
    },
  },
  'studying': {
    ...TONES.lilac,
    drawLayers: (phase) => [
      drawPip({ mood: phase > 0.85 ? 'asleep' : 'calm', y: 170, angle: 4 * getWave(phase) }),
      transformShape({ x: 150, y: 166, scale: 1.12 }, drawPage(1, teal) + drawPage(-1, teal)),
      transformShape(
        { x: 150, y: 162 },
        drawPage(1, white) +
          drawPage(-1, '#EEF2F3') +
          strokePath(
            'M12 -6 l38 -7 M12 4 l38 -7 M12 14 l26 -5 M-12 -6 l-38 -7 M-12 4 l-38 -7 M-12 14 l-38 -7',
            '#9DB1B5',
            3
          ) +
          drawPage(Math.cos(Math.PI * phase), aqua)
      ),
    ],
  },
  'laugh': {
    ...TONES.mint,
    drawLayers: (phase) => [
      drawPip({
        mood: 'glad',
        y: 188 - 9 * getBounce(phase, 4),
        angle: 9 * getWave(phase),
        capLift: 7 * getBounce(phase, 4),
        ...spreadWings(30 * getBounce(phase, 4)),
      }),
      staggerItems([-1, 1, -1, 1], phase, (side, age) =>
        transformShape(
          {
            x: 150 + side * (42 + 90 * age),
            y: 112 - 36 * getBounce(age),
            angle: side * (120 * age - 150),
            scale: 0.7 + 0.7 * getBounce(age),
          },
          SHAPES.drop
        )
      ),
    ],
  },
  'good-luck': {
    ...TONES.leaf,
    drawLayers: (phase) => [
      emitParticles(drawSparkle(gold), SIDE_POINTS.slice(0, 3), phase),
      transformShape(
        { origin: [-10, 44], x: 222, y: 128, scale: 1.25, angle: 4 + 14 * getWave(phase) },
        SHAPES.clover
      ),
      drawPip({ mood: phase < 0.6 ? 'wink' : 'calm', x: 126, rightWing: 60 + 6 * getWave(phase) }),
    ],
  },
  'sorry': {
    ...TONES.sky,
    drawLayers: (phase) => [
      staggerItems([92, 196, 124, 212, 106, 170], phase, (x, age) =>
        transformShape({ x, y: 44 + 110 * age, scale: 0.7 }, SHAPES.drop)
      ),
      drawPip({ mood: 'worried', y: 192, scale: 0.66, angle: 3 * getWave(phase), capAngle: -7 }),
      transformShape({ x: 152 + 4 * getWave(phase), y: 44, scale: 1.25 }, SHAPES.cloud),
    ],
  },
  'see-you': {
    ...TONES.sky,
    drawLayers: (phase) => [
      drawPip({
        mood: phase < 0.5 ? 'calm' : 'glad',
        y: 168,
        scale: 0.8,
        angle: 2 * getWave(phase),
        rightWing: 100 + 28 * getWave(phase, 2),
      }),
      transformShape({ x: 150, y: 164 }, SHAPES.laptop),
    ],
  },
  'you-are-welcome': {
    ...TONES.rose,
    drawLayers: (phase) => [
      emitParticles(drawSparkle(coral), SIDE_POINTS, phase),
      drawPip({
        mood: 'glad',
        y: 188,
        scale: 0.78,
        angle: -9 * getBounce(phase),
        leftWing: 85 + 45 * getBounce(phase),
        capLift: 20 * getBounce(phase),
        capAngle: -16 * getBounce(phase),
      }),
    ],
  },
  'good-morning': {
    ...TONES.mint,
    drawLayers: (phase) => [
      transformShape(
        { x: 48, y: 48, angle: 36 * phase },
        drawCircle(22, gold) + repeatRadially(10, strokePath('M0 -30 v-9', gold))
      ),
      drawPip({ mood: phase < 0.75 ? 'calm' : 'glad', x: 142, scale: 0.8, rightWing: 30 }),
      transformShape({ x: 246, y: 160 }, SHAPES.mug),
      staggerItems([237, 255], phase, (x, age) =>
        transformShape(
          { x, y: 130 - 28 * age, scale: getBounce(age) },
          strokePath('M0 14 q-9 -7 0 -14 t0 -14', white)
        )
      ),
    ],
  },
  'good-night': {
    ...TONES.navy,
    drawLayers: (phase) => [
      transformShape({ x: 44, y: 46 }, SHAPES.moon),
      emitParticles(drawSparkle(cream), SIDE_POINTS.slice(1, 3), phase),
      drawPip({ mood: 'asleep', angle: -7, x: 156, scale: 0.8 + 0.02 * getWave(phase) }),
      staggerItems([0, 1, 2], phase, (_, age) =>
        transformShape(
          { x: 226 + 50 * age, y: 108 - 96 * age, scale: 1.1 * getBounce(age) },
          SHAPES.letterZ
        )
      ),
    ],
  },
};
