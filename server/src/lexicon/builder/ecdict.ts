import {createReadStream} from 'node:fs';
import {createRequire} from 'node:module';

import {createLemmaKey} from '@phrasetrail/corpus';
import Papa from 'papaparse';

import {readGlossLines} from '../files';

export interface EcdictRow {
  word: string;
  phonetic: string;
  translation: string;
  collins: string;
  oxford: string;
  tag: string;
  bnc: string;
  frq: string;
  /** Inflections, such as "p:went/d:gone". "0:go" names the base form. */
  exchange: string;
  /** Present on a row whose translation comes from data/glosses. */
  revision?: {definitionEn: string};
}

export function createEmptyRow(word: string): EcdictRow {
  return {
    word,
    phonetic: '',
    translation: '',
    collins: '',
    oxford: '',
    tag: '',
    bnc: '',
    frq: '',
    exchange: '',
  };
}

export function getFrequencyRank(row: EcdictRow | undefined): number | null {
  return Number(row?.frq) || Number(row?.bnc) || null;
}

function applyRevisedGlosses(rows: Map<string, EcdictRow>): void {
  for (const line of readGlossLines()) {
    const [word = '', translation = '', definitionEn = ''] = line.split('\t');
    const lemma = createLemmaKey(word);
    const row = rows.get(lemma) ?? createEmptyRow(word);
    rows.set(lemma, {...row, word, translation, revision: {definitionEn}});
  }
}

/** Reads ECDICT by lemma key, with the revised glosses in place of its own. */
export async function readEcdict(): Promise<Map<string, EcdictRow>> {
  const filePath = createRequire(import.meta.url).resolve(
    'ecdict/assets/ecdict.csv',
  );
  const rows = new Map<string, EcdictRow>();
  await new Promise((resolve, reject) => {
    Papa.parse<EcdictRow>(createReadStream(filePath, 'utf8'), {
      header: true,
      skipEmptyLines: true,
      chunk({data}) {
        for (const row of data) {
          rows.set(createLemmaKey(row.word), row);
        }
      },
      complete: resolve,
      error: reject,
    });
  });
  applyRevisedGlosses(rows);
  return rows;
}
