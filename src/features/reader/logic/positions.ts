import type {Section, SourceRecord} from '@phrasetrail/corpus';

import {getSectionRange, type SentenceDetail} from '@core/corpus';

import type {PageLocation, TextPosition} from '../bridge';

export interface Chapter extends Section {
  sectionIndex: number;
}

/** Omits the untitled Sections that continue a long chapter. */
export function listChapters(sections: Section[]): Chapter[] {
  return sections
    .map((section, sectionIndex) => ({...section, sectionIndex}))
    .filter(({title, sectionIndex}) => title !== null || sectionIndex === 0);
}

export function findChapter(
  chapters: Chapter[],
  sectionIndex: number,
): Chapter | undefined {
  return chapters.filter(chapter => chapter.sectionIndex <= sectionIndex).pop();
}

/** Returns the share of the Source before the page, or 1 on its last page. */
export function computeProgress(
  source: Pick<SourceRecord, 'sections' | 'sentenceCount'>,
  {sectionIndex, pageIndex, pageCount, position}: PageLocation,
): number {
  const [, sectionEnd] = getSectionRange(source, sectionIndex);
  const isLastPage =
    sectionEnd === source.sentenceCount && pageIndex === pageCount - 1;
  return isLastPage ? 1 : position.sentenceIndex / source.sentenceCount;
}

/** Returns the position of `phraseId` in `sentence`, or else of its first saved Phrase, or else its start. */
export function getSentencePosition(
  {sentenceIndex, occurrences}: SentenceDetail,
  phraseId?: string,
): TextPosition {
  const occurrence =
    occurrences.find(({phrase}) => phrase.id === phraseId) ??
    occurrences.find(({phrase}) => phrase.state === 'saved');
  return {sentenceIndex, charOffset: occurrence?.charStart ?? 0};
}
