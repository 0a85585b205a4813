import type {Section, SourceRecord} from '@phrasetrail/corpus';

/** Returns the index of the Section that contains the Sentence at `sentenceIndex`. */
export function findSectionIndex(
  sections: readonly Section[],
  sentenceIndex: number,
): number {
  const startedSections = sections.filter(
    section => section.firstSentenceIndex <= sentenceIndex,
  );
  return Math.max(startedSections.length - 1, 0);
}

/** Returns the half-open range of Sentence indexes, which is empty if there is no such Section. */
export function getSectionRange(
  {sections, sentenceCount}: Pick<SourceRecord, 'sections' | 'sentenceCount'>,
  sectionIndex: number,
): [start: number, end: number] {
  return [
    sections[sectionIndex]?.firstSentenceIndex ?? sentenceCount,
    sections[sectionIndex + 1]?.firstSentenceIndex ?? sentenceCount,
  ];
}
