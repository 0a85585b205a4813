import type {LexiconReader, WordSense} from './types';

/** Returns the senses that `lemma` has in data/lexicon. It queries none for a dictionary's entry. */
export function findDataSenses(
  lexicon: Pick<LexiconReader, 'findEntry' | 'findWordSenses'>,
  lemma: string,
): WordSense[] {
  return lexicon.findEntry(lemma)?.level
    ? lexicon.findWordSenses(lemma).filter(({level}) => level !== null)
    : [];
}
