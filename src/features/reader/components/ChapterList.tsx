import {useMemo} from 'react';

import type {Source} from '@core/corpus';

import {findChapter, formatPercent, listChapters} from '../logic/positions';
import {ContentsList} from './ContentsList';

interface Props {
  source: Source;
  currentSectionIndex: number;
  onSelect(sectionIndex: number): void;
}

export function ChapterList({
  source: {sections, sentenceCount},
  currentSectionIndex,
  onSelect,
}: Props) {
  const chapters = useMemo(() => listChapters(sections), [sections]);
  return (
    <ContentsList
      entries={chapters}
      currentEntry={findChapter(chapters, currentSectionIndex)}
      formatLocation={chapter =>
        formatPercent(chapter.firstSentenceIndex / sentenceCount)
      }
      onSelect={chapter => onSelect(chapter.sectionIndex)}
    />
  );
}
