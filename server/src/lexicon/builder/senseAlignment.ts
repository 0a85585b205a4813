import type {WordSense} from '../types';
import type {DataSense} from './dataEntries';
import type {KeywordExtractor} from './keywords';

const DEFINITION_WORD_SCORE = 2;
const CUE_SCORE = 1;
const RELATED_WORD_SCORE = 0.5;
const CHINESE_CHARACTER_SCORE = 1;
const MIN_ALIGNMENT_SCORE = 2.5;

function countSharedItems(left: string[], right: string[]): number {
  return new Set(left.filter(item => right.includes(item))).size;
}

function listChineseCharacters(gloss: string | null): string[] {
  return gloss?.match(/(?![的地使])\p{Script=Han}/gu) ?? [];
}

/** Returns the one of `dataSenses` that means the same as WordNet's sense, if any does. */
export function findEquivalentSense(
  {synset, meaningZh}: WordSense,
  dataSenses: DataSense[],
  extractKeywords: KeywordExtractor,
): DataSense | undefined {
  const keywords = synset.keywords.split('\t');
  const relatedKeywords = synset.relatedKeywords.split('\t');
  const scores = dataSenses.map(({partOfSpeech, zh, en, cues}) => {
    if (partOfSpeech && partOfSpeech !== synset.partOfSpeech) {
      return 0;
    }
    const definitionWords = extractKeywords(en);
    return (
      DEFINITION_WORD_SCORE * countSharedItems(definitionWords, keywords) +
      CUE_SCORE * countSharedItems(cues, keywords) +
      RELATED_WORD_SCORE *
        countSharedItems([...definitionWords, ...cues], relatedKeywords) +
      CHINESE_CHARACTER_SCORE *
        countSharedItems(
          listChineseCharacters(zh),
          listChineseCharacters(meaningZh),
        )
    );
  });
  return dataSenses[scores.indexOf(Math.max(MIN_ALIGNMENT_SCORE, ...scores))];
}
