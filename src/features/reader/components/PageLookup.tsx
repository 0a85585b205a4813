import {useEffect, useState} from 'react';

import {
  LookupSheet,
  type LookupTarget,
  useLookupSheetHeight,
} from '@features/lookup';

import type {PageCommand} from '../bridge';

interface Props {
  target: LookupTarget;
  /** Of all that is below the page, without the bottom inset. */
  footerHeight: number;
  sendCommand(command: PageCommand): void;
  onClose(): void;
}

/** The Lookup sheet, whose entry the page marks and keeps visible above it. */
export function PageLookup({
  target,
  footerHeight,
  sendCommand,
  onClose,
}: Props) {
  const [spans, setSpans] = useState([target.span]);
  const coveredHeight = useLookupSheetHeight() - footerHeight;
  const {sentenceId} = target;

  useEffect(() => {
    const mark = sentenceId ? {sentenceId, spans, coveredHeight} : null;
    sendCommand({type: 'setLookupMark', mark});
  }, [sentenceId, spans, coveredHeight, sendCommand]);

  useEffect(
    () => () => sendCommand({type: 'setLookupMark', mark: null}),
    [sendCommand],
  );

  return (
    <LookupSheet target={target} onSpansChange={setSpans} onClose={onClose} />
  );
}
