const MULTIPLIER = 131;

/** Returns an integer in [0, `modulus`). A `modulus` below 2^23 keeps the arithmetic in 32 bits. */
export function hashText(text: string, modulus: number): number {
  let hash = 0;
  for (let index = 0; index < text.length; index++) {
    hash = (hash * MULTIPLIER + text.charCodeAt(index)) % modulus;
  }
  return hash;
}
