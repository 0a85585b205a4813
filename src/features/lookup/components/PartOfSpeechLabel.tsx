import type {PartOfSpeech} from '@phrasetrail/corpus';

import {Text} from '@ui/components';

/** The abbreviation that precedes a gloss inside a Text. */
export function PartOfSpeechLabel({
  partOfSpeech,
}: {
  partOfSpeech?: PartOfSpeech | null;
}) {
  return partOfSpeech ? (
    <Text variant="label" color="text-muted">{`${partOfSpeech}.  `}</Text>
  ) : null;
}
