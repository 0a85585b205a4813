import type {PartOfSpeech} from '@phrasetrail/corpus';

import type {LexiconEntry, WordSense} from '../../lexicon/types';
import {createWordSet} from '../matching/wordClasses';
import {readTable} from '../wordLists';
import {type Analysis, createAnalysis, type Tag} from './tags';

/** Each tag with its part of speech, and its share of that part of speech's uses. */
type Paradigm = [Tag, PartOfSpeech, number][];

const BASE_FORM: Paradigm = [
  ['NN', 'n', 0.75],
  ['VB', 'v', 0.4],
  ['JJ', 'adj', 1],
  ['RB', 'adv', 1],
];
const S_FORM: Paradigm = [
  ['NNS', 'n', 0.4],
  ['VBZ', 'v', 0.1],
];
const ING_FORM: Paradigm = [['VBG', 'v', 0.25]];
const PAST_FORM: Paradigm = [
  ['VBD', 'v', 0.25],
  ['VBN', 'v', 0.25],
];
const GRADED_FORM: Paradigm = [
  ['JJ', 'adj', 0.1],
  ['RB', 'adv', 0.05],
];
const IRREGULAR_FORM: Paradigm = [...PAST_FORM, ['NNS', 'n', 0.01]];

/** Verbs whose past or past participle is their base form. */
const UNINFLECTED_VERBS = createWordSet(
  'become bet bid broadcast burst cast come cost cut fit hit hurt let overcome put quit read run set shed shut split spread thrust upset beat',
);
/** Past forms that are not participles too. */
const SIMPLE_PAST_FORMS = createWordSet(
  'ate bade became began bit blew bore broke came chose drank drew drove fell flew forgot froze gave grew hid knew lay ran rang rode rose sang sank saw shook spoke sprang stole swam swore threw took tore went woke wore wrote',
);
const ADJECTIVE_ENDING = /(like|ous|less|-\w+ed|-looking)$/;
const IRREGULAR_PLURAL = /(men|feet|teeth|geese|mice|children)$/;

/** Added to the count of each part of speech that WordNet lists, or else ECDICT. */
const WORDNET_PSEUDOCOUNT = 2;
const ECDICT_PSEUDOCOUNT = 0.05;
/** Added instead if the data files have the part of speech. A word's first row is its commonest sense. */
const FIRST_ROW_PSEUDOCOUNT = 14;
const LATER_ROW_PSEUDOCOUNT = 8;
/** Multiplies the count of a part of speech that the rows of its word omit. */
const OMITTED_COUNT_WEIGHT = 0.2;
/** Multiplies the count of a verb if the form has a more frequent base form. */
const RARER_VERB_WEIGHT = 0.1;

function readClosedClassAnalyses(): Map<string, Analysis[]> {
  const analyses = new Map<string, Analysis[]>();
  for (const [tag, items = ''] of readTable('closedClassWords.tsv')) {
    for (const item of items.split(' ')) {
      const [word = '', weight = 1] = item.split(':');
      const analysis = createAnalysis(tag as Tag, Number(weight));
      analyses.set(word, [...(analyses.get(word) ?? []), analysis]);
    }
  }
  return analyses;
}

export const CLOSED_CLASS_ANALYSES = readClosedClassAnalyses();

function getDictionaryPseudocount(
  entry: LexiconEntry,
  partOfSpeech: PartOfSpeech,
): number {
  const isListed = (group: {partOfSpeech: PartOfSpeech | null}) =>
    group.partOfSpeech === partOfSpeech;
  if (entry.sensesEn.some(isListed)) {
    return WORDNET_PSEUDOCOUNT;
  }
  return entry.sensesZh.some(isListed) ? ECDICT_PSEUDOCOUNT : 0;
}

function estimateCount(
  entry: LexiconEntry,
  dataSenses: WordSense[],
  partOfSpeech: PartOfSpeech,
): number {
  const count = entry.tagCounts[partOfSpeech] ?? 0;
  const rowIndex = dataSenses.findIndex(
    ({synset}) => synset.partOfSpeech === partOfSpeech,
  );
  if (rowIndex >= 0) {
    return (
      count + (rowIndex === 0 ? FIRST_ROW_PSEUDOCOUNT : LATER_ROW_PSEUDOCOUNT)
    );
  }
  const weight = dataSenses.length > 0 ? OMITTED_COUNT_WEIGHT : 1;
  return weight * (count + getDictionaryPseudocount(entry, partOfSpeech));
}

function selectParadigm(form: string, lemma: string): Paradigm {
  if (form === lemma) {
    return UNINFLECTED_VERBS.has(form)
      ? [...BASE_FORM, ...PAST_FORM]
      : BASE_FORM;
  }
  if (form.endsWith('s') || IRREGULAR_PLURAL.test(form)) {
    return S_FORM;
  }
  if (form.endsWith('ing')) {
    return ING_FORM;
  }
  if (SIMPLE_PAST_FORMS.has(form)) {
    return PAST_FORM.slice(0, 1);
  }
  if (form.endsWith('ed')) {
    return PAST_FORM;
  }
  return /(er|est)$|^(worse|worst|more|most|least)$/.test(form)
    ? GRADED_FORM
    : IRREGULAR_FORM;
}

/** Returns the analyses of `form` as the headword of `entry` or as its inflection. `dataSenses` are the entry's rows. */
export function listEntryAnalyses(
  form: string,
  entry: LexiconEntry,
  dataSenses: WordSense[],
  baseFormIndex: number,
): Analysis[] {
  const analyses: Analysis[] = [];
  for (const [tag, partOfSpeech, share] of selectParadigm(form, entry.lemma)) {
    // WordNet's counts are too small to tell that "routed" is seldom a form of "rout".
    const isRarerVerb = partOfSpeech === 'v' && baseFormIndex > 0;
    const weight =
      share *
      estimateCount(entry, dataSenses, partOfSpeech) *
      (isRarerVerb ? RARER_VERB_WEIGHT : 1);
    if (weight > 0) {
      analyses.push(createAnalysis(tag, weight, baseFormIndex));
    }
  }
  return analyses;
}

/** For a word whose part of speech the lexicon does not give. */
export function guessAnalyses(form: string): Analysis[] {
  if (ADJECTIVE_ENDING.test(form)) {
    return [createAnalysis('JJ', 1)];
  }
  const tags: Tag[] = form.endsWith('ly') ? ['RB'] : ['NN', 'JJ'];
  return tags.map(tag => createAnalysis(tag, tag === 'JJ' ? 0.4 : 1));
}
