import {createLemmaKey} from '@phrasetrail/corpus';

import {parseTranslation} from './chineseSenses';
import {type EcdictRow, getFrequencyRank} from './ecdict';
import type {WordNet} from './wordNet';

/** Past, past participle, -ing, third person, plural, comparative, superlative. */
const INFLECTION_CODE = /^[pdi3srt]$/;
const UNRANKED = 1_000_000;
const MAX_PARTICIPLE_RANK = 30_000;
/** A base form this many times rarer than another reading of the form is noise. */
const MAX_RANK_RATIO = 20;

type Rows = Map<string, EcdictRow>;
type Inflection = [form: string, lemma: string, code: string];

function listRowInflections(key: string, row: EcdictRow): Inflection[] {
  const fields = new Map(
    row.exchange.split('/').map(field => [field[0] ?? '', field.slice(2)]),
  );
  const inflections: Inflection[] = [];
  for (const [code, word] of fields) {
    if (code === '0') {
      inflections.push([key, createLemmaKey(word), fields.get('1') ?? '']);
    } else if (INFLECTION_CODE.test(code)) {
      inflections.push([createLemmaKey(word), key, code]);
    }
  }
  if (!key.includes(' ') && /[a-z] ?的/.test(row.translation)) {
    for (const lemma of parseTranslation(row.translation).baseForms) {
      inflections.push([key, lemma, '']);
    }
  }
  return inflections;
}

/** ECDICT inflects mechanically: "his" is the plural of "hi", and "feed" the past of "fee". */
function isPlausible([form, lemma, code]: Inflection, rows: Rows): boolean {
  const isLetterPlural = lemma.length <= 2 && form === `${lemma}s` && !!code;
  const isFalsePast =
    form.endsWith('eed') && !!rows.get(form)?.exchange.includes(`3:${form}s`);
  return (
    form !== lemma &&
    form !== '' &&
    rows.has(lemma) &&
    !isLetterPlural &&
    !isFalsePast
  );
}

/** Whether an inflected form is also a word of its own, as "saw" and "glasses" are. */
export function isHeadword(
  form: string,
  row: EcdictRow,
  wordNet: WordNet,
): boolean {
  if (row.revision) {
    return true;
  }
  const isMarked = Number(row.collins) > 0 || Number(row.oxford) > 0;
  // WordNet lists most participles as adjectives, but few plurals as nouns.
  const isEstablished =
    form.endsWith('s') ||
    row.tag !== '' ||
    (Number(row.frq) || UNRANKED) <= MAX_PARTICIPLE_RANK;
  if (!isMarked && !(isEstablished && wordNet.sensesByLemma.has(form))) {
    return false;
  }
  const {isTechnical, isName, baseForms} = parseTranslation(row.translation);
  const repeatsBaseForm = baseForms.length > 0 && !Number(row.frq);
  return !isTechnical && (isMarked || !(repeatsBaseForm || isName));
}

/** Maps each inflected form to its base forms, the most frequent first. */
export function collectBaseForms(
  rows: Rows,
  wordNet: WordNet,
): Map<string, string[]> {
  const candidates = new Map<string, Set<string>>();
  for (const [key, row] of rows) {
    for (const inflection of listRowInflections(key, row)) {
      const [form, lemma] = inflection;
      if (isPlausible(inflection, rows)) {
        candidates.set(form, (candidates.get(form) ?? new Set()).add(lemma));
      }
    }
  }

  const getRank = (key: string) => getFrequencyRank(rows.get(key)) ?? UNRANKED;
  function hasEntry(key: string): boolean {
    const row = rows.get(key);
    return !!row && (!candidates.has(key) || isHeadword(key, row, wordNet));
  }

  const baseForms = new Map<string, string[]>();
  for (const [form, candidateLemmas] of candidates) {
    const ranked = [...candidateLemmas]
      .filter(hasEntry)
      .sort((left, right) => getRank(left) - getRank(right));
    const bestRank = Math.min(...[form, ...ranked].map(getRank));
    const lemmas = ranked.filter(
      lemma => getRank(lemma) <= bestRank * MAX_RANK_RATIO,
    );
    if (lemmas.length > 0) {
      baseForms.set(form, lemmas);
    }
  }
  return baseForms;
}
