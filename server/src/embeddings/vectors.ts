export const DIMENSION_COUNT = 100;

export function createVector(): Float32Array {
  return new Float32Array(DIMENSION_COUNT);
}

/** Returns a view of one row of a matrix that is stored row by row. */
export function getRow(matrix: Float32Array, rowIndex: number): Float32Array {
  const start = rowIndex * DIMENSION_COUNT;
  return matrix.subarray(start, start + DIMENSION_COUNT);
}

/** Multiplies `vector` with one row of `matrix`, which can be a single vector. */
export function computeDotProduct(
  vector: Float32Array,
  matrix: Float32Array,
  rowIndex = 0,
): number {
  const start = rowIndex * DIMENSION_COUNT;
  let sum = 0;
  // Four products a step take half the time of one. 4 divides DIMENSION_COUNT.
  for (let index = 0; index < DIMENSION_COUNT; index += 4) {
    const offset = start + index;
    sum +=
      (vector[index] ?? 0) * (matrix[offset] ?? 0) +
      (vector[index + 1] ?? 0) * (matrix[offset + 1] ?? 0) +
      (vector[index + 2] ?? 0) * (matrix[offset + 2] ?? 0) +
      (vector[index + 3] ?? 0) * (matrix[offset + 3] ?? 0);
  }
  return sum;
}

/** Lists the rows of `matrix` whose cosine with `vector` is at least `minCosine`. All have length 1. */
export function listCloseRows(
  vector: Float32Array,
  matrix: Float32Array,
  minCosine: number,
) {
  const rows: {rowIndex: number; cosine: number}[] = [];
  const rowCount = matrix.length / DIMENSION_COUNT;
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
    const cosine = computeDotProduct(vector, matrix, rowIndex);
    if (cosine >= minCosine) {
      rows.push({rowIndex, cosine});
    }
  }
  return rows;
}

/** Adds `weight` times `vector` to `target`. */
export function addVector(
  target: Float32Array,
  vector: Float32Array,
  weight: number,
): void {
  for (let index = 0; index < DIMENSION_COUNT; index++) {
    target[index] = (target[index] ?? 0) + (vector[index] ?? 0) * weight;
  }
}

export function subtractVector(vector: Float32Array, subtrahend: Float32Array) {
  const difference = vector.slice();
  addVector(difference, subtrahend, -1);
  return difference;
}

export function computeMean(vectors: Float32Array[]): Float32Array {
  const mean = createVector();
  for (const vector of vectors) {
    addVector(mean, vector, 1 / vectors.length);
  }
  return mean;
}

/** Scales `vector` to length 1 in place. A zero vector stays zero. */
export function normalizeVector(vector: Float32Array): Float32Array {
  const length = Math.sqrt(computeDotProduct(vector, vector)) || 1;
  for (let index = 0; index < DIMENSION_COUNT; index++) {
    vector[index] = (vector[index] ?? 0) / length;
  }
  return vector;
}

export function encodeFloats(values: Float32Array): Uint8Array {
  return new Uint8Array(values.buffer, values.byteOffset, values.byteLength);
}

export function decodeFloats(bytes: Uint8Array): Float32Array {
  // The copy is aligned to 4 bytes, which `bytes` need not be.
  return new Float32Array(new Uint8Array(bytes).buffer);
}
