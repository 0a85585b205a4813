import {encodeEntryRow} from '@phrasetrail/corpus';

import type {Database} from '../../database/database';
import type {BaseEntry, Synset} from '../types';
import type {BuiltEntry, Sources} from './entries';
import {createGlossAligner} from './glossAlignment';
import {type KeywordExtractor, listLinkedSynsets} from './keywords';

/** In the order of `encodeEntryRow`'s fields. */
export const ENTRY_COLUMNS = `
  lemma TEXT PRIMARY KEY, headword TEXT, kind TEXT NOT NULL, reading TEXT,
  senses_zh TEXT NOT NULL, senses_en TEXT NOT NULL`;

/** Lists are tab-separated. */
export const LEXICON_SCHEMA = `
  CREATE TABLE entries (
    ${ENTRY_COLUMNS}, frequency_rank INTEGER, exam_tags TEXT,
    collins_stars INTEGER, is_oxford_core INTEGER, is_in_wordnet INTEGER,
    is_proper_name INTEGER, is_technical INTEGER, is_core INTEGER
  ) WITHOUT ROWID;
  CREATE INDEX multi_word_entries ON entries (lemma, kind, is_in_wordnet)
    WHERE kind != 'word' AND is_proper_name = 0 AND is_technical = 0;
  CREATE TABLE inflections (
    form TEXT, position INTEGER, lemma TEXT, PRIMARY KEY (form, position)
  ) WITHOUT ROWID;
  CREATE TABLE synsets (
    id INTEGER PRIMARY KEY, part_of_speech TEXT, lemmas TEXT, definition TEXT,
    keywords TEXT, related_keywords TEXT
  );
  CREATE TABLE senses (
    lemma TEXT, position INTEGER, synset_id INTEGER, tag_count INTEGER,
    meaning_zh TEXT, PRIMARY KEY (lemma, position)
  ) WITHOUT ROWID;`;

/** What the second layer adds to its copy of the base. `tag_counts` is JSON. */
export const BUILD_SCHEMA = `
  ALTER TABLE entries ADD COLUMN level INTEGER;
  ALTER TABLE entries ADD COLUMN register TEXT;
  ALTER TABLE entries ADD COLUMN tag_counts TEXT;
  ALTER TABLE senses ADD COLUMN level INTEGER;
  ALTER TABLE senses ADD COLUMN register TEXT;
  ALTER TABLE senses ADD COLUMN secondary TEXT;
  ALTER TABLE senses ADD COLUMN cues TEXT DEFAULT '';
  ALTER TABLE senses ADD COLUMN share REAL;
  ALTER TABLE synsets ADD COLUMN complements TEXT DEFAULT '';
  CREATE TABLE patterns (
    lemma TEXT, source TEXT, sense_index INTEGER, priority INTEGER, cues TEXT,
    literal_cues TEXT
  );
  CREATE INDEX patterns_by_lemma ON patterns (lemma);
  CREATE TABLE extraction_tables (name TEXT PRIMARY KEY, text TEXT);
  CREATE TABLE key_filter (lengths BLOB);`;

const MAX_RELATED_KEYWORDS = 60;

interface SenseRecord {
  lemma: string;
  position: number;
  synsetId: number;
  tagCount: number;
  meaningZh: string | null;
}

/** Replaces any entry with the same lemma. `isCore` includes it in the phone's subset. */
export function insertEntry(
  database: Database,
  entry: BaseEntry,
  isCore: boolean,
): void {
  database.modify(
    `REPLACE INTO entries (
       lemma, headword, kind, reading, senses_zh, senses_en, frequency_rank,
       exam_tags, collins_stars, is_oxford_core, is_in_wordnet, is_proper_name,
       is_technical, is_core
     ) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      ...Object.values(encodeEntryRow(entry)),
      entry.frequencyRank,
      entry.examTags.join('\t'),
      entry.collinsStars,
      Number(entry.isOxfordCore),
      Number(entry.isInWordNet),
      Number(entry.isProperName),
      Number(entry.isTechnical),
      Number(isCore),
    ],
  );
}

export function insertSynset(
  database: Database,
  id: number,
  synset: Omit<Synset, 'complements'>,
): void {
  database.modify(
    `INSERT INTO synsets (id, part_of_speech, lemmas, definition, keywords, related_keywords)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [
      id,
      synset.partOfSpeech,
      synset.lemmas.join('\t'),
      synset.definition,
      synset.keywords,
      synset.relatedKeywords,
    ],
  );
}

export function insertSense(database: Database, sense: SenseRecord): void {
  database.modify(
    `INSERT INTO senses (lemma, position, synset_id, tag_count, meaning_zh)
     VALUES (?, ?, ?, ?, ?)`,
    [
      sense.lemma,
      sense.position,
      sense.synsetId,
      sense.tagCount,
      sense.meaningZh,
    ],
  );
}

export function insertInflections(database: Database, sources: Sources): void {
  for (const [form, lemmas] of sources.baseForms) {
    for (const [position, lemma] of lemmas.entries()) {
      database.modify('INSERT INTO inflections VALUES (?, ?, ?)', [
        form,
        position,
        lemma,
      ]);
    }
  }
}

export function insertSynsets(
  database: Database,
  sources: Sources,
  extractKeywords: KeywordExtractor,
): void {
  const {synsets, sensesByLemma} = sources.wordNet;
  const keywordsById = new Map<number, string[]>();
  for (const {id, lemmas, definition, examples} of synsets.values()) {
    keywordsById.set(
      id,
      extractKeywords(`${lemmas} ${definition} ${examples}`),
    );
  }
  for (const synset of [...synsets.values()].sort(
    (left, right) => left.id - right.id,
  )) {
    const keywords = keywordsById.get(synset.id) ?? [];
    // Keywords only tell the senses of one word apart.
    const isAmbiguous = synset.lemmas.some(
      lemma => (sensesByLemma.get(lemma)?.length ?? 0) > 1,
    );
    const linkedIds = isAmbiguous
      ? [...synset.broaderIds, ...synset.relatedIds]
      : [];
    const relatedKeywords = listLinkedSynsets(linkedIds, sources)
      .flatMap(({id}) => keywordsById.get(id) ?? [])
      .filter(keyword => !keywords.includes(keyword));
    insertSynset(database, synset.id, {
      ...synset,
      keywords: keywords.join('\t'),
      relatedKeywords: [...new Set(relatedKeywords)]
        .slice(0, MAX_RELATED_KEYWORDS)
        .join('\t'),
    });
  }
}

export function insertSenses(
  database: Database,
  entries: Map<string, BuiltEntry>,
  sources: Sources,
  extractKeywords: KeywordExtractor,
): void {
  const alignGlosses = createGlossAligner(entries, sources, extractKeywords);
  for (const [lemma, built] of entries) {
    const meanings = alignGlosses(built);
    for (const [position, {synset, tagCount}] of built.senses.entries()) {
      const meaningZh = meanings[position] ?? null;
      insertSense(database, {
        lemma,
        position,
        synsetId: synset.id,
        tagCount,
        meaningZh,
      });
    }
  }
}
