import type {TextPosition} from './bridge';

export function comparePositions(
  first: TextPosition,
  second: TextPosition,
): number {
  return (
    first.sentenceIndex - second.sentenceIndex ||
    first.charOffset - second.charOffset
  );
}
