import type {WordSense} from '../types';
import type {DataSense} from './dataEntries';
import type {KeywordExtractor} from './keywords';

const DEFINITION_WORD_SCORE = 2;
const CUE_SCORE = 1;
const RELATED_WORD_SCORE = 0.5;
const CHINESE_CHARACTER_SCORE = 1;
const ANNOTATED_CHARACTER_SCORE = 2;
const MIN_ALIGNMENT_SCORE = 2.5;

function countSharedItems(left: string[], right: string[]): number {
  return new Set(left.filter(item => right.includes(item))).size;
}

function listChineseCharacters(gloss: string | null): string[] {
  return gloss?.match(/(?![的地使])\p{Script=Han}/gu) ?? [];
}

/** Returns the one of `dataSenses` that means the same as WordNet's sense, if any does. */
export function findEquivalentSense(
  {synset, meaningZh, share}: WordSense,
  dataSenses: DataSense[],
  extractKeywords: KeywordExtractor,
): DataSense | undefined {
  const keywords = synset.keywords.split('\t');
  const relatedKeywords = synset.relatedKeywords.split('\t');
  const scores = dataSenses.map(({partOfSpeech, zh, en, cues}) => {
    const characterCount = countSharedItems(
      listChineseCharacters(zh),
      listChineseCharacters(meaningZh),
    );
    // The gloss of a sense with a share is written for it, and not aligned automatically.
    const hasOtherGloss = share !== null && characterCount === 0;
    if (
      hasOtherGloss ||
      (partOfSpeech && partOfSpeech !== synset.partOfSpeech)
    ) {
      return 0;
    }
    const definitionWords = extractKeywords(en);
    return (
      DEFINITION_WORD_SCORE * countSharedItems(definitionWords, keywords) +
      CUE_SCORE * countSharedItems(cues, keywords) +
      RELATED_WORD_SCORE *
        countSharedItems([...definitionWords, ...cues], relatedKeywords) +
      (share === null ? CHINESE_CHARACTER_SCORE : ANNOTATED_CHARACTER_SCORE) *
        characterCount
    );
  });
  return dataSenses[scores.indexOf(Math.max(MIN_ALIGNMENT_SCORE, ...scores))];
}
