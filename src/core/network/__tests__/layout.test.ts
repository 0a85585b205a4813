import fc from 'fast-check';

import {computeLayout} from '../layout';

const WORDS =
  'vast immense enormous tremendous colossal gigantic massive staggering mammoth large infinite boundless'.split(
    ' ',
  );

const labelArbitrary = fc.oneof(
  fc.lorem({maxCount: 12}),
  fc.string({minLength: 1, maxLength: 100, size: 'max'}),
);
const layoutArbitrary = fc
  .tuple(
    labelArbitrary,
    fc.array(labelArbitrary, {maxLength: 12, size: 'max'}),
    fc.record({
      width: fc.constantFrom(320, 390, 430, 844),
      height: fc.integer({min: 120, max: 700}),
    }),
    fc.constantFrom(0.85, 1, 2),
  )
  .map(parameters => computeLayout(...parameters));

function hasOverlap(left, right) {
  return (
    Math.abs(left.x - right.x) < (left.width + right.width) / 2 &&
    Math.abs(left.y - right.y) < (left.height + right.height) / 2
  );
}

test('no two nodes overlap', () => {
  fc.assert(
    fc.property(layoutArbitrary, ({frames}) => {
      for (const frame of frames) {
        expect(frames.filter(other => hasOverlap(frame, other))).toEqual([
          frame,
        ]);
      }
    }),
    {seed: 1},
  );
});

test('the size of the layout contains every node', () => {
  fc.assert(
    fc.property(layoutArbitrary, ({frames, width, height}) => {
      for (const frame of frames) {
        expect(2 * Math.abs(frame.x) + frame.width).toBeLessThan(width);
        expect(2 * Math.abs(frame.y) + frame.height).toBeLessThan(height);
      }
    }),
    {seed: 1},
  );
});

test('12 neighbors fit a viewport of 320 pt', () => {
  const {width, height, scale} = computeLayout(
    'huge',
    WORDS,
    {width: 320, height: 320},
    1,
  );
  expect(Math.round(Math.max(width, height) * scale)).toBeLessThanOrEqual(320);
});

test('12 neighbors need no scaling at 390 pt', () => {
  expect(
    computeLayout('huge', WORDS, {width: 390, height: 460}, 1).scale,
  ).toBeCloseTo(1);
});

test('a long label wraps within half of the viewport', () => {
  const [, long, short] = computeLayout(
    'seldom',
    ['once in a blue moon or even less', 'rarely'],
    {width: 320, height: 400},
    1,
  ).frames;
  expect(long.width).toBeLessThan(160);
  expect(long.height).toBeGreaterThan(short.height);
});
