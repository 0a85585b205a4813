import {isDeepStrictEqual} from 'node:util';

import type {Database} from '../../database/database';
import {createFormRecord} from '../../extraction/tagging/formRecord';
import type {Analysis} from '../../extraction/tagging/tags';
import {insertExtractionTable} from '../extractionTables';
import {type FormRow, loadWordIdFinder} from '../formTable';
import {createLexiconReader} from '../openLexicon';
import {packList, packTable} from '../packedTable';
import {createValuePool} from './valuePool';

/** The order keeps the analyses of the frequent forms together in memory. */
const SELECT_FORMS = `
  WITH words AS (
    SELECT lemma, frequency_rank FROM entries
    WHERE frequency_rank IS NOT NULL  OR lemma NOT LIKE '% %'
  )
  SELECT form FROM (
    SELECT lemma AS form, frequency_rank FROM words
    UNION ALL
    SELECT form, frequency_rank FROM inflections JOIN words USING (lemma)
  ) GROUP BY form ORDER BY min(frequency_rank) NULLS LAST`;

/** Stores the record of each form of a single word or a ranked entry, so that the tagger reads no entries for it. */
export function insertFormRecords(database: Database): void {
  const lexicon = {
    ...createLexiconReader(database),
    findWordId: loadWordIdFinder(database),
  };
  const analyses = createValuePool<Analysis>();
  const analysisLists = createValuePool<number[]>();

  function createFormRow(form: string): FormRow {
    const record = createFormRecord(lexicon, form);
    const {forms, formIds, contentLemmas} = record;
    const baseForms = record.baseForms.length > 0 ? record.baseForms : null;
    return [
      forms,
      formIds.length > 0 ? formIds : null,
      baseForms,
      isDeepStrictEqual(contentLemmas, baseForms ?? forms)
        ? null
        : contentLemmas,
      forms.indexOf(record.defaultLemma),
      analysisLists.addValue(record.analyses.map(analyses.addValue)),
      record.isProperName ? 1 : 0,
      record.hyphenatedIdiom,
    ];
  }

  const table = packTable(
    database
      .selectAll<{form: string}>(SELECT_FORMS)
      .filter(({form}) => !form.endsWith("'s"))
      .map(({form}) => [form, createFormRow(form)]),
  );
  insertExtractionTable(database, 'forms', table);
  insertExtractionTable(database, 'analyses', JSON.stringify(analyses.values));
  insertExtractionTable(
    database,
    'analysisLists',
    packList(analysisLists.values),
  );
}
