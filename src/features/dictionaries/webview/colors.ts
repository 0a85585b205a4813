/** Red, green and blue, each from 0 to 255. */
export type Color = readonly number[];

const WHITE: Color = [255, 255, 255];
const BLACK: Color = [0, 0, 0];
/** WCAG AA. */
const MIN_CONTRAST = 4.5;
const CONTRAST_STEP_COUNT = 20;
const MIN_LIGHT_LUMINANCE = 0.4;
/** The share of a light fill that remains on a dark page. */
const TINT_RATIO = 0.12;

/** Parses a computed sRGB color. A color in another space counts as transparent. */
export function parseColor(text: string): {color: Color; alpha: number} {
  const numbers = text.startsWith('rgb') && text.match(/[\d.]+/g)?.map(Number);
  return numbers
    ? {color: numbers.slice(0, 3), alpha: numbers[3] ?? 1}
    : {color: BLACK, alpha: 0};
}

export function formatColor(color: Color): string {
  return `rgb(${color.join()})`;
}

export function mixColors(base: Color, added: Color, ratio: number): Color {
  return base.map((value, index) =>
    Math.round(value + ((added[index] ?? 0) - value) * ratio),
  );
}

function getLuminance(color: Color): number {
  const [red = 0, green = 0, blue = 0] = color.map(value =>
    value <= 10 ? value / 255 / 12.92 : ((value / 255 + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function getContrast(first: Color, second: Color): number {
  const ratio = (getLuminance(first) + 0.05) / (getLuminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

export function isLightColor(color: Color): boolean {
  return getLuminance(color) >= MIN_LIGHT_LUMINANCE;
}

/** Keeps the hue and the saturation. */
function invertLightness(color: Color): Color {
  const shift = 255 - Math.max(...color) - Math.min(...color);
  return color.map(value => value + shift);
}

/** On a dark `surface`, a light fill becomes a tint of it. */
export function adaptFillColor(fill: Color, surface: Color): Color {
  return isLightColor(fill) && !isLightColor(surface)
    ? mixColors(surface, fill, TINT_RATIO)
    : fill;
}

/** Returns `color` if it is readable on `background`, and otherwise a readable color of its hue. */
export function adaptTextColor(color: Color, background: Color): Color {
  const selectMoreReadable = (first: Color, second: Color) =>
    getContrast(first, background) >= getContrast(second, background)
      ? first
      : second;
  if (getContrast(color, background) >= MIN_CONTRAST) {
    return color;
  }
  const start = selectMoreReadable(color, invertLightness(color));
  const end = selectMoreReadable(WHITE, BLACK);
  for (let step = 0; step < CONTRAST_STEP_COUNT; step++) {
    const candidate = mixColors(start, end, step / CONTRAST_STEP_COUNT);
    if (getContrast(candidate, background) >= MIN_CONTRAST) {
      return candidate;
    }
  }
  return end;
}
