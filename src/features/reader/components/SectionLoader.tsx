import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';

import type {PageCommand, PageSentence} from '../bridge';
import {useSectionQuery} from '../logic/queries';
import {PageFallback} from './PageFallback';

interface Props {
  sourceId: string;
  sectionIndex: number;
  highlightedSentenceIndex?: number;
  sendCommand(command: PageCommand): void;
}

function addHighlight(sentence: PageSentence): PageSentence {
  return {
    ...sentence,
    marks: [
      ...sentence.marks,
      {state: 'highlight', spans: [[0, sentence.text.length]]},
    ],
  };
}

/** Keeps one Section of the page current while it is mounted. It is visible only if the read fails. */
export function SectionLoader({
  sourceId,
  sectionIndex,
  highlightedSentenceIndex,
  sendCommand,
}: Props) {
  // A page under another screen cannot measure its text.
  const isFocused = useIsFocused();
  const query = useSectionQuery(sourceId, sectionIndex, isFocused);
  const {data} = query;

  useEffect(() => {
    if (data && isFocused) {
      const sentences = data.map(sentence =>
        sentence.sentenceIndex === highlightedSentenceIndex
          ? addHighlight(sentence)
          : sentence,
      );
      sendCommand({type: 'setSection', sectionIndex, sentences});
    }
  }, [data, isFocused, highlightedSentenceIndex, sectionIndex, sendCommand]);

  useEffect(
    () => () => sendCommand({type: 'removeSection', sectionIndex}),
    [sectionIndex, sendCommand],
  );

  return query.isError && <PageFallback isError onRetry={query.refetch} />;
}
