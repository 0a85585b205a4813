/** Points for a Phrase's count, which grow with its logarithm up to a limit. */
const COUNT_POINTS = [
  {minCount: 16, points: 14},
  {minCount: 8, points: 12},
  {minCount: 5, points: 10},
  {minCount: 3, points: 7},
  {minCount: 2, points: 4},
];

/** Returns SQL on `phrases` for the sort key of the order by usefulness. Known Phrases come last. */
export function createRankScoreSql(countSql: string): string {
  const cases = COUNT_POINTS.map(
    ({minCount, points}) => `WHEN ${countSql} >= ${minCount} THEN ${points}`,
  );
  return `iif(state = 'known', -1, usefulness + CASE ${cases.join(' ')} ELSE 0 END)`;
}
