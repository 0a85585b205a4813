import type {ExplanationLanguage} from '../records';
import type {ContextMeaning, DictionaryEntry} from './entry';

export function getMeaningText(
  meaning: Pick<ContextMeaning, 'meaningZh' | 'meaningEn'>,
  language: ExplanationLanguage,
): string | null {
  return language === 'zh' ? meaning.meaningZh : meaning.meaningEn;
}

/** Keeps the first of the meanings that read the same in `language`, and drops those without it. */
export function listDistinctMeanings(
  meanings: readonly ContextMeaning[],
  language: ExplanationLanguage,
): ContextMeaning[] {
  const texts = meanings.map(meaning => getMeaningText(meaning, language));
  return meanings.filter((_, index) => {
    const text = texts[index];
    return text && texts.indexOf(text) === index;
  });
}

/**
 * Lists each gloss of `entry` as a meaning, in dictionary order. The languages
 * are paired only where the entry has a single English gloss.
 */
export function listEntryMeanings(entry: DictionaryEntry): ContextMeaning[] {
  const englishMeanings = entry.sensesEn.flatMap(({partOfSpeech, glosses}) =>
    glosses.map(meaningEn => ({partOfSpeech, meaningZh: null, meaningEn})),
  );
  const [onlyMeaning] = englishMeanings.length === 1 ? englishMeanings : [];
  const chineseMeanings = entry.sensesZh.flatMap(({partOfSpeech, glosses}) =>
    glosses.map(meaningZh => ({
      partOfSpeech,
      meaningZh,
      meaningEn: onlyMeaning?.meaningEn ?? null,
    })),
  );
  return onlyMeaning && chineseMeanings.length > 0
    ? chineseMeanings
    : [...chineseMeanings, ...englishMeanings];
}

const LIKELY_MEANING_SEPARATOR = ' / ';

/** Returns one meaning that offers both, for a sentence that does not decide between them. */
export function joinLikelyMeanings(
  first: ContextMeaning,
  second: ContextMeaning,
): ContextMeaning {
  const joinTexts = (...texts: (string | null)[]) =>
    [...new Set(texts)].filter(Boolean).join(LIKELY_MEANING_SEPARATOR) || null;
  return {
    partOfSpeech:
      first.partOfSpeech === second.partOfSpeech ? first.partOfSpeech : null,
    meaningZh: joinTexts(first.meaningZh, second.meaningZh),
    meaningEn: joinTexts(first.meaningEn, second.meaningEn),
  };
}

/** Returns several items only for a text from `joinLikelyMeanings`. */
export function splitLikelyMeanings(text: string): string[] {
  return text.split(LIKELY_MEANING_SEPARATOR);
}
