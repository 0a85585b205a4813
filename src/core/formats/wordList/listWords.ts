import {MAX_LEMMA_LENGTH, splitIntoBatches} from '@phrasetrail/corpus';

import {createTimeSlicer} from '@core/async';

import {cleanCell} from './cleanCell';
import {type Entry, isEnglish, parseReading, splitEntry} from './entry';
import type {WordColumns} from './guessColumns';
import type {WordTable} from './readWordTable';

const SECTION_HEADING =
  /^#|^```|^(?:word ?list|list|unit|lesson|chapter|module|part|day|week|page) ?\d+$/i;
const SINGLE_LETTER = /^[a-z]$/i;
const NON_WORD_LETTER = /^[b-hj-z]$/i;
const TITLE = /\d|\b(?:words|list|vocabulary|glossary|exported)\b/i;
const TITLE_SAMPLE_ROW_COUNT = 10;
const MIN_DEFINED_ROW_COUNT = 7;
const READING_LINE = /^\/[^/\n]+\/\n/;
const BULLET = /^[*•★☆△▲]+\s*/;

export interface SkippedRow {
  reason: 'heading' | 'noWord' | 'tooLong';
  text: string;
}

export interface ParsedWordList {
  /** One entry for each row that has a word, so a word can repeat. */
  words: Entry[];
  skippedRows: SkippedRow[];
}

function readEntry(cells: string[], columns: WordColumns): Entry {
  const readCell = (index: number | null) =>
    index !== null && cells[index] ? cleanCell(cells[index]) : '';
  // The front of a flashcard can hold a reading or a part of speech after the word.
  const entry = splitEntry(readCell(columns.word).replace(BULLET, ''));
  const back = readCell(columns.definition);
  const backReading = READING_LINE.exec(back)?.[0] ?? '';
  const definition = back.slice(backReading.length) || entry.definition;
  return {
    word: entry.word,
    reading: parseReading(
      readCell(columns.reading) || entry.reading || backReading,
    ),
    definition:
      definition && `${readCell(columns.partOfSpeech)} ${definition}`.trim(),
  };
}

/** Reads the words of `table` from `columns`, and tells why each other row has none. */
export async function listWords(
  {header, rows}: WordTable,
  columns: WordColumns,
  signal?: AbortSignal,
): Promise<ParsedWordList> {
  const words: Entry[] = [];
  const skippedRows: SkippedRow[] = [];
  // "A" and "I" are words, unless other letters stand alone too.
  const hasLetterHeadings = rows.some(cells =>
    NON_WORD_LETTER.test(cells.join('').trim()),
  );

  /** A title is capitalized and has no definition, unlike the entries below it. */
  function isTitle(word: string): boolean {
    if (!/^[A-Z]./.test(word)) {
      return false;
    }
    const definedCount = rows
      .slice(0, TITLE_SAMPLE_ROW_COUNT)
      .filter(cells => readEntry(cells, columns).definition).length;
    return (
      definedCount >= MIN_DEFINED_ROW_COUNT ||
      (word.includes(' ') && TITLE.test(word))
    );
  }

  function isHeading({word, definition}: Entry, cells: string[]): boolean {
    if (definition) {
      const isRepeatedHeader =
        cells[0] === header[0] && cells.join() === header.join();
      return isRepeatedHeader || SECTION_HEADING.test(word);
    }
    return (
      SECTION_HEADING.test(word) ||
      (hasLetterHeadings && SINGLE_LETTER.test(word)) ||
      (header.length === 0 && words.length === 0 && isTitle(word))
    );
  }

  function findSkipReason(entry: Entry, cells: string[]) {
    if (entry.word.length > MAX_LEMMA_LENGTH) {
      return 'tooLong';
    }
    if (!isEnglish(entry.word)) {
      return 'noWord';
    }
    return isHeading(entry, cells) ? 'heading' : null;
  }

  const yieldIfDue = createTimeSlicer(signal);
  for (const batch of splitIntoBatches(rows)) {
    for (const cells of batch) {
      const entry = readEntry(cells, columns);
      const reason = findSkipReason(entry, cells);
      if (reason) {
        skippedRows.push({reason, text: cleanCell(cells.join(' '))});
      } else {
        words.push(entry);
      }
    }
    await yieldIfDue();
  }
  return {words, skippedRows};
}
