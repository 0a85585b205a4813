/** Numbers distinct values, so that the rows of a table can share them. */
export function createValuePool<Value>() {
  const values: Value[] = [];
  const indexesByJson = new Map<string, number>();

  /** Returns the index in `values` of an equal value, which is added if it is new. */
  function addValue(value: Value): number {
    const json = JSON.stringify(value);
    const index = indexesByJson.get(json) ?? values.push(value) - 1;
    indexesByJson.set(json, index);
    return index;
  }

  return {values, addValue};
}
