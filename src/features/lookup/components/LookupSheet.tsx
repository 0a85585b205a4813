import type {Span} from '@phrasetrail/corpus';
import {type ReactNode, useEffect, useEffectEvent, useState} from 'react';
import {View} from 'react-native';

import {Sheet} from '@ui/overlays';
import {useServices, useSetting} from '@core/services';

import {
  type Candidate,
  createContext,
  type LookupTarget,
} from '../logic/candidates';
import {useAutoPronounce} from '../logic/pronunciation';
import {useContentHeight} from '../logic/sheetLayout';
import {useCandidates} from '../logic/useCandidates';
import {CandidatePills} from './CandidatePills';
import {EntryView} from './EntryView';
import {MissingDefinition} from './MissingDefinition';

/** Why there is no candidate, by the status of the query for Occurrences. */
const EMPTY_STATUSES = {
  pending: 'loading',
  error: 'failed',
  success: 'invalidText',
} as const;

interface Props {
  target: LookupTarget;
  /** Shown above the sheet. */
  accessory?: ReactNode;
  onClose(): void;
  /** Receives the spans in `target.text` of the entry on show. */
  onSpansChange?(spans: Span[]): void;
}

function getLabel({match, lemma}: Candidate): string {
  return match?.entry.headword ?? lemma;
}

function LookupContent({
  target,
  onSpansChange,
}: Pick<Props, 'target' | 'onSpansChange'>) {
  const height = useContentHeight();
  const [language, setLanguage] = useState(useSetting('explanationLang'));
  const [selectedIndex, setSelectedIndex] = useState(0);
  const {candidates = [], occurrencesQuery, textQuery} = useCandidates(target);
  const candidate = candidates[selectedIndex] ?? candidates[0];

  const isProvisional = candidate?.origin === 'text' && textQuery.isPending;
  useAutoPronounce(
    candidate && !isProvisional ? getLabel(candidate) : undefined,
  );

  const reportSpans = useEffectEvent(() =>
    onSpansChange?.(candidate?.spans ?? [target.span]),
  );
  const spansKey = candidate?.spans.join();
  useEffect(() => {
    reportSpans();
  }, [spansKey]);

  if (!candidate) {
    return (
      <View style={{height}}>
        <MissingDefinition
          status={EMPTY_STATUSES[occurrencesQuery.status]}
          onRetry={() => occurrencesQuery.refetch()}
        />
      </View>
    );
  }
  return (
    <EntryView
      key={candidate.lemma}
      candidate={candidate}
      context={createContext(target, candidate.spans)}
      textQuery={textQuery}
      language={language}
      onLanguageChange={setLanguage}
      candidatePills={
        candidates.length > 1 && (
          <CandidatePills
            labels={candidates.map(getLabel)}
            selectedIndex={candidates.indexOf(candidate)}
            onSelect={setSelectedIndex}
          />
        )
      }
    />
  );
}

/** Explains a tapped word, a selection or typed words, and saves them to the corpus. */
export function LookupSheet({accessory, onClose, ...props}: Props) {
  const {playback} = useServices();
  useEffect(() => playback.suspend(), [playback]);

  return (
    <Sheet accessory={accessory} onClose={onClose}>
      <LookupContent key={JSON.stringify(props.target)} {...props} />
    </Sheet>
  );
}
