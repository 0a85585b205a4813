import {FUNCTION_WORDS} from '../../extraction/wordLists';
import {memoize} from '../memoize';
import type {LexiconReader} from '../types';
import type {SourceSynset, WordNet} from './wordNet';

const BRITISH_SPELLINGS: [RegExp, string][] = [
  [/(?<=..)or(?=(s|ed|ite|able)?$)/, 'our'],
  [/(?<=[iy])z(?=e$|ation$)/, 's'],
  [/(?<=[tb])er$/, 're'],
  [/ense$/, 'ence'],
  [/(?<=gram)$/, 'me'],
  [/(?<=^gr)ay/, 'ey'],
  [/(?<=^pl)ow/, 'ough'],
  [/(?<=^m)old/, 'ould'],
  [/(?<=^pract)ice/, 'ise'],
];

const REGULAR_ENDING = /(s|ed|ing)$/;

const MAX_HYPERNYM_DEPTH = 3;
const MAX_HYPONYM_RANK = 15_000;
/** A cue with more hyponyms, such as "activity", is too general to extend. */
const MAX_HYPONYM_COUNT = 90;
const COMMON_SENSE_COUNT = 2;

export type WordVariants = ReturnType<typeof createWordVariants>;

/** Maps each word to the common words whose first sense is one of its common senses, or a kind of one. */
function collectHyponyms(lexicon: LexiconReader, wordNet: WordNet) {
  function listHypernyms(synset: SourceSynset, depth: number): string[] {
    const lemmas = synset.lemmas.filter(lemma =>
      wordNet.sensesByLemma
        .get(lemma)
        ?.slice(0, synset.partOfSpeech === 'n' ? COMMON_SENSE_COUNT : 1)
        .some(sense => sense.synset === synset),
    );
    const hasParents = depth > 0 && synset.partOfSpeech === 'n';
    const parents = hasParents
      ? synset.broaderIds.flatMap(id => wordNet.synsets.get(id) ?? [])
      : [];
    return lemmas.concat(
      parents.flatMap(parent => listHypernyms(parent, depth - 1)),
    );
  }

  const hyponyms = new Map<string, Set<string>>();
  for (const [lemma, [firstSense]] of wordNet.sensesByLemma) {
    const rank = /^[a-z]+$/.test(firstSense?.word ?? '')
      ? lexicon.findEntry(lemma)?.frequencyRank
      : null;
    if (
      firstSense &&
      rank &&
      rank <= MAX_HYPONYM_RANK &&
      !FUNCTION_WORDS.has(lemma)
    ) {
      for (const hypernym of listHypernyms(
        firstSense.synset,
        MAX_HYPERNYM_DEPTH,
      )) {
        hyponyms.set(
          hypernym,
          (hyponyms.get(hypernym) ?? new Set<string>()).add(lemma),
        );
      }
    }
  }
  return hyponyms;
}

/** Extends the words of the data files, which are American and few. */
export function createWordVariants(lexicon: LexiconReader, wordNet: WordNet) {
  const hyponyms = collectHyponyms(lexicon, wordNet);

  /** Returns `word`, and its British spelling if WordNet has that as a synonym. */
  const listSpellings = memoize(word => {
    const synonyms = (wordNet.sensesByLemma.get(word) ?? []).flatMap(
      ({synset}) => synset.lemmas,
    );
    const spellings = BRITISH_SPELLINGS.map(([american, british]) =>
      word.replace(american, british),
    ).filter(spelling => synonyms.includes(spelling));
    return [...new Set([word, ...spellings])];
  });

  /** An irregular form with its own entry means that entry: "crew" is no past of "crow". */
  function isBaseForm(cue: string): boolean {
    const entry = lexicon.findEntry(cue);
    return (
      FUNCTION_WORDS.has(cue) ||
      (entry !== null && (entry.isOxfordCore || !REGULAR_ENDING.test(cue)))
    );
  }

  return {
    listSpellings,
    /** Returns `cues` with their base forms and British spellings. */
    listForms: (cues: string[]) =>
      cues
        .flatMap(cue =>
          isBaseForm(cue)
            ? cue
            : [cue, ...lexicon.findBaseForms(cue).slice(0, 1)],
        )
        .flatMap(listSpellings),
    /** Returns the synonyms of `cues` and their kinds: "kitchen" for "room". */
    listHyponyms: (cues: string[]) =>
      cues.flatMap(cue => {
        const words = [...(hyponyms.get(cue) ?? [])];
        return words.length > MAX_HYPONYM_COUNT || FUNCTION_WORDS.has(cue)
          ? []
          : words;
      }),
  };
}
