import {preventInlining} from '../preventInlining';
import {hashText} from './hashText';

/**
 * Read-only tables as one string each, which load without creating an object
 * for each row.
 */

const ROWS_PER_BUCKET = 2;

/** Returns the offset of each line, and then the offset that another line would have. */
function findLineStarts(text: string): Int32Array {
  const starts = [0];
  let end = text.indexOf('\n');
  while (end >= 0) {
    starts.push(end + 1);
    end = text.indexOf('\n', end + 1);
  }
  starts.push(text.length + 1);
  return Int32Array.from(starts);
}

/** Writes JSON Lines. */
export function packList(values: unknown[]): string {
  return values.map(value => JSON.stringify(value)).join('\n');
}

/**
 * Returns a function that reads a value of a result of `packList`. It parses and
 * decodes each value on first use.
 */
export function openPackedList<Row, Value = Row>(
  text: string,
  decodeRow?: (row: Row) => Value,
): (index: number) => Value {
  const lineStarts = findLineStarts(text);
  const values = new Array<Value | undefined>(lineStarts.length - 1);

  const readValue = preventInlining((index: number): Value => {
    if (index < 0 || index >= values.length) {
      throw new RangeError(
        `The packed list has no index ${index}; its length is ${values.length}`,
      );
    }
    const row = JSON.parse(
      text.slice(lineStarts[index], lineStarts[index + 1]),
    );
    return decodeRow ? decodeRow(row) : row;
  });

  return index => (values[index] ??= readValue(index));
}

/**
 * Writes a hash table, in which a line is a bucket of tab-separated keys and JSON
 * values. A key must not contain a tab or a line break.
 */
export function packTable(rows: [key: string, value: unknown[]][]): string {
  const bucketCount = Math.ceil(rows.length / ROWS_PER_BUCKET);
  const buckets = new Array<string>(bucketCount).fill('\t');
  for (const [key, value] of rows) {
    buckets[hashText(key, bucketCount)] += `${key}\t${JSON.stringify(value)}\t`;
  }
  return buckets.join('\n');
}

/** Returns a function that finds the value of a key in a result of `packTable`. */
export function openPackedTable<Value extends unknown[]>(text: string) {
  const lineStarts = findLineStarts(text);
  return preventInlining((key: string): Value | null => {
    const line = hashText(key, lineStarts.length - 1);
    const bucket = text.substring(
      lineStarts[line] ?? 0,
      lineStarts[line + 1] ?? 0,
    );
    const keyField = `\t${key}\t`;
    const keyStart = bucket.indexOf(keyField);
    if (keyStart < 0) {
      return null;
    }
    const start = keyStart + keyField.length;
    return JSON.parse(bucket.substring(start, bucket.indexOf('\t', start)));
  });
}
