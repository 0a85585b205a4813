import {
  createLemmaKey,
  DICTIONARY_SCHEMA,
  MAX_DICTIONARY_ENTRIES,
  MAX_TITLE_LENGTH,
} from '@phrasetrail/corpus';
import {normalizeText, truncateText} from '@phrasetrail/text';
import Sqlite from 'better-sqlite3';

import {createDatabase} from '../../database/database';
import {DictionaryError} from '../dictionaryError';
import {assertWithinLimit, MAX_TEXT_LENGTH} from '../limits';
import type {ConversionContext, RawEntry} from '../types';
import {createResources} from './resources';
import {createHtmlSanitizer} from './sanitizeHtml';
import {createStylesheets} from './stylesheets';
import {summarizeEntry} from './summarizeEntry';

/** Rich entries have a few kilobytes each, which would leave much of a 4 KiB page unused. */
const PAGE_BYTES = 16_384;
const MAX_LINK_DEPTH = 5;

export type DictionaryWriter = ReturnType<typeof openDictionaryWriter>;

function createOutputFile(path: string, maxBytes: number) {
  const connection = new Sqlite(path);
  // No journal on disk, because an unfinished file is deleted.
  connection.exec(`
    PRAGMA page_size = ${PAGE_BYTES};
    PRAGMA journal_mode = MEMORY;
    PRAGMA synchronous = OFF;
    ${DICTIONARY_SCHEMA}
    PRAGMA max_page_count = ${Math.max(1, Math.floor(maxBytes / PAGE_BYTES))};
    CREATE TEMP TABLE links (key TEXT NOT NULL, target_key TEXT NOT NULL);
    BEGIN;
  `);
  return connection;
}

/** Resources must be added before the entries that use them. The caller must call `close`. */
export function openDictionaryWriter(
  path: string,
  maxBytes: number,
  context: ConversionContext,
) {
  const database = createDatabase(createOutputFile(path, maxBytes));
  const stylesheets = createStylesheets();
  const resources = createResources(database, stylesheets, context);
  const sanitizeHtml = createHtmlSanitizer({...stylesheets, ...resources});
  let title = '';
  /** Links and empty records count, as they do in the dictionary's own header. */
  let entryCount = 0;
  let skippedRowCount = 0;

  function countEntry(): void {
    assertWithinLimit('Entry count', ++entryCount, MAX_DICTIONARY_ENTRIES);
  }

  function addEntry(entry: RawEntry): void {
    countEntry();
    assertWithinLimit('Entry length', entry.html.length, MAX_TEXT_LENGTH);
    const key = createLemmaKey(entry.headword);
    const {html, text} = sanitizeHtml(entry.html);
    if (key === '' || html === '') {
      return;
    }
    const headword = entry.headword.trim();
    const {reading, sense} = summarizeEntry(headword, text);
    database.modify(
      'INSERT INTO entries (id, headword, reading, sense, html) VALUES (?, ?, ?, ?, ?)',
      [entryCount, headword, reading, sense, html],
    );
    database.modify(
      'INSERT INTO keys (key, entry_id, is_alias) VALUES (?, ?, 0)',
      [key, entryCount],
    );
  }

  /** Each pass resolves the links whose target is a link of the previous pass. */
  function resolveLinks(): void {
    let rowCount = Infinity;
    for (let depth = 0; depth < MAX_LINK_DEPTH && rowCount > 0; depth++) {
      rowCount = database.modify(
        `INSERT OR IGNORE INTO keys (key, entry_id, is_alias)
         SELECT links.key, keys.entry_id, 1
         FROM links CROSS JOIN keys ON keys.key = links.target_key`,
      );
    }
  }

  return {
    resources,
    stylesheets,
    addEntry,
    close: database.close,
    countSkippedRow(): void {
      skippedRowCount++;
    },
    setTitle(markup = ''): void {
      title = normalizeText(markup.replace(/<[^<>]*>/g, ' '));
    },
    /** Adds a record that redirects to the entries of the headword `target`. */
    addLink(headword: string, target: string): void {
      countEntry();
      database.modify('INSERT INTO links (key, target_key) VALUES (?, ?)', [
        createLemmaKey(headword),
        createLemmaKey(target),
      ]);
    },
    /** Adds another key to the entry that was added at the zero-based `entryIndex`. */
    addSynonym(word: string, entryIndex: number): void {
      database.modify(
        `INSERT OR IGNORE INTO keys (key, entry_id, is_alias)
         SELECT ?, id, 1 FROM entries WHERE id = ?`,
        [createLemmaKey(word), entryIndex + 1],
      );
    },
    commit(defaultName: string) {
      if (!database.selectOne('SELECT 1 FROM entries LIMIT 1')) {
        throw new DictionaryError('noEntries', 'Dictionary has no entries');
      }
      resolveLinks();
      const name = truncateText(title || defaultName, MAX_TITLE_LENGTH);
      database.modify(
        'INSERT INTO metadata (name, entry_count, stylesheet) VALUES (?, ?, ?)',
        [name, entryCount, stylesheets.buildStylesheet(resources.findResource)],
      );
      database.modify('COMMIT');
      return {name, entryCount, skippedRowCount};
    },
  };
}
