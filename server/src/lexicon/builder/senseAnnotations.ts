import {z} from 'zod';

import type {Database} from '../../database/database';
import type {DataFile} from '../files';
import {
  chineseGlossSchema,
  cueListSchema,
  parseRows,
  partOfSpeechNameSchema,
} from './dataRows';
import type {WordNet} from './wordNet';

const annotationSchema = z.strictObject({
  word: z.string(),
  partOfSpeech: partOfSpeechNameSchema,
  senseNumber: z.coerce.number().int(),
  percentage: z.coerce.number().int().min(1).max(100),
  zh: chineseGlossSchema,
  cues: cueListSchema,
});

/** Gives each WordNet sense that a row of `files` names its share, its gloss and its cues. */
export function annotateSenses(
  database: Database,
  files: DataFile[],
  {sensesByLemma}: WordNet,
): void {
  for (const row of files.flatMap(file => parseRows(file, annotationSchema))) {
    const sense = sensesByLemma
      .get(row.word)
      ?.find(
        ({synset, senseNumber}) =>
          synset.partOfSpeech === row.partOfSpeech &&
          senseNumber === row.senseNumber,
      );
    if (!sense) {
      throw new Error(
        `WordNet has no sense ${row.senseNumber} of "${row.word}" (${row.partOfSpeech})`,
      );
    }
    database.modify(
      'UPDATE senses SET share = ?, meaning_zh = ?, cues = ? WHERE lemma = ? AND synset_id = ?',
      [
        row.percentage / 100,
        row.zh,
        row.cues.join('\t'),
        row.word,
        sense.synset.id,
      ],
    );
  }
}
