import fc from 'fast-check';

import {
  adaptFillColor,
  adaptTextColor,
  getContrast,
  isLightColor,
  parseColor,
} from '../colors';

const WHITE = [255, 255, 255];
const DARK_SURFACE = [30, 41, 59];
const NAVY = [0, 0, 128];
const channel = fc.integer({min: 0, max: 255});
const color = fc.tuple(channel, channel, channel);

test('any text reaches WCAG AA on any background', () => {
  fc.assert(
    fc.property(color, color, (text, background) => {
      const adapted = adaptTextColor(text, background);
      expect(getContrast(adapted, background)).toBeGreaterThanOrEqual(4.5);
    }),
    {seed: 1},
  );
});

test('readable text keeps its color', () => {
  expect(adaptTextColor(NAVY, WHITE)).toEqual(NAVY);
});

test('black text becomes white on a dark surface', () => {
  expect(adaptTextColor([0, 0, 0], DARK_SURFACE)).toEqual(WHITE);
});

test('blue text stays blue on a dark surface', () => {
  const [red, , blue] = adaptTextColor(NAVY, DARK_SURFACE);
  expect(blue - red).toBeGreaterThan(100);
});

test('a light fill is darkened only on a dark surface', () => {
  const fill = [255, 250, 220];
  expect(adaptFillColor(fill, WHITE)).toEqual(fill);
  expect(isLightColor(adaptFillColor(fill, DARK_SURFACE))).toBe(false);
});

test('a translucent color is parsed with its alpha', () => {
  expect(parseColor('rgba(0, 0, 128, 0.25)')).toEqual({
    color: NAVY,
    alpha: 0.25,
  });
});
