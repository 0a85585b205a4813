import {useState} from 'react';

import {LookupSheet} from '@features/lookup';
import {usePushScreen} from '@core/navigation';
import type {NetworkNode} from '@core/network';

/** Opens a Phrase in Word detail, and any other node in `lookupSheet`, which the caller renders. */
export function useOpenNode() {
  const pushScreen = usePushScreen();
  const [text, setText] = useState<string | null>(null);
  return {
    openNode: ({phraseId, lemma}: NetworkNode) =>
      phraseId ? pushScreen('WordDetail', {phraseId}) : setText(lemma),
    lookupSheet: text !== null && (
      <LookupSheet
        target={{text, span: [0, text.length]}}
        onClose={() => setText(null)}
      />
    ),
  };
}
