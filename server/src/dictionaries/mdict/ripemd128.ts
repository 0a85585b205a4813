type State = [number, number, number, number];
type RoundFunction = (x: number, y: number, z: number) => number;
/** The two strings have one hexadecimal digit for each of the round's 16 steps. */
type Round = [
  mix: RoundFunction,
  constant: number,
  wordIndexes: string,
  rotations: string,
];

const INITIAL_STATE: State = [0x67452301, 0xefcdab89, 0x98badcfe, 0x10325476];

const mixF: RoundFunction = (x, y, z) => x ^ y ^ z;
const mixG: RoundFunction = (x, y, z) => (x & y) | (~x & z);
const mixH: RoundFunction = (x, y, z) => (x | ~y) ^ z;
const mixI: RoundFunction = (x, y, z) => (x & z) | (y & ~z);

const LEFT_ROUNDS: Round[] = [
  [mixF, 0x00000000, '0123456789abcdef', 'befc5879bdef6798'],
  [mixG, 0x5a827999, '74d1a6f3c0952eb8', '768db97f7cf9b7dc'],
  [mixH, 0x6ed9eba1, '3ae49f812706db5c', 'bd67e9dfe8d65c75'],
  [mixI, 0x8f1bbcdc, '19ba08c4d37fe562', 'bcefef989e56865c'],
];
const RIGHT_ROUNDS: Round[] = [
  [mixI, 0x50a28be6, '5e7092b4d6f81a3c', '899bdff5778beec6'],
  [mixH, 0x5c4dd124, '6b370d5aef8c4912', '9df7c89b77c76fdb'],
  [mixG, 0x6d703ef3, 'f5137e69b8c2a04d', '97fb866ecd5edd75'],
  [mixF, 0x00000000, '86413bf05c2d97ae', 'f58bee6e69c9c5f8'],
];

function runRounds(block: Buffer, rounds: Round[]): State {
  let [a, b, c, d] = INITIAL_STATE;
  for (const [mix, constant, wordIndexes, rotations] of rounds) {
    for (let step = 0; step < 16; step++) {
      const wordIndex = parseInt(wordIndexes.charAt(step), 16);
      const rotation = parseInt(rotations.charAt(step), 16);
      const sum =
        a + mix(b, c, d) + block.readInt32LE(wordIndex * 4) + constant;
      [a, b, c, d] = [d, (sum << rotation) | (sum >>> (32 - rotation)), b, c];
    }
  }
  return [a, b, c, d];
}

/** Hashes a `message` of at most 55 bytes, which is one block. OpenSSL has only RIPEMD-160. */
export function computeRipemd128(message: Buffer): Buffer {
  const block = Buffer.alloc(64);
  message.copy(block);
  block[message.length] = 0x80;
  block.writeUInt32LE(message.length * 8, 56);
  const left = runRounds(block, LEFT_ROUNDS);
  const right = runRounds(block, RIGHT_ROUNDS);
  const digest = Buffer.alloc(16);
  [
    INITIAL_STATE[1] + left[2] + right[3],
    INITIAL_STATE[2] + left[3] + right[0],
    INITIAL_STATE[3] + left[0] + right[1],
    INITIAL_STATE[0] + left[1] + right[2],
  ].forEach((sum, index) => digest.writeInt32LE(sum | 0, index * 4));
  return digest;
}
