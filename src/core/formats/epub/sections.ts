import {
  MAX_HREF_LENGTH,
  MAX_SECTIONS_PER_SOURCE,
  type Section,
} from '@phrasetrail/corpus';

import type {ParsedDocument} from '../parsedDocument';
import type {ContentsEntry} from './contents';
import type {MarkupDocument} from './elements';
import type {SpineItem} from './epubPackage';
import {groupBy} from './groupBy';
import {findSentenceIndex, getBodySpan} from './locators';

/** The start of a chapter, as an offset in the body text of a spine item. */
export interface ChapterStart extends Omit<Section, 'firstSentenceIndex'> {
  spineIndex: number;
  offset: number;
}

/** Conversion tools write a single entry, "Start", for a book without contents. */
const MIN_CONTENTS_LENGTH = 2;

export function locateChapter(
  {title, depth, fragment}: ContentsEntry,
  spineIndex: number,
  {elementsById}: MarkupDocument,
): ChapterStart {
  const element =
    fragment &&
    fragment.length <= MAX_HREF_LENGTH &&
    elementsById.get(fragment);
  return element
    ? {title, depth, spineIndex, fragment, offset: element.start}
    : {title, depth, spineIndex, offset: 0};
}

function findHeadingChapters({
  sections,
  sentences,
}: ParsedDocument): ChapterStart[] {
  return sections.flatMap(({title, firstSentenceIndex}) => {
    const sentence = sentences[firstSentenceIndex];
    if (!title || !sentence?.locator) {
      return [];
    }
    const [offset] = getBodySpan(sentence);
    return {title, depth: 0, spineIndex: sentence.locator.spineIndex, offset};
  });
}

function chooseChapters(contents: ChapterStart[], document: ParsedDocument) {
  const headingChapters =
    contents.length < MIN_CONTENTS_LENGTH ? findHeadingChapters(document) : [];
  return headingChapters.length > contents.length ? headingChapters : contents;
}

/** Starts a Section at each chapter, and at each spine item that no chapter starts. */
export async function createBookSections(
  spine: SpineItem[],
  contents: ChapterStart[],
  document: ParsedDocument,
  yieldIfDue: () => Promise<void>,
): Promise<Section[]> {
  const {sentences} = document;
  const sections: Section[] = [];
  const chaptersByItem = groupBy(
    chooseChapters(contents, document),
    chapter => chapter.spineIndex,
  );
  let spareCount = MAX_SECTIONS_PER_SOURCE - spine.length;
  for (const {index: spineIndex} of spine) {
    const chapters = chaptersByItem.get(spineIndex) ?? [];
    const itemSections = chapters
      .sort((left, right) => left.offset - right.offset)
      .map(({offset, ...chapter}): Section => ({
        ...chapter,
        firstSentenceIndex: findSentenceIndex(sentences, spineIndex, offset),
      }));
    const firstSentenceIndex = findSentenceIndex(sentences, spineIndex, 0);
    if (itemSections[0]?.firstSentenceIndex !== firstSentenceIndex) {
      itemSections.unshift({title: null, firstSentenceIndex, spineIndex});
    }
    const keptSections = itemSections.slice(0, spareCount + 1);
    spareCount -= keptSections.length - 1;
    sections.push(...keptSections);
    await yieldIfDue();
  }
  return sections;
}
