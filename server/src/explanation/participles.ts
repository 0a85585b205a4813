import type {Lexicon} from '../lexicon/types';

/** More frequent participles, such as "interesting", are words of their own. */
const MIN_RARE_RANK = 11_000;
/** In WordNet's tagged corpus. The verb "to floor" is too rare to explain "flooring". */
const MIN_VERB_COUNT = 10;

/** Returns the common verb of which the rare headword `lemma` is a participle. Dictionaries gloss only its odd uses. */
export function findParticipleVerb(
  lexicon: Lexicon,
  lemma: string,
): string | undefined {
  const entry = lexicon.findEntry(lemma);
  const isRareParticiple =
    /^[a-z]+(ing|ed)$/.test(lemma) &&
    entry?.level === null &&
    (entry.frequencyRank ?? Infinity) >= MIN_RARE_RANK;
  return isRareParticiple
    ? lexicon
        .findBaseForms(lemma)
        .find(
          verb => (lexicon.findEntry(verb)?.tagCounts.v ?? 0) >= MIN_VERB_COUNT,
        )
    : undefined;
}
