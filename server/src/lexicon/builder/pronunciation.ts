import {dictionary} from 'cmu-pronouncing-dictionary';

import {memoize} from '../memoize';

/** A phone with a stress digit overrides the phone alone. Others are their lowercase. */
const IPA_BY_PHONE = new Map(
  `AA:ɑː AE:æ AH:ʌ AH0:ə AO:ɔː AW:aʊ AY:aɪ EH:e ER:ɜːr ER0:ər EY:eɪ IH:ɪ IY:iː
  IY0:i OW:oʊ OY:ɔɪ UH:ʊ UW:uː UW0:u CH:tʃ DH:ð G:ɡ HH:h JH:dʒ NG:ŋ SH:ʃ TH:θ
  Y:j ZH:ʒ`
    .split(/\s+/)
    .map(pair => pair.split(':') as [string, string]),
);
/** The longest run of consonants that can begin an English syllable. */
const SYLLABLE_ONSET =
  /(?:s[ptk]r|s[pk][lj]|skw|s[ptkmnlwf]|[pbtdkɡfθʃ]r|[pbkɡf]l|[tdkɡθh]w|[pbkɡfvmh]j|tʃ|dʒ|[pbtdkɡfvθðszʃʒhmnlrwj])?$/;
const IPA_WORD = /^[a-zæɑɒɔəɜɪʊʌðŋʃʒθɡˈˌː]+$/;

/** Converts ARPAbet, such as "HH EH1 Z AH0 T EY2 T", to the IPA of learners' dictionaries. */
export function convertArpabetToIpa(arpabet: string): string {
  const phones = arpabet
    .replace(/ #.*/, '')
    .replace(/^HH W/, 'W')
    .replace(/IY2$/, 'IY0')
    .split(' ');
  const isMonosyllable = phones.filter(phone => /\d/.test(phone)).length === 1;
  const primaryIndex = phones.findLastIndex(phone => phone.endsWith('1'));
  let ipa = '';
  for (const [index, phone] of phones.entries()) {
    // Learners' dictionaries do not mark secondary stress after the primary.
    if (!isMonosyllable && /[12]/.test(phone) && index <= primaryIndex) {
      const mark = index === primaryIndex ? 'ˈ' : 'ˌ';
      ipa = ipa.replace(SYLLABLE_ONSET, `${mark}$&`);
    }
    ipa +=
      IPA_BY_PHONE.get(phone) ??
      IPA_BY_PHONE.get(phone.replace(/\d/, '')) ??
      phone.toLowerCase();
  }
  return ipa;
}

/** ECDICT mixes an older notation, ASCII marks and Cyrillic look-alikes. */
function convertEcdictPhonetic(phonetic: string): string | null {
  const ipa = phonetic
    .replace(/(?:;|[,.] ).*/, '')
    .replaceAll('\u04d9', 'ə')
    .replace(/[\u0454ε]/g, 'e')
    .replaceAll("'", 'ˈ')
    .replace(/[,.]/g, 'ˌ')
    .replaceAll(':', 'ː')
    .replaceAll('g', 'ɡ')
    .replace(/[()]/g, '')
    .replaceAll('əː', 'ɜː')
    .replace(/ɒ(?=[ːi])/g, 'ɔ')
    .replace(/ɔ(?![ːiɪ])/g, 'ɒ')
    .replace(/(?<=[aeɔ])i|i(?!ː|$)/g, 'ɪ')
    .replace(/u(?!ː)/g, 'ʊ')
    .replace(/(?<![aeɔ])ɪ$/, 'i');
  return IPA_WORD.test(ipa) ? ipa : null;
}

function countMissingBigrams(reading: string, reference: string): number {
  return [...reading].filter(
    (_, index) => !reference.includes(reading.slice(index, index + 2)),
  ).length;
}

/**
 * CMU's variants are in alphabetical order, which puts /waɪnd/ before /wɪnd/,
 * so the variant nearest to ECDICT's `phonetic` is taken.
 */
export function findWordReading(word: string, phonetic: string): string | null {
  const reference = phonetic === '' ? null : convertEcdictPhonetic(phonetic);
  const variants = [word, `${word}(2)`, `${word}(3)`]
    .filter(key => Object.hasOwn(dictionary, key))
    .map(key => convertArpabetToIpa(dictionary[key] ?? ''));
  if (reference) {
    variants.sort(
      (left, right) =>
        countMissingBigrams(reference, left) -
        countMissingBigrams(reference, right),
    );
  }
  return variants[0] ?? reference;
}

/** Returns a function that joins the readings of a lemma's words, if all have one. */
export function createReadingFinder(readWord: (word: string) => string | null) {
  const readPhraseWord = memoize(readWord);

  return function findReading(lemma: string): string | null {
    const words = lemma.split(/[ -]/);
    if (words.length === 1) {
      return readWord(lemma);
    }
    const readings = words.map(word =>
      word === 'a' ? 'ə' : readPhraseWord(word),
    );
    return readings.every(Boolean) ? readings.join(' ') : null;
  };
}
