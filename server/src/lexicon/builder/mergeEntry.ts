import type {PartOfSpeech, SenseGroup} from '@phrasetrail/corpus';

import type {BaseEntry} from '../types';
import type {DataEntry} from './dataEntries';

/** A dictionary's glosses fill a group up to these lengths. */
const MAX_CHINESE_GLOSS_COUNT = 8;
const MAX_ENGLISH_GLOSS_COUNT = 1;

function mergeGroups(
  dataGroups: SenseGroup[],
  dictionaryGroups: SenseGroup[],
  maxGlossCount: number,
): SenseGroup[] {
  const groups = new Map<PartOfSpeech | null, string[]>();
  for (const {partOfSpeech, glosses} of dataGroups) {
    const previous = groups.get(partOfSpeech) ?? [];
    groups.set(partOfSpeech, [...new Set([...previous, ...glosses])]);
  }
  for (const {partOfSpeech, glosses} of dictionaryGroups) {
    const previous = groups.get(partOfSpeech) ?? [];
    const merged = [...new Set([...previous, ...glosses])];
    groups.set(
      partOfSpeech,
      merged.slice(0, Math.max(previous.length, maxGlossCount)),
    );
  }
  return [...groups].map(([partOfSpeech, glosses]) => ({
    partOfSpeech,
    glosses,
  }));
}

/** The glosses of `entry` precede the dictionaries' for a word, and replace them for an expression. */
export function mergeEntry(
  {lemma, headword, kind, senses}: DataEntry,
  baseEntry: BaseEntry | null,
  reading: string | null,
): BaseEntry {
  const {sensesZh = [], sensesEn = []} = (kind === 'word' && baseEntry) || {};
  const chineseGroups = senses.map(({partOfSpeech, zh}) => ({
    partOfSpeech,
    glosses: zh.split('；'),
  }));
  const englishGroups = senses.map(({partOfSpeech, en}) => ({
    partOfSpeech,
    glosses: [en],
  }));
  return {
    lemma,
    headword,
    kind,
    reading,
    sensesZh: mergeGroups(chineseGroups, sensesZh, MAX_CHINESE_GLOSS_COUNT),
    sensesEn: mergeGroups(englishGroups, sensesEn, MAX_ENGLISH_GLOSS_COUNT),
    frequencyRank: baseEntry?.frequencyRank ?? null,
    examTags: baseEntry?.examTags ?? [],
    collinsStars: baseEntry?.collinsStars ?? 0,
    isOxfordCore: baseEntry?.isOxfordCore ?? false,
    isInWordNet: baseEntry?.isInWordNet ?? false,
    isProperName: false,
    isTechnical: false,
  };
}
