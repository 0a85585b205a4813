import {readFileSync} from 'node:fs';
import {join} from 'node:path';

import {
  decodeEntryRow,
  type EntryRow,
  type PartOfSpeech,
  type Register,
} from '@phrasetrail/corpus';

import type {Database} from '../database/database';
import {
  CORE_FILE_NAME,
  findBuildDirectory,
  LEXICON_FILE_NAME,
  MANIFEST_FILE_NAME,
} from './files';
import {loadFormTable} from './formTable';
import {memoize} from './memoize';
import {openReadOnlyDatabase} from './openReadOnlyDatabase';
import {loadRuleTable} from './ruleTable';
import type {
  FormTable,
  Lexicon,
  LexiconEntry,
  LexiconReader,
  PatternRecord,
  RuleTable,
  SecondaryCondition,
  WordSense,
} from './types';

export interface LexiconRow extends EntryRow {
  frequency_rank: number | null;
  exam_tags: string;
  collins_stars: number;
  is_oxford_core: number;
  is_in_wordnet: number;
  is_proper_name: number;
  is_technical: number;
  level: number | null;
  register: Register | null;
  tag_counts: string | null;
}

interface SenseRow {
  tag_count: number;
  share: number | null;
  meaning_zh: string | null;
  level: number | null;
  register: Register | null;
  secondary: SecondaryCondition | null;
  cues: string;
  part_of_speech: PartOfSpeech | null;
  lemmas: string;
  definition: string;
  keywords: string;
  related_keywords: string;
  complements: string;
}

export const PATTERN_COLUMNS = `lemma, source, sense_index AS senseIndex, priority,
  cues, literal_cues AS literalCues`;

function splitList(text: string): string[] {
  return text === '' ? [] : text.split('\t');
}

function decodeLexiconRow(row: LexiconRow): LexiconEntry {
  return Object.assign(decodeEntryRow(row), {
    frequencyRank: row.frequency_rank,
    examTags: splitList(row.exam_tags),
    collinsStars: row.collins_stars,
    isOxfordCore: row.is_oxford_core === 1,
    isInWordNet: row.is_in_wordnet === 1,
    isProperName: row.is_proper_name === 1,
    isTechnical: row.is_technical === 1,
    level: row.level,
    register: row.register,
    tagCounts: row.tag_counts ? JSON.parse(row.tag_counts) : {},
  });
}

function decodeSenseRow(row: SenseRow): WordSense {
  return {
    tagCount: row.tag_count,
    share: row.share,
    meaningZh: row.meaning_zh,
    level: row.level,
    register: row.register,
    secondary: row.secondary,
    cues: row.cues,
    synset: {
      partOfSpeech: row.part_of_speech,
      lemmas: splitList(row.lemmas),
      definition: row.definition,
      keywords: row.keywords,
      relatedKeywords: row.related_keywords,
      complements: row.complements,
    },
  };
}

export function createLexiconReader(database: Database): LexiconReader {
  return {
    findEntry: memoize(lemma => {
      const row = database.selectOne<LexiconRow>(
        'SELECT * FROM entries WHERE lemma = ?',
        [lemma],
      );
      return row && decodeLexiconRow(row);
    }),
    findBaseForms: memoize(form =>
      database
        .selectAll<{lemma: string}>(
          'SELECT lemma FROM inflections WHERE form = ? ORDER BY position',
          [form],
        )
        .map(row => row.lemma),
    ),
    listInflections: lemmas =>
      database
        .selectAll<{form: string}>(
          'SELECT form FROM inflections WHERE lemma IN (SELECT value FROM json_each(?))',
          [JSON.stringify(lemmas)],
        )
        .map(row => row.form),
    findWordSenses: lemma =>
      database
        .selectAll<SenseRow>(
          `SELECT tag_count, share, meaning_zh, level, register, secondary, cues,
             part_of_speech, lemmas, definition, keywords, related_keywords, complements
           FROM senses JOIN synsets ON synsets.id = senses.synset_id
           WHERE lemma = ? ORDER BY position`,
          [lemma],
        )
        .map(decodeSenseRow),
    findPatterns: lemma =>
      database.selectAll<PatternRecord>(
        `SELECT ${PATTERN_COLUMNS} FROM patterns WHERE lemma = ? ORDER BY rowid`,
        [lemma],
      ),
  };
}

/** Opens the lexicon that `ensureLexiconBuilt` wrote under `directory`. */
export function openLexicon(directory: string): Lexicon {
  const buildDirectory = findBuildDirectory(directory);
  if (!buildDirectory) {
    throw new Error(
      `No lexicon for this server version in ${directory}. Run "npm run build:lexicon" in server/.`,
    );
  }
  const database = openReadOnlyDatabase(
    join(buildDirectory, LEXICON_FILE_NAME),
  );
  const reader = createLexiconReader(database);
  let formTable: FormTable | undefined;
  let ruleTable: RuleTable | undefined;

  return {
    ...reader,
    getFormTable: () => (formTable ??= loadFormTable(database, reader)),
    getRuleTable: () => (ruleTable ??= loadRuleTable(database)),
    coreFile: {
      filePath: join(buildDirectory, CORE_FILE_NAME),
      manifest: JSON.parse(
        readFileSync(join(buildDirectory, MANIFEST_FILE_NAME), 'utf8'),
      ),
    },
    close: database.close,
  };
}
