import type {Section, SeenRange, SourceRecord} from '@phrasetrail/corpus';

import {
  findSectionIndex,
  getSectionRange,
  type SentenceDetail,
} from '@core/corpus';

import type {PageLocation, PageTarget, TextPosition} from '../bridge';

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

/** Returns the title of the Section, or else of the nearest one before it. */
export function findChapterTitle(
  sections: Section[],
  sectionIndex: number,
): string | null {
  return findChapter(listChapters(sections), sectionIndex)?.title ?? null;
}

export function formatPercent(progress: number): string {
  return `${Math.round(progress * 100)}%`;
}

export function getSectionTarget(sectionIndex: number): PageTarget {
  return {sectionIndex, position: null, pageOffset: 0};
}

export function getPositionTarget(
  sections: Section[],
  position: TextPosition,
): PageTarget {
  const sectionIndex = findSectionIndex(sections, position.sentenceIndex);
  return {sectionIndex, position, pageOffset: 0};
}

/** A `progress` of 0 is the first page, which can be a cover without a Sentence. */
export function getProgressTarget(
  {sections, sentenceCount}: Pick<SourceRecord, 'sections' | 'sentenceCount'>,
  progress: number,
): PageTarget {
  const sentenceIndex = Math.min(
    Math.round(progress * sentenceCount),
    sentenceCount - 1,
  );
  return progress === 0
    ? getSectionTarget(0)
    : getPositionTarget(sections, {sentenceIndex, charOffset: 0});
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

/** Returns the Sentences that are on the page, whole or in part. */
export function getVisibleRange({start, end}: PageLocation): SeenRange {
  return [
    start.sentenceIndex,
    end.sentenceIndex + (end.charOffset > 0 ? 1 : 0),
  ];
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
