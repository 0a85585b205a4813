/**
 * Searches a tab-separated list. Most lists are searched only a few times, so
 * this is faster than building a Set.
 */
export function hasKeyword(keywords: string, keyword: string): boolean {
  return (
    keywords.includes(keyword) && `\t${keywords}\t`.includes(`\t${keyword}\t`)
  );
}
