import type {PartOfSpeech, PhraseKind, SenseGroup} from '@phrasetrail/corpus';

import type {BaseEntry} from '../types';
import {parseTranslation} from './chineseSenses';
import {createEmptyRow, type EcdictRow, getFrequencyRank} from './ecdict';
import {isHeadword} from './inflections';
import {createReadingFinder, findWordReading} from './pronunciation';
import type {SourceSense, WordNet} from './wordNet';

export interface Sources {
  rows: Map<string, EcdictRow>;
  wordNet: WordNet;
  baseForms: Map<string, string[]>;
}

export interface BuiltEntry {
  entry: BaseEntry;
  senses: SourceSense[];
}

const MAX_ENGLISH_GLOSSES_PER_GROUP = 4;
const VERB_WITH_PARTICLES =
  /^\S+(?: (?:about|across|after|against|ahead|along|apart|around|aside|at|away|back|behind|by|down|for|forth|forward|from|in|into|of|off|on|out|over|round|through|to|together|under|up|upon|with|without)){1,2}$/;

const isCapitalized = (word: string) => /^[A-Z]/.test(word);

/** WordNet has "OR" for Oregon and "Bush" for a president, which do not explain the common words. */
function selectSenses(row: EcdictRow, senses: SourceSense[]): SourceSense[] {
  if (row.revision?.definitionEn) {
    return [];
  }
  const isCommonWord =
    senses.some(({word}) => !isCapitalized(word)) ||
    (!isCapitalized(row.word) && Number(row.collins) > 0);
  return senses.filter(
    ({word, tagCount}) =>
      !isCommonWord ||
      !isCapitalized(word) ||
      (tagCount > 0 && /^.[a-z]{2}/.test(word)),
  );
}

function groupEnglishSenses(senses: SourceSense[]): SenseGroup[] {
  const groups = new Map<PartOfSpeech | null, string[]>();
  for (const {synset} of senses) {
    const glosses = groups.get(synset.partOfSpeech) ?? [];
    groups.set(synset.partOfSpeech, [...glosses, synset.definition]);
  }
  return [...groups].map(([partOfSpeech, glosses]) => ({
    partOfSpeech,
    glosses: glosses.slice(0, MAX_ENGLISH_GLOSSES_PER_GROUP),
  }));
}

/** ECDICT tends to list nouns first, which would open "hide" with 兽皮. */
function orderChineseSenses(
  groups: SenseGroup[],
  senses: SourceSense[],
): SenseGroup[] {
  if (groups[0]?.partOfSpeech !== 'n') {
    return groups;
  }
  const tagCounts = new Map<PartOfSpeech | null, number>();
  for (const {synset, tagCount} of senses) {
    tagCounts.set(
      synset.partOfSpeech,
      (tagCounts.get(synset.partOfSpeech) ?? 0) + tagCount,
    );
  }
  return groups.toSorted(
    (left, right) =>
      (tagCounts.get(right.partOfSpeech) ?? 0) -
      (tagCounts.get(left.partOfSpeech) ?? 0),
  );
}

function classifyLemma(lemma: string, wordNet: WordNet): PhraseKind {
  if (!lemma.includes(' ')) {
    return 'word';
  }
  const listVerbSenses = (key: string) =>
    (wordNet.sensesByLemma.get(key) ?? []).filter(
      ({synset}) => synset.partOfSpeech === 'v',
    );
  const [firstWord = ''] = lemma.split(' ', 1);
  const isPhrasalVerb =
    VERB_WITH_PARTICLES.test(lemma) &&
    (listVerbSenses(lemma).length > 0 ||
      listVerbSenses(firstWord).some(({tagCount}) => tagCount > 0));
  return isPhrasalVerb ? 'phrasalVerb' : 'expression';
}

function buildEntry(
  lemma: string,
  row: EcdictRow,
  reading: string | null,
  wordNet: WordNet,
): BuiltEntry {
  const translation = parseTranslation(row.translation);
  const senses = selectSenses(row, wordNet.sensesByLemma.get(lemma) ?? []);
  const collinsStars = Number(row.collins);
  const isProperName =
    senses.length > 0
      ? senses.every(({word}) => isCapitalized(word))
      : collinsStars === 0 &&
        !row.revision &&
        (translation.isName || /^[A-Z][a-z]/.test(row.word));
  const nameSpelling =
    senses[0]?.word ?? row.word.replace(/^./, first => first.toUpperCase());
  const definitionEn = row.revision?.definitionEn;
  const entry: BaseEntry = {
    lemma,
    headword: (isProperName ? nameSpelling : row.word).trim(),
    kind: classifyLemma(lemma, wordNet),
    reading,
    sensesZh: orderChineseSenses(translation.senses, senses),
    sensesEn: definitionEn
      ? [{partOfSpeech: null, glosses: [definitionEn]}]
      : groupEnglishSenses(senses),
    frequencyRank: getFrequencyRank(row),
    examTags: row.tag.split(' ').filter(Boolean),
    collinsStars,
    isOxfordCore: Number(row.oxford) > 0,
    isInWordNet: wordNet.sensesByLemma.has(lemma),
    isProperName,
    isTechnical: translation.isTechnical && translation.senses.length > 0,
  };
  return {entry, senses};
}

/** Yields an entry for each headword of ECDICT and WordNet that has a sense. */
export function* buildEntries(sources: Sources): Generator<BuiltEntry> {
  const {rows, wordNet, baseForms} = sources;
  const findReading = createReadingFinder(word =>
    findWordReading(word, rows.get(word)?.phonetic ?? ''),
  );
  const lemmas = [
    ...rows.keys(),
    ...[...wordNet.sensesByLemma.keys()].filter(lemma => !rows.has(lemma)),
  ];
  // Sorted keys make SQLite append to its index.
  for (const lemma of lemmas.sort()) {
    const row = rows.get(lemma) ?? createEmptyRow(lemma);
    const isDerivedForm = baseForms.has(lemma) || /^\S+'s$/.test(lemma);
    if (!isDerivedForm || isHeadword(lemma, row, wordNet)) {
      const built = buildEntry(lemma, row, findReading(lemma), wordNet);
      if (built.entry.sensesZh.length + built.entry.sensesEn.length > 0) {
        yield built;
      }
    }
  }
}
