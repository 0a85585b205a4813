import type {Database} from '../../database/database';
import type {GrammarCue} from '../grammarCues';
import {createLexiconReader} from '../openLexicon';
import type {SourceSynset, WordNet} from './wordNet';

const TRANSITIVE_FRAMES = [
  5, 8, 9, 10, 11, 14, 15, 16, 17, 18, 19, 20, 21, 24, 25, 30, 31,
];

/** WordNet numbers its verb frames: 26 is "Somebody ----s that CLAUSE". */
const FRAMES_BY_CUE: [GrammarCue, number[]][] = [
  ['<intransitive>', [1, 2, 3, 4, 12, 13, 22, 23, 27]],
  ['<object>', TRANSITIVE_FRAMES],
  ['<passive>', TRANSITIVE_FRAMES],
  ['<person>', [9, 10, 14, 17, 18, 20, 24, 25, 30]],
  ['<twoObjects>', [5, 14]],
  ['<objectAdjective>', [5]],
  ['<objectInfinitive>', [24, 25]],
  ['<adjective>', [6, 7]],
  ['<gerund>', [33]],
  ['<infinitive>', [28, 32, 35]],
  ['<clause>', [26, 29, 34]],
  ['<quotation>', [26]],
];

const WORD_WITH_PREPOSITION =
  /\b([a-z]+) (?=(about|against|as|at|for|from|in|into|of|on|over|through|to|with)\b)/g;

function listFrameCues({frames}: SourceSynset): GrammarCue[] {
  return FRAMES_BY_CUE.filter(([, numbers]) =>
    numbers.some(number => frames.includes(number)),
  ).map(([cue]) => cue);
}

/** Stores each synset's verb frames, and the prepositions that follow its words in its examples. */
export function insertComplements(database: Database, wordNet: WordNet): void {
  const {findBaseForms} = createLexiconReader(database);

  function listPrepositions({examples, lemmas}: SourceSynset): string[] {
    return [...examples.toLowerCase().matchAll(WORD_WITH_PREPOSITION)]
      .filter(([, word = '']) =>
        [word, ...findBaseForms(word)].some(form => lemmas.includes(form)),
      )
      .map(([, , preposition = '']) => preposition);
  }

  for (const synset of wordNet.synsets.values()) {
    const complements = new Set([
      ...listFrameCues(synset),
      ...listPrepositions(synset),
    ]);
    if (complements.size > 0) {
      database.modify('UPDATE synsets SET complements = ? WHERE id = ?', [
        [...complements].join('\t'),
        synset.id,
      ]);
    }
  }
}
