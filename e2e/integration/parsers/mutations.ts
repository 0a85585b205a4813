import fc from 'fast-check';

/** Long enough to expose a quadratic step. */
const LONG_RUN_BYTES = 300_000;
const POSITION_COUNT = 10_000;

const SYNTAX_TOKENS = [
  ...' \t\n\r\0.,;:!?-_*#&%/\\|"\'()[]{}<>=019aA',
  ...['中', '。', '（', '【', '“', '…', '😀', '\u0301', '\u00AD', '\uFEFF'],
  ...['a ', 'A. ', 'a-\n', '\n\n', '../', '&amp;', '&#0;', '&#xD800;'],
  ...['\x1B[31m', '[00:01.00]', '<00:01.00>', ' --> ', '<!--', '<![CDATA['],
];
const ELEMENT_NAMES =
  'a b div item li navPoint ol p par ruby seq span svg table title word';
const BRACKET_PAIRS = [
  ['(', ')'],
  ['[', ']'],
  ['{', '}'],
  ['<<', '>>'],
  ['{"a":', '}'],
  ...ELEMENT_NAMES.split(' ').map(name => [`<${name}>`, `</${name}>`]),
];
const DECIMAL_FIELDS = ['0', '-1', '1.2.3', '4294967296', '1e999'].concat(
  [20, 400].map(digitCount => '9'.repeat(digitCount)),
);
const HEX_FIELDS = ['00000000', '00000001', '7fffffff', 'ffffff7f'].concat(
  [2, 4, 8].map(byteCount => 'ff'.repeat(byteCount)),
);

const position = fc.noBias(fc.nat(POSITION_COUNT));
const runBytes = fc.oneof(
  {weight: 9, arbitrary: fc.constantFrom(1, 30, 3000, 12_000)},
  {weight: 1, arbitrary: fc.constant(LONG_RUN_BYTES)},
);

function defineMutation<Kind extends string, Fields>(
  kind: Kind,
  fields: {[Name in keyof Fields]: fc.Arbitrary<Fields[Name]>},
) {
  return fc
    .tuple(position, fc.record(fields))
    .map(([start, values]) => ({kind, start, ...(values as Fields)}));
}

const mutationArbitrary = fc.oneof(
  defineMutation('flip', {increment: fc.integer({min: 1, max: 255})}),
  defineMutation('truncate', {}),
  defineMutation('splice', {
    source: position,
    copiedCount: fc.nat(200),
    removedCount: fc.nat(200),
  }),
  defineMutation('binaryField', {hex: fc.constantFrom(...HEX_FIELDS)}),
  defineMutation('decimalField', {digits: fc.constantFrom(...DECIMAL_FIELDS)}),
  defineMutation('nest', {pair: fc.constantFrom(...BRACKET_PAIRS), runBytes}),
  defineMutation('repeatToken', {
    token: fc.constantFrom(...SYNTAX_TOKENS),
    runBytes,
  }),
  defineMutation('repeatSlice', {
    length: fc.integer({min: 1, max: 80}),
    runBytes,
  }),
);

type Mutation =
  typeof mutationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

export const mutationsArbitrary = fc.array(mutationArbitrary, {
  minLength: 1,
  maxLength: 3,
});

function encodeByteString(text: string): string {
  return Buffer.from(text).toString('latin1');
}

function repeatUnit(unit: string, byteCount: number): string {
  return unit && unit.repeat(Math.ceil(byteCount / unit.length));
}

/** `content` has one character for each byte. */
function applyMutation(content: string, mutation: Mutation): string {
  const getOffset = (value: number) =>
    Math.floor((value / POSITION_COUNT) * content.length);
  const head = content.slice(0, getOffset(mutation.start));
  const tail = content.slice(head.length);
  const overwriteText = (text: string) => head + text + tail.slice(text.length);
  switch (mutation.kind) {
    case 'flip':
      return overwriteText(
        String.fromCharCode((tail.charCodeAt(0) + mutation.increment) % 256),
      );
    case 'truncate':
      return head;
    case 'splice': {
      const {source, copiedCount, removedCount} = mutation;
      const copy = content.slice(getOffset(source)).slice(0, copiedCount);
      return head + copy + tail.slice(removedCount);
    }
    case 'binaryField':
      return overwriteText(Buffer.from(mutation.hex, 'hex').toString('latin1'));
    case 'decimalField':
      return head + tail.replace(/\d+/, mutation.digits);
    case 'nest': {
      const [opening, closing] = mutation.pair;
      const depth = Math.ceil(mutation.runBytes / (opening + closing).length);
      return `${head}${opening.repeat(depth)}tide${closing.repeat(depth)}${tail}`;
    }
    case 'repeatToken':
      return (
        head +
        repeatUnit(encodeByteString(mutation.token), mutation.runBytes) +
        tail
      );
    case 'repeatSlice':
      return (
        head +
        repeatUnit(tail.slice(0, mutation.length), mutation.runBytes) +
        tail
      );
  }
}

export function applyMutations(bytes: Buffer, mutations: Mutation[]): Buffer {
  const content = mutations.reduce(applyMutation, bytes.toString('latin1'));
  return Buffer.from(content, 'latin1');
}
