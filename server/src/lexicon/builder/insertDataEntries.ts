import type {Database} from '../../database/database';
import {addSpellings, parsePattern} from '../../extraction/matching/pattern';
import {createLexiconReader} from '../openLexicon';
import type {LexiconReader} from '../types';
import type {DataEntry} from './dataEntries';
import {createKeywordExtractor, type KeywordExtractor} from './keywords';
import {insertEntry, insertSense, insertSynset} from './lexiconTables';
import {mergeEntry} from './mergeEntry';
import {insertPattern, PRIORITIES} from './patternTables';
import {createReadingFinder, findWordReading} from './pronunciation';
import {findEquivalentSense} from './senseAlignment';
import type {WordNet} from './wordNet';
import {createWordVariants, type WordVariants} from './wordVariants';

interface Dependencies {
  database: Database;
  lexicon: LexiconReader;
  variants: WordVariants;
  extractKeywords: KeywordExtractor;
  createSynsetId(): number;
}

function joinWords(...lists: string[][]): string {
  return [...new Set(lists.flat())].join('\t');
}

/** Puts the senses of an entry before WordNet's. Two equivalent senses share their gloss and their evidence. */
function insertSenses(
  {database, lexicon, variants, extractKeywords, createSynsetId}: Dependencies,
  {lemma, senses}: DataEntry,
): void {
  const wordNetSenses = lexicon
    .findWordSenses(lemma)
    .map((sense, position) => ({
      position,
      keywords: sense.synset.keywords.split('\t'),
      cues: sense.cues.split('\t').filter(Boolean),
      dataSense: findEquivalentSense(sense, senses, extractKeywords),
    }));
  for (const [index, sense] of senses.entries()) {
    const equivalents = wordNetSenses.filter(
      ({dataSense}) => dataSense === sense,
    );
    const definitionWords = extractKeywords(sense.en);
    const synsetId = createSynsetId();
    const position = index - senses.length;
    insertSynset(database, synsetId, {
      partOfSpeech: sense.partOfSpeech,
      lemmas: [lemma],
      definition: sense.en,
      keywords: joinWords(definitionWords),
      relatedKeywords: joinWords(
        equivalents.flatMap(({keywords}) => keywords),
        variants.listHyponyms(sense.cues),
      ),
    });
    insertSense(database, {
      lemma,
      position,
      synsetId,
      tagCount: 0,
      meaningZh: sense.zh,
    });
    database.modify(
      'UPDATE senses SET level = ?, register = ?, secondary = ? WHERE lemma = ? AND position = ?',
      [sense.level, sense.register, sense.secondary ?? null, lemma, position],
    );
    const dataRow = {
      position,
      cues: equivalents.flatMap(({cues}) => cues),
    };
    for (const row of [dataRow, ...equivalents]) {
      database.modify(
        'UPDATE senses SET meaning_zh = ?, cues = ? WHERE lemma = ? AND position = ?',
        [
          sense.zh,
          joinWords(variants.listForms(sense.cues), row.cues),
          lemma,
          row.position,
        ],
      );
    }
  }
}

function insertPatterns(
  {database, variants}: Dependencies,
  {lemma, senses}: DataEntry,
): void {
  const expandCues = (cues: string[]) =>
    joinWords(variants.listForms(cues), variants.listHyponyms(cues));
  for (const [senseIndex, {pattern, cues, literalCues}] of senses.entries()) {
    if (pattern) {
      insertPattern(database, lemma, {
        source: addSpellings(pattern, variants.listSpellings),
        senseIndex,
        priority: PRIORITIES.dataFile,
        cues: expandCues(cues),
        literalCues: expandCues(literalCues),
      });
    }
  }
}

/** Adds `entries` as core entries. A word is added under its British spelling too. */
export function insertDataEntries(
  database: Database,
  entries: DataEntry[],
  wordNet: WordNet,
): void {
  const lexicon = createLexiconReader(database);
  const variants = createWordVariants(lexicon, wordNet);
  // WordNet's ids are positive, so these count down.
  let synsetId = 0;
  const dependencies = {
    database,
    lexicon,
    variants,
    extractKeywords: createKeywordExtractor(lexicon),
    createSynsetId: () => --synsetId,
  };
  const findReading = createReadingFinder(
    word => lexicon.findEntry(word)?.reading ?? findWordReading(word, ''),
  );
  const spelledEntries = entries.flatMap(entry =>
    entry.kind === 'word'
      ? variants
          .listSpellings(entry.lemma)
          .map(lemma => ({...entry, lemma, headword: lemma}))
      : entry,
  );
  const insertedLemmas = new Set<string>();
  for (const entry of spelledEntries) {
    const {lemma, senses} = entry;
    if (insertedLemmas.has(lemma)) {
      throw new Error(
        `data/lexicon has "${lemma}" in two spellings. Keep the American one.`,
      );
    }
    insertedLemmas.add(lemma);
    const {level = null, register = null} =
      senses.find(({pattern}) => !pattern || !parsePattern(pattern).isFree) ??
      senses[0] ??
      {};
    insertEntry(
      database,
      mergeEntry(entry, lexicon.findEntry(lemma), findReading(lemma)),
      true,
    );
    database.modify(
      'UPDATE entries SET level = ?, register = ? WHERE lemma = ?',
      [level, register, lemma],
    );
    insertSenses(dependencies, entry);
    insertPatterns(dependencies, entry);
  }
}
