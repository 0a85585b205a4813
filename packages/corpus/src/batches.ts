/** The row count of one transaction in a bulk write, small enough not to delay other work. */
export const BATCH_SIZE = 100;

export function splitIntoBatches<Item>(
  items: readonly Item[],
  batchSize = BATCH_SIZE,
): Item[][] {
  const batches: Item[][] = [];
  for (let start = 0; start < items.length; start += batchSize) {
    batches.push(items.slice(start, start + batchSize));
  }
  return batches;
}
