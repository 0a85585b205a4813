import {PARTS_OF_SPEECH} from '@phrasetrail/corpus';

/** Imported word lists also use these abbreviations. */
const LABELS = [...PARTS_OF_SPEECH, 'vt', 'vi', 'a', 'ad'];
const LEADING_LABEL = new RegExp(`^(?:${LABELS.join('|')})\\. `);

/** Splits "n. 节奏" into "n. " and "节奏". `label` is empty if `definition` has none. */
export function splitPartOfSpeech(definition: string) {
  const label = LEADING_LABEL.exec(definition)?.[0] ?? '';
  return {label, glosses: definition.slice(label.length)};
}
