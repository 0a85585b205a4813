/** A capitalized word inside a sentence, or a speaker's label at its start. */
const NAME_USE = /(?<=[\p{Ll},] )\p{Lu}\p{Ll}+|^\p{Lu}\p{L}+(?=:)/gu;
const LOWERCASE_WORD = /(?<!\p{L})\p{Ll}+/gu;

function countMatches(texts: string[], pattern: RegExp): Map<string, number> {
  const counts = new Map<string, number>();
  for (const word of texts.flatMap(text => text.match(pattern) ?? [])) {
    const key = word.toLowerCase();
    counts.set(key, (counts.get(key) ?? 0) + 1);
  }
  return counts;
}

/** Returns, in lowercase, the words that `texts` write as a name more often than in lowercase. */
export function findNames(texts: string[]): Set<string> {
  const lowercaseCounts = countMatches(texts, LOWERCASE_WORD);
  return new Set(
    [...countMatches(texts, NAME_USE)]
      .filter(([key, count]) => count > (lowercaseCounts.get(key) ?? 0))
      .map(([key]) => key),
  );
}
