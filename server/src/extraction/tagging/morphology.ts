import type {PartOfSpeech} from '@phrasetrail/corpus';

import type {LexiconEntry} from '../../lexicon/types';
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
  ['NNS', 'n', 0.25],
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
const ECDICT_PSEUDOCOUNT = 0.1;
/** "Means" and "engaged" have senses in the data files that their base forms lack. */
const DATA_FILE_PSEUDOCOUNT = 8;

/** Flattens the counts, which come from one small corpus. */
const COUNT_EXPONENT = 0.85;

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

function estimateCount(
  entry: LexiconEntry,
  partOfSpeech: PartOfSpeech,
): number {
  const isListed = (group: {partOfSpeech: PartOfSpeech | null}) =>
    group.partOfSpeech === partOfSpeech;
  if (!entry.sensesEn.some(isListed)) {
    return entry.sensesZh.some(isListed) ? ECDICT_PSEUDOCOUNT : 0;
  }
  return (
    (entry.tagCounts[partOfSpeech] ?? 0) +
    (entry.level ? DATA_FILE_PSEUDOCOUNT : WORDNET_PSEUDOCOUNT)
  );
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

/** Returns the analyses of `form` as the headword of `entry` or as its inflection. */
export function listEntryAnalyses(
  form: string,
  entry: LexiconEntry,
  baseFormIndex: number,
): Analysis[] {
  const analyses: Analysis[] = [];
  for (const [tag, partOfSpeech, share] of selectParadigm(form, entry.lemma)) {
    const weight = share * estimateCount(entry, partOfSpeech) ** COUNT_EXPONENT;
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
