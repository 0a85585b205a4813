import {utf8fromStringLoose} from '@exodus/bytes/utf8.js';

import {splitIntoSegments} from '@core/corpus';

import {repeatsDefinition} from './repeatsDefinition';
import type {CsvFormat, EntryWriter, ExportEntry, ExportLabels} from './types';

type CsvLabels = Pick<ExportLabels, 'contextMeaning'>;

/** Without it, Excel decodes the file in the system's legacy encoding. Anki skips it. */
const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';
/** Excel in East Asian locales also accepts the full-width signs. */
const FORMULA_START = /^[=+\-@＝＋－＠]/;
/** A spreadsheet may skip these before it looks for a formula. */
const IGNORED_PREFIX = /^[\s\p{Cc}\p{Cf}]+/u;
const ROOT_TAG = 'Phrasetrail';

const HEADER_LINES: Record<CsvFormat, string[]> = {
  // With a `#columns` header, Anki would map by field name, which varies with its language.
  anki: ['#separator:Comma', '#html:true', '#tags column:3'],
  table: [
    'word,definition,pronunciation,sentence,meaning in context,translation,source',
  ],
};

function encodeEntity(character: string): string {
  return `&#${character.charCodeAt(0)};`;
}

function escapeHtml(text: string): string {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replace(/\r\n?|\n/g, '<br>');
}

/** Quotes every cell, so that Anki never reads a leading "#" as a comment. */
function formatRow(
  cells: string[],
  escapeSign: (sign: string) => string,
): string {
  const quotedCells = cells.map(cell => {
    const text = cell
      .replace(IGNORED_PREFIX, '')
      .replace(FORMULA_START, escapeSign);
    return `"${text.replaceAll('"', '""')}"`;
  });
  return quotedCells.join(',') + LINE_END;
}

function formatAnkiBack(entry: ExportEntry, labels: CsvLabels): string {
  const {contextMeaning, definition, sourceTitle} = entry;
  const meaning = repeatsDefinition(contextMeaning, definition)
    ? ''
    : contextMeaning;
  const sentence = splitIntoSegments(entry.sentence, entry.spans)
    .map(({text, isMarked}) =>
      isMarked ? `<b>${escapeHtml(text)}</b>` : escapeHtml(text),
    )
    .join('');
  const paragraphs = [
    [escapeHtml(entry.pronunciation), escapeHtml(entry.definition)],
    [
      sentence,
      escapeHtml(entry.translation),
      meaning && escapeHtml(labels.contextMeaning + meaning),
      sourceTitle && `<small>— ${escapeHtml(sourceTitle)}</small>`,
    ],
  ];
  return paragraphs
    .map(lines => lines.filter(Boolean).join('<br>'))
    .filter(Boolean)
    .join('<br><br>');
}

/** Fills the two fields of Anki's Basic note type. Anki displays an entity as its character. */
function formatAnkiRow(entry: ExportEntry, labels: CsvLabels): string {
  const sourceTag = entry.sourceTitle.match(/[\p{L}\p{N}]+/gu)?.join('_');
  return formatRow(
    [
      escapeHtml(entry.headword),
      formatAnkiBack(entry, labels),
      sourceTag ? `${ROOT_TAG}::${sourceTag}` : ROOT_TAG,
    ],
    encodeEntity,
  );
}

function formatTableRow(entry: ExportEntry): string {
  return formatRow(
    [
      entry.headword,
      entry.definition,
      entry.pronunciation,
      entry.sentence,
      entry.contextMeaning,
      entry.translation,
      entry.sourceTitle,
    ],
    sign => `'${sign}`,
  );
}

export function createCsvWriter(
  format: CsvFormat,
  labels: CsvLabels,
): EntryWriter {
  const formatEntry = format === 'anki' ? formatAnkiRow : formatTableRow;
  const lines = HEADER_LINES[format].map(line => line + LINE_END);
  return {
    async addEntry(entry) {
      lines.push(formatEntry(entry, labels));
    },
    finishFile: async () => ({
      bytes: utf8fromStringLoose(BYTE_ORDER_MARK + lines.join('')),
      pageCount: null,
      missingCharacters: [],
    }),
  };
}
