import {createReadStream} from 'node:fs';
import {createRequire} from 'node:module';

import {createLemmaKey} from '@phrasetrail/corpus';
import Papa from 'papaparse';

import {DOMAIN_LABEL} from './chineseSenses';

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
  /** Present on a row whose translation is the project's own. */
  revision?: {definitionEn?: string};
}

const MAX_TERM_WORD_RANK = 8000;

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

/** Much of ECDICT is compounds such as "ammonium arsenate", whose words have entries. */
function isJargon(
  lemma: string,
  row: EcdictRow,
  rows: Map<string, EcdictRow>,
): boolean {
  if (!lemma.includes(' ') || !DOMAIN_LABEL.test(row.translation.trimStart())) {
    return false;
  }
  return lemma
    .split(' ')
    .some(
      word =>
        (getFrequencyRank(rows.get(word)) ?? Infinity) > MAX_TERM_WORD_RANK,
    );
}

/** Reads ECDICT by lemma key. */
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
  for (const [lemma, row] of rows) {
    if (isJargon(lemma, row, rows)) {
      rows.delete(lemma);
    }
  }
  return rows;
}
