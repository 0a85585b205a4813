/** Words that look like an inflection of an unrelated word. */
const UNINFLECTED_WORDS = new Set(
  `always archer banner besides bitter brother butter ceiling corner customer
  digest dinner during earnest earring evening flower forest hammer
  herring hers inner interest ladder letter lens liver manner master matter
  modest morning mother news number offer pepper perhaps proper pudding rubber
  series shoulder shower species summer supper tower wicked`.split(/\s+/),
);

const MIN_BASE_LENGTH = 3;

/** Covers `SUFFIX_RULES` and `VOWEL_SUFFIX`, so that other words skip them. */
const INFLECTION_ENDING = /(?:s|ed|ing|er|est|men)$/;

const SUFFIX_RULES: readonly [suffix: RegExp, replacement: string][] = [
  [/([^su])s$/, '$1'],
  [/i(?:es|ed|er|est)$/, 'y'],
  [/(s|x|z|ch|sh|o)es$/, '$1'],
  [/zzes$/, 'z'],
  [/us$/, 'u'],
  [/ves$/, 'f'],
  [/ves$/, 'fe'],
  [/men$/, 'man'],
  [/^(.)ying$/, '$1ie'],
];

const VOWEL_SUFFIX = /^(.*[aeiouy].*?)(?:ed|ing|er|est)$/;
/** Such a stem doubles its consonant, so "hoped" cannot come from "hop". */
const SHORT_STEM = /^[^aeiou]*[aeiou][^aeiouwxy]$/;

function listStemSpellings(stem: string, form: string): string[] {
  if (/([^aeiou])\1$|ick$/.test(stem)) {
    return [stem, stem.slice(0, -1), `${stem}e`];
  }
  if (SHORT_STEM.test(stem) || /ee(?:d|r|st)$/.test(form)) {
    return [`${stem}e`];
  }
  return /(?:th|[cgsuvz])$/.test(stem) && !stem.endsWith('ng')
    ? [`${stem}e`, stem]
    : [stem, `${stem}e`];
}

/** Lists what `form` may be a regular inflection of, the most likely first. Some are not words. */
export function guessRegularBaseForms(form: string): string[] {
  if (!INFLECTION_ENDING.test(form) || UNINFLECTED_WORDS.has(form)) {
    return [];
  }
  const stem = VOWEL_SUFFIX.exec(form)?.[1];
  return SUFFIX_RULES.flatMap(([suffix, replacement]) =>
    suffix.test(form) ? form.replace(suffix, replacement) : [],
  )
    .concat(stem ? listStemSpellings(stem, form) : [])
    .filter(baseForm => baseForm.length >= MIN_BASE_LENGTH);
}
