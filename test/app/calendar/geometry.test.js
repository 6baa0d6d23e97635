import {
  applyResistance,
  chooseSnapIndex,
  getRowTop,
  getScrollDistance,
  MIN_ROW_HEIGHT,
} from '../../../src/components/Calendar/geometry.js';

test.each([
  ['a slow release goes to the nearest height', 0.6, 0, 1],
  ['a short flick up goes up', 0.52, 0.7, 2],
  ['a short flick down goes down', 0.88, -0.7, 1],
  ['a flick back reverses a long drag', 0.85, -0.7, 1],
  ['a hard flick passes the half height', 0.3, 4, 2],
  ['a flick down never closes the panel', 0.2, -5, 0],
])('%s', (_name, fraction, velocity, snapIndex) => {
  expect(chooseSnapIndex(fraction, velocity)).toBe(snapIndex);
});

test('the panel follows the finger exactly between its ends', () => {
  expect([0.25, 0.6, 0.9].map(applyResistance)).toEqual([0.25, 0.6, 0.9]);
});

test.each([
  ['raising scrolls only past the top', { fraction: 0.8, scrollOffset: 0, distance: 130 }, 30],
  [
    'scrolling stops at the end of the content',
    { fraction: 0.9, scrollOffset: 480, distance: 50 },
    20,
  ],
  ['lowering first scrolls back', { fraction: 0.9, scrollOffset: 30, distance: -50 }, -30],
  ['a lowered panel does not scroll', { fraction: 0.5, scrollOffset: 300, distance: -50 }, 0],
])('%s', (_name, drag, expected) => {
  expect(getScrollDistance({ areaHeight: 1000, maxScrollOffset: 500, ...drag })).toBeCloseTo(
    expected
  );
});

test.each([360, 500, 700, 1100])(
  'the selected week stays above the panel in an area %i high',
  (areaHeight) => {
    for (const rowCount of [4, 5, 6]) {
      for (let rowIndex = 0; rowIndex < rowCount; rowIndex += 1) {
        for (let percent = 25; percent <= 90; percent += 5) {
          const fraction = percent / 100;
          const top = getRowTop({
            fraction,
            areaHeight,
            rowCount,
            rowIndex,
            selectedRowIndex: rowIndex,
          });
          expect(top).toBeGreaterThanOrEqual(0);
          expect(top + MIN_ROW_HEIGHT).toBeLessThan((1 - fraction) * areaHeight + 0.01);
        }
      }
    }
  }
);
