import type {Span} from '@phrasetrail/corpus';
import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';

import {getSectionRange, type Source} from '@core/corpus';
import {useSetting} from '@core/services';

import type {PageCommand, PageSentence} from '../bridge';
import {useSectionQuery} from '../logic/queries';
import {PageFallback} from './PageFallback';

export interface Highlight {
  sentenceIndex: number;
  /** The default is the whole Sentence. */
  span?: Span;
}

interface Props {
  source: Source;
  sectionIndex: number;
  highlight: Highlight | null;
  sendCommand(command: PageCommand): void;
}

function addHighlight(
  sentence: PageSentence,
  {span = [0, sentence.text.length]}: Highlight,
): PageSentence {
  return {
    ...sentence,
    marks: [...sentence.marks, {state: 'highlight', spans: [span]}],
  };
}

/** Keeps one Section of the page current while it is mounted. It is visible only if the read fails. */
export function SectionLoader({
  source,
  sectionIndex,
  highlight,
  sendCommand,
}: Props) {
  // A page under another screen cannot measure its text.
  const isFocused = useIsFocused();
  const query = useSectionQuery(source.id, sectionIndex, isFocused);
  const {data} = query;
  const showsMarks = useSetting('showsMarks');
  const [firstSentenceIndex] = getSectionRange(source, sectionIndex);

  useEffect(() => {
    if (data && isFocused) {
      const sentences = data
        .map(sentence => (showsMarks ? sentence : {...sentence, marks: []}))
        .map(sentence =>
          sentence.sentenceIndex === highlight?.sentenceIndex
            ? addHighlight(sentence, highlight)
            : sentence,
        );
      sendCommand({
        type: 'setSection',
        sectionIndex,
        firstSentenceIndex,
        sentences,
      });
    }
  }, [
    data,
    isFocused,
    showsMarks,
    highlight,
    sectionIndex,
    firstSentenceIndex,
    sendCommand,
  ]);

  useEffect(
    () => () => sendCommand({type: 'removeSection', sectionIndex}),
    [sectionIndex, sendCommand],
  );

  return query.isError && <PageFallback isError onRetry={query.refetch} />;
}
