import type {Database} from '../../database/database';
import type {Expression} from '../../extraction/expressionData';
import {createLexiconReader} from '../openLexicon';
import type {EntryAttributes, LexiconEntry} from '../types';
import {parseTranslation} from './chineseSenses';
import {createKeywordExtractor} from './keywords';
import {insertEntry, insertSense, insertSynset} from './lexiconTables';
import {createReadingFinder, findWordReading} from './pronunciation';

/** Gives the first sense of an expression the weight of a common WordNet sense. */
const FIRST_SENSE_TAG_COUNT = 1;

function getPartOfSpeech({kind}: Expression) {
  return kind === 'phrasalVerb' ? 'v' : null;
}

function buildEntry(
  expression: Expression,
  reading: string | null,
  baseEntry: EntryAttributes | null,
): LexiconEntry {
  const {lemma, kind, senses} = expression;
  const partOfSpeech = getPartOfSpeech(expression);
  const translation = parseTranslation(senses.map(({zh}) => zh).join(';'));
  return {
    lemma,
    headword: lemma,
    kind,
    reading,
    sensesZh: translation.senses.map(({glosses}) => ({partOfSpeech, glosses})),
    sensesEn: [{partOfSpeech, glosses: senses.map(({en}) => en)}],
    frequencyRank: baseEntry?.frequencyRank ?? null,
    examTags: baseEntry?.examTags ?? [],
    collinsStars: baseEntry?.collinsStars ?? 0,
    isOxfordCore: baseEntry?.isOxfordCore ?? false,
    isInWordNet: baseEntry?.isInWordNet ?? false,
    isProperName: false,
    isTechnical: false,
  };
}

/** Adds `expressions` as core entries. Their senses replace those of the dictionaries. */
export function insertExpressions(
  database: Database,
  expressions: Expression[],
): void {
  const base = createLexiconReader(database);
  const extractKeywords = createKeywordExtractor(base);
  const findReading = createReadingFinder(
    word => base.findEntry(word)?.reading ?? findWordReading(word, ''),
  );
  // WordNet's ids are positive, so these count down.
  let synsetId = 0;
  for (const expression of expressions) {
    const {lemma, senses} = expression;
    const entry = buildEntry(
      expression,
      findReading(lemma),
      base.findEntry(lemma),
    );
    insertEntry(database, entry, true);
    database.modify('DELETE FROM senses WHERE lemma = ?', [lemma]);
    for (const [position, {zh, en}] of senses.entries()) {
      synsetId -= 1;
      insertSynset(database, synsetId, {
        partOfSpeech: getPartOfSpeech(expression),
        lemmas: [lemma],
        definition: en,
        keywords: extractKeywords(`${lemma} ${en}`).join('\t'),
        relatedKeywords: '',
      });
      const tagCount = position === 0 ? FIRST_SENSE_TAG_COUNT : 0;
      insertSense(database, {
        lemma,
        position,
        synsetId,
        tagCount,
        meaningZh: zh,
      });
    }
  }
}
