/** The 32-bit FNV prime. */
const MULTIPLIER = 16_777_619;

/** Returns an integer in [0, `modulus`). */
export function hashText(text: string, modulus: number): number {
  let hash = 0;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash + text.charCodeAt(index), MULTIPLIER);
  }
  return Math.abs(hash) % modulus;
}
