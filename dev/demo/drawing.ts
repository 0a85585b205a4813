export type Shape = (x: number, y: number) => boolean;

export interface Drawing {
  width: number;
  height: number;
  /** From back to front. A color is six hexadecimal digits. */
  layers: [color: string, shape: Shape][];
}

/** Scaling the bitmap down by this factor smooths its edges. */
export const SUPERSAMPLING_FACTOR = 2;

export function createCircle(
  centerX: number,
  centerY: number,
  radius: number,
): Shape {
  return (x, y) => (x - centerX) ** 2 + (y - centerY) ** 2 < radius ** 2;
}

export function createBand(top: number, bottom = Infinity): Shape {
  return (_x, y) => y >= top && y < bottom;
}

/** The area below an apex. Each side moves out by `spread` per unit of height. */
export function createCone(
  apexX: number,
  apexY: number,
  spread: number,
): Shape {
  return (x, y) => Math.abs(x - apexX) < (y - apexY) * spread;
}

/** The area below a sine wave. */
export function createWave(
  baseY: number,
  amplitude: number,
  wavelength: number,
): Shape {
  return (x, y) =>
    y > baseY + amplitude * Math.sin((2 * Math.PI * x) / wavelength + baseY);
}

export function intersectShapes(first: Shape, second: Shape): Shape {
  return (x, y) => first(x, y) && second(x, y);
}

/** Returns a PPM image that is `SUPERSAMPLING_FACTOR` times the drawing's size. */
export function renderBitmap({width, height, layers}: Drawing): Buffer {
  const columnCount = width * SUPERSAMPLING_FACTOR;
  const rowCount = height * SUPERSAMPLING_FACTOR;
  const pixels = Buffer.alloc(columnCount * rowCount * 3);
  const colors = layers.map(([color]) => parseInt(color, 16));
  for (let index = 0; index < columnCount * rowCount; index++) {
    const x = (index % columnCount) / SUPERSAMPLING_FACTOR;
    const y = Math.floor(index / columnCount) / SUPERSAMPLING_FACTOR;
    const layerIndex = layers.findLastIndex(layer => layer[1](x, y));
    pixels.writeUIntBE(colors[layerIndex] ?? 0, index * 3, 3);
  }
  const header = `P6 ${columnCount} ${rowCount} 255\n`;
  return Buffer.concat([Buffer.from(header), pixels]);
}
