import {createLemmaKey, MAX_LEMMA_LENGTH} from '@phrasetrail/corpus';

const ENGLISH_LETTER = /[a-z]/;
const HAN_CHARACTER = /[\u3400-\u9fff]/;

/** Returns the English word or phrase in `searchText`, or null if it cannot be a lemma. */
export function getLookupText(searchText: string): string | null {
  const text = createLemmaKey(searchText);
  const isEnglish = ENGLISH_LETTER.test(text) && !HAN_CHARACTER.test(text);
  return isEnglish && text.length <= MAX_LEMMA_LENGTH ? text : null;
}
