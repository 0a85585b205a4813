import {
  addVector,
  computeDotProduct,
  computeMean,
  DIMENSION_COUNT,
  getRow,
  normalizeVector,
  subtractVector,
} from '../vectors';

/**
 * A transform to zero mean and identity covariance. Without it, sums of word
 * vectors share a few directions, and any two definitions look similar.
 */
interface Whitening {
  mean: Float32Array;
  matrix: Float32Array;
}

function multiplyMatrix(matrix: Float32Array, vector: Float32Array) {
  return vector.map((_, index) => computeDotProduct(vector, matrix, index));
}

export function fitWhitening(vectors: Float32Array[]): Whitening {
  const mean = computeMean(vectors);
  const covariance = new Float32Array(DIMENSION_COUNT ** 2);
  for (const vector of vectors) {
    const centered = subtractVector(vector, mean);
    centered.forEach((value, index) =>
      addVector(getRow(covariance, index), centered, value / vectors.length),
    );
  }
  // Gram-Schmidt on the standard basis, with `covariance` as the inner product.
  const matrix = new Float32Array(DIMENSION_COUNT ** 2);
  for (let index = 0; index < DIMENSION_COUNT; index++) {
    const row = getRow(matrix, index);
    row[index] = 1;
    for (let earlierIndex = 0; earlierIndex < index; earlierIndex++) {
      const earlierRow = getRow(matrix, earlierIndex);
      const projection = computeDotProduct(earlierRow, covariance, index);
      addVector(row, earlierRow, -projection);
    }
    const variance = computeDotProduct(row, multiplyMatrix(covariance, row));
    row.set(row.map(value => value / Math.sqrt(variance)));
  }
  return {mean, matrix};
}

/** Returns a new vector of length 1. */
export function whitenVector({mean, matrix}: Whitening, vector: Float32Array) {
  return normalizeVector(multiplyMatrix(matrix, subtractVector(vector, mean)));
}
