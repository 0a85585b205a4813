import {DictionaryError} from '../dictionaryError';
import {withOpenFile} from '../input/binaryFile';
import {convertTextToHtml, formatReading} from '../output/html';
import type {DictionaryWriter} from '../output/writer';
import type {ConversionContext, InputFile, RawEntry} from '../types';
import {type Columns, detectColumns} from './columns';
import {createLineReader} from './lines';
import {detectDelimiter, parseRows} from './rows';

const SAMPLE_LENGTH = 50_000;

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

/** Returns null for a row without a word or a definition, such as a title. */
function convertRow(
  cells: string[],
  columns: Columns,
  delimiter: string,
): RawEntry | null {
  const getCell = (index: number) =>
    index === columns.columnCount - 1
      ? cells
          .slice(index)
          .filter(Boolean)
          .join(delimiter === '\t' ? '\n' : `${delimiter} `)
      : (cells[index] ?? '');
  // ECDICT and StarDict's tab files write a line break as a backslash and a letter.
  const convertCells = (indexes: number[]) =>
    indexes
      .map(index =>
        convertTextToHtml(getCell(index).replace(/(\\r)?\\n/g, '\n')),
      )
      .join('');

  const headword = getCell(columns.wordIndex);
  const definitions = convertCells(columns.definitionIndexes);
  const examples = convertCells(columns.exampleIndexes);
  const html =
    formatReading(getCell(columns.readingIndex)) +
    definitions +
    (examples && `<div class="example">${examples}</div>`);
  return headword && definitions ? {headword, html} : null;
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
    let rowCount = 0;
    for (const cells of parseRows(readLines(), delimiter)) {
      const entry = convertRow(cells, columns, delimiter);
      if (++rowCount > columns.skippedRowCount && entry) {
        writer.addEntry(entry);
      }
      await context.reportProgress(getProgress());
    }
  });
}
