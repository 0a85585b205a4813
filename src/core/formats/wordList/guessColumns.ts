import {cleanCell} from './cleanCell';
import {
  hasChinese,
  isDetail,
  isEnglish,
  isHeadword,
  isReading,
  splitEntry,
} from './entry';
import type {NamedColumns} from './header';

const SAMPLE_ROW_COUNT = 100;
const MAX_TYPICAL_WORD_COUNT = 3;
/** Notes and examples follow the main columns, so the first column near the best score wins. */
const MIN_RELATIVE_SCORE = 0.7;

export type WordColumns = NamedColumns & {word: number};

function scoreWord(cell: string): number {
  if (isHeadword(cell)) {
    return cell.split(' ').length > MAX_TYPICAL_WORD_COUNT ? 0.5 : 1;
  }
  return !isDetail(cell) && isEnglish(splitEntry(cell).word) ? 0.5 : 0;
}

function scoreDefinition(cell: string): number {
  if (isReading(cell)) {
    return 0;
  }
  return hasChinese(cell) ? 1 : Number(/[a-z]{3}/i.test(cell)) / 2;
}

/** Chooses a column by its content for each role that the header does not name. */
export function guessColumns(
  rows: string[][],
  candidates: number[],
  named: NamedColumns,
): WordColumns {
  const step = Math.ceil(rows.length / SAMPLE_ROW_COUNT);
  const sample = rows.filter((_, index) => index % step === 0);
  const usedIndexes = new Set(Object.values(named));
  // Only distinct cells count, which rules out a deck name or a tag.
  const columns = candidates.map(index => ({
    index,
    cells: [...new Set(sample.map(cells => cleanCell(cells[index])))],
  }));

  function selectColumn(scoreCell: (cell: string) => number, minRatio: number) {
    const scored = columns
      .filter(({index}) => !usedIndexes.has(index))
      .map(({index, cells}) => ({
        index,
        score: cells.reduce((sum, cell) => sum + scoreCell(cell), 0),
      }))
      .filter(({score}) => score > sample.length * minRatio);
    const bestScore = Math.max(...scored.map(({score}) => score));
    const index =
      scored.find(({score}) => score >= bestScore * MIN_RELATIVE_SCORE)
        ?.index ?? null;
    usedIndexes.add(index);
    return index;
  }

  // A list with a word header has no preview, so only Chinese passes for its definition.
  const scoreUnnamedDefinition = (cell: string) =>
    named.word === null || hasChinese(cell) ? scoreDefinition(cell) : 0;
  return {
    word: named.word ?? selectColumn(scoreWord, 0) ?? 0,
    reading:
      named.reading ?? selectColumn(cell => Number(isReading(cell)), 0.3),
    definition:
      named.definition ??
      selectColumn(scoreUnnamedDefinition, named.word === null ? 0.05 : 0.5),
    partOfSpeech: named.partOfSpeech,
  };
}
