import type {Database} from '../../database/database';
import {createFormRecord} from '../../extraction/tagging/formRecord';
import {createLexiconReader} from '../openLexicon';

/** The order puts the frequent forms on the same pages of the file. */
const SELECT_RANKED_FORMS = `
  WITH ranked AS (
    SELECT lemma, frequency_rank FROM entries WHERE frequency_rank IS NOT NULL
  )
  SELECT form FROM (
    SELECT lemma AS form, frequency_rank FROM ranked
    UNION ALL
    SELECT form, frequency_rank FROM inflections JOIN ranked USING (lemma)
  ) GROUP BY form ORDER BY min(frequency_rank)`;

/** Stores the record of each form of a ranked word, so that the tagger reads one row and no entries. */
export function insertFormRecords(database: Database): void {
  const lexicon = createLexiconReader(database);
  for (const {form} of database.selectAll<{form: string}>(
    SELECT_RANKED_FORMS,
  )) {
    database.modify('INSERT INTO form_records VALUES (?, ?)', [
      form,
      JSON.stringify(createFormRecord(lexicon, form)),
    ]);
  }
}
