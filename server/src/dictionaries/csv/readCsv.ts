import {DictionaryError} from '../dictionaryError';
import {withOpenFile} from '../input/binaryFile';
import {convertTextToHtml, formatReading} from '../output/html';
import type {DictionaryWriter} from '../output/writer';
import type {ConversionContext, InputFile, RawEntry} from '../types';
import {type Columns, detectColumns} from './columns';
import {createLineReader} from './lines';
import {detectDelimiter, parseRows} from './rows';

const SAMPLE_LENGTH = 50_000;
/** Anki's and Excel's settings, which precede the rows. */
const DIRECTIVE = /^(#|sep=)/;

function readSample(lines: Iterable<string>): string[] {
  const sample: string[] = [];
  let length = 0;
  for (const line of lines) {
    sample.push(line);
    length += line.length + 1;
    if (length > SAMPLE_LENGTH) {
      break;
    }
  }
  return sample;
}

/** Joins the cells from the last column on, whose delimiters were not quoted. */
function joinExtraCells(
  cells: string[],
  columnCount: number,
  delimiter: string,
): string[] {
  if (cells.length <= columnCount) {
    return cells;
  }
  const lastCells = cells.slice(columnCount - 1).filter(Boolean);
  const separator = delimiter === '\t' ? '\n' : `${delimiter} `;
  return [...cells.slice(0, columnCount - 1), lastCells.join(separator)];
}

/** ECDICT and StarDict's tab files write a line break as a backslash and a letter. */
function convertCells(cells: string[], indexes: number[]): string[] {
  return indexes
    .flatMap(index => cells[index] || [])
    .map(cell => convertTextToHtml(cell.replace(/(\\r)?\\n/g, '\n')));
}

/** ECDICT writes 0 for a rank that it does not know. */
function formatExtraColumns(cells: string[], {extraColumns}: Columns): string {
  const text = extraColumns
    .filter(({index}) => cells[index] && cells[index] !== '0')
    .map(({index, name}) => (name ? `${name}: ${cells[index]}` : cells[index]))
    .join('\n');
  return text && `<div class="extra-columns">${convertTextToHtml(text)}</div>`;
}

/** Returns null for a row without a word or a definition, such as a title. */
function convertRow(cells: string[], columns: Columns): RawEntry | null {
  const headword = cells[columns.wordIndex];
  const [definition, ...others] = convertCells(
    cells,
    columns.definitionIndexes,
  );
  if (!headword || !definition) {
    return null;
  }
  const examples = convertCells(cells, columns.exampleIndexes).join('');
  // Only a header shows that the first column alone is a complete sense for a card.
  const hasAlternatives = columns.headerRowCount > 0 && others.length > 0;
  const html =
    formatReading(cells[columns.readingIndex] ?? '') +
    (hasAlternatives
      ? `<div class="definition">${definition}</div>`
      : definition) +
    others.join('') +
    (examples && `<div class="example">${examples}</div>`) +
    formatExtraColumns(cells, columns);
  return {headword, html};
}

export function readCsv(
  file: InputFile,
  writer: DictionaryWriter,
  context: ConversionContext,
): Promise<void> {
  return withOpenFile(file, async readRange => {
    const {readLines, getProgress} = createLineReader(readRange, file.size);
    const sample = readSample(readLines());
    const delimiter = detectDelimiter(sample);
    const columns = detectColumns([...parseRows(sample.values(), delimiter)]);
    if (columns.definitionIndexes.length === 0) {
      throw new DictionaryError(
        sample.join('').trim() ? 'missingDefinitions' : 'noEntries',
        `${file.name} has no column of definitions`,
      );
    }

    function addRow(cells: string[]): void {
      const entry = convertRow(
        joinExtraCells(cells, columns.columnCount, delimiter),
        columns,
      );
      if (entry) {
        writer.addEntry(entry);
      } else if (cells.some(Boolean) && !DIRECTIVE.test(cells[0] ?? '')) {
        writer.countSkippedRow();
      }
    }

    let rowCount = 0;
    for (const cells of parseRows(readLines(), delimiter)) {
      if (++rowCount > columns.headerRowCount) {
        addRow(cells);
      }
      await context.reportProgress(getProgress());
    }
  });
}
