const SMALL_NUMBERS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const SCALES = [
  [1e9, 'billion'],
  [1e6, 'million'],
  [1000, 'thousand'],
  [100, 'hundred'],
] as const;
const IRREGULAR_ORDINALS: Record<string, string | undefined> = {
  one: 'first',
  two: 'second',
  three: 'third',
  five: 'fifth',
  eight: 'eighth',
  nine: 'ninth',
  twelve: 'twelfth',
};
const NUMERAL = /^(\d{1,12})(?:\.(\d+)|(st|nd|rd|th))?$/;

/** With `hasConjunction`, 105 is "one hundred and five". */
export function spellCardinal(value: number, hasConjunction = false): string {
  const scale = SCALES.find(([size]) => value >= size);
  if (!scale) {
    const units = value % 10 === 0 ? '' : ` ${SMALL_NUMBERS[value % 10]}`;
    return SMALL_NUMBERS[value] ?? TENS[Math.floor(value / 10) - 2] + units;
  }
  const [size, name] = scale;
  const remainder = value % size;
  const prefix = `${spellCardinal(Math.floor(value / size), hasConjunction)} ${name}`;
  const separator = hasConjunction && remainder < 100 ? ' and ' : ' ';
  return remainder === 0
    ? prefix
    : prefix + separator + spellCardinal(remainder, hasConjunction);
}

function spellYear(value: number): string {
  const century = spellCardinal(Math.floor(value / 100));
  const remainder = value % 100;
  return remainder === 0
    ? `${century} hundred`
    : `${century}${remainder < 10 ? ' oh' : ''} ${spellCardinal(remainder)}`;
}

function convertToOrdinal(cardinal: string): string {
  return cardinal.replace(
    /\w+$/,
    word => IRREGULAR_ORDINALS[word] ?? `${word.replace(/y$/, 'ie')}th`,
  );
}

/** Lists the spoken forms of a `word` such as "1999", "2.5" or "21st". Any other word has none. */
export function listNumberSpellings(word: string): string[] {
  const [, digits, decimals, ordinalSuffix] = NUMERAL.exec(word) ?? [];
  if (!digits) {
    return [];
  }
  const value = Number(digits);
  const cardinals = [spellCardinal(value), spellCardinal(value, true)];
  if (ordinalSuffix) {
    return cardinals.map(convertToOrdinal);
  }
  if (decimals) {
    const fraction = [...decimals].map(digit => spellCardinal(Number(digit)));
    return cardinals.map(cardinal => `${cardinal} point ${fraction.join(' ')}`);
  }
  return [
    ...cardinals,
    ...cardinals.map(cardinal => cardinal.replace(/^one /, 'a ')),
    ...(digits.length === 4 ? [spellYear(value)] : []),
  ];
}
