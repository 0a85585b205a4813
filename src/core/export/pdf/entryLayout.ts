import {splitIntoSegments} from '@core/corpus';

import {splitPartOfSpeech} from '../partOfSpeech';
import {repeatsDefinition} from '../repeatsDefinition';
import type {ExportEntry, ExportLabels, PdfFormat} from '../types';
import type {FontSet} from './fontSet';
import {CHECKBOX, TEXT_WIDTH} from './geometry';
import {breakIntoLines, truncateToLine} from './lineBreaking';
import type {Box, TextRun} from './shaping';
import {STYLES} from './styles';

export interface Line {
  boxes: Box[];
  /** The distance from the previous baseline. */
  height: number;
}

/** The lines of an entry in one column. */
export type Cell = Line[];

const LINE_HEIGHTS = {
  headword: 15,
  definition: 14.5,
  sentence: 13,
  source: 11.5,
};
const PARAGRAPH_GAP = 2.5;

function joinParagraphs(...paragraphs: Line[][]): Cell {
  return paragraphs
    .filter(lines => lines.length > 0)
    .flatMap((lines, paragraphIndex) =>
      lines.map((line, lineIndex) => {
        if (lineIndex > 0) {
          return line;
        }
        // Every cell starts on the same baseline.
        const height =
          paragraphIndex === 0
            ? LINE_HEIGHTS.headword
            : line.height + PARAGRAPH_GAP;
        return {...line, height};
      }),
    );
}

function listHeadwordRuns({
  headword,
  isSnippet,
  pronunciation,
}: ExportEntry): TextRun[] {
  return [
    {text: `${headword} `, style: isSnippet ? STYLES.snippet : STYLES.headword},
    {text: ` ${pronunciation}`, style: STYLES.pronunciation},
  ];
}

function listDefinitionRuns({definition}: ExportEntry): TextRun[] {
  return definition.split('\n').flatMap(line => {
    const {label, glosses} = splitPartOfSpeech(line);
    return [
      {text: label, style: STYLES.partOfSpeech},
      {text: `${glosses}\n`, style: STYLES.definition},
    ];
  });
}

function listSentenceRuns({sentence, spans}: ExportEntry): TextRun[] {
  return splitIntoSegments(sentence, spans).map(({text, isMarked}) => ({
    text,
    style: isMarked ? STYLES.markedPhrase : STYLES.sentence,
  }));
}

function listNoteRuns(
  {translation, contextMeaning, definition}: ExportEntry,
  labels: ExportLabels,
): TextRun[] {
  const meaning = repeatsDefinition(contextMeaning, definition)
    ? ''
    : contextMeaning;
  return [
    {text: `${translation}\n`, style: STYLES.note},
    {text: meaning && labels.contextMeaning, style: STYLES.noteLabel},
    {text: meaning, style: STYLES.note},
  ];
}

function layOutSource(fonts: FontSet, {sourceTitle}: ExportEntry): Line[] {
  if (sourceTitle === '') {
    return [];
  }
  const run = {text: sourceTitle, style: STYLES.source};
  return [
    {
      boxes: truncateToLine(fonts, run, TEXT_WIDTH),
      height: LINE_HEIGHTS.source,
    },
  ];
}

/** A book has one cell per entry. A self-test has the question and, across the fold, its answer. */
export function layOutEntry(
  fonts: FontSet,
  entry: ExportEntry,
  format: PdfFormat,
  labels: ExportLabels,
): Cell[] {
  function layOutRuns(
    runs: TextRun[],
    height: number,
    width = TEXT_WIDTH,
  ): Line[] {
    return breakIntoLines(fonts, runs, width).map(boxes => ({boxes, height}));
  }
  const checkboxWidth =
    format === 'selfTest' ? CHECKBOX.count * CHECKBOX.pitch : 0;
  const headword = layOutRuns(
    listHeadwordRuns(entry),
    LINE_HEIGHTS.headword,
    TEXT_WIDTH - checkboxWidth,
  );
  const definition = layOutRuns(
    listDefinitionRuns(entry),
    LINE_HEIGHTS.definition,
  );
  const sentence = layOutRuns(listSentenceRuns(entry), LINE_HEIGHTS.sentence);
  const notes = layOutRuns(listNoteRuns(entry, labels), LINE_HEIGHTS.sentence);
  const source =
    entry.sourceTitle === labels.title ? [] : layOutSource(fonts, entry);
  return format === 'book'
    ? [joinParagraphs(headword, definition, [...sentence, ...notes, ...source])]
    : [
        joinParagraphs(headword, [...sentence, ...source]),
        joinParagraphs(definition, notes),
      ];
}
