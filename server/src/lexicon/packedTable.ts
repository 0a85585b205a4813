import {hashText} from './hashText';

/**
 * A read-only hash table as one string, which loads without creating an object
 * for each row. A line is a bucket of tab-separated keys and JSON values.
 */

const ROWS_PER_BUCKET = 4;

/** A key must not contain a tab or a line break. */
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
  const buckets = text.split('\n');
  return function findValue(key: string): Value | null {
    const bucket = buckets[hashText(key, buckets.length)] ?? '';
    const keyField = `\t${key}\t`;
    const keyStart = bucket.indexOf(keyField);
    if (keyStart < 0) {
      return null;
    }
    const start = keyStart + keyField.length;
    return JSON.parse(bucket.slice(start, bucket.indexOf('\t', start)));
  };
}
