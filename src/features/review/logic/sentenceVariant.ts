import type {TextVariant} from '@ui/components';

/** A longer sentence takes the smaller type size, so that it fits the card. */
const MAX_LARGE_SENTENCE_LENGTH = 110;

export function getSentenceVariant(text: string): TextVariant {
  return text.length > MAX_LARGE_SENTENCE_LENGTH ? 'study' : 'studyLarge';
}
