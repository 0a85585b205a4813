import type {Section} from '@phrasetrail/corpus';
import {splitLongChapters} from '@phrasetrail/text';

import type {ParsedDocument, ParsedSentence} from '../parsedDocument';
import type {SpineItem} from './epubPackage';
import {groupBy} from './groupBy';
import {MAX_CHAPTER_COUNT} from './limits';
import {findSentenceIndex, getBodySpan} from './locators';

export type ChapterStart = Required<Omit<Section, 'firstSentenceIndex'>>;

/** Conversion tools write a single entry, "Start", for a book without contents. */
const MIN_CONTENTS_LENGTH = 2;

function getSentenceStart(sentence: ParsedSentence | undefined) {
  return {
    spineIndex: sentence?.locator?.spineIndex ?? 0,
    textOffset: sentence ? getBodySpan(sentence)[0] : 0,
  };
}

function findHeadingChapters({
  sections,
  sentences,
}: ParsedDocument): ChapterStart[] {
  return sections.flatMap(({title, firstSentenceIndex}) =>
    title
      ? {title, depth: 0, ...getSentenceStart(sentences[firstSentenceIndex])}
      : [],
  );
}

function chooseChapters(contents: ChapterStart[], document: ParsedDocument) {
  const headingChapters =
    contents.length < MIN_CONTENTS_LENGTH ? findHeadingChapters(document) : [];
  return headingChapters.length > contents.length ? headingChapters : contents;
}

/** Returns at least one Section. The first starts at the top of the document. */
function createItemSections(
  spineIndex: number,
  chapters: ChapterStart[],
  sentences: ParsedSentence[],
): Section[] {
  const firstSentenceIndex = findSentenceIndex(sentences, spineIndex, 0);
  const documentStart = {spineIndex, textOffset: 0, firstSentenceIndex};
  const sections = [...chapters]
    .sort((left, right) => left.textOffset - right.textOffset)
    .map(chapter => {
      const index = findSentenceIndex(
        sentences,
        spineIndex,
        chapter.textOffset,
      );
      return index === firstSentenceIndex
        ? {...chapter, ...documentStart}
        : {...chapter, firstSentenceIndex: index};
    });
  return sections[0]?.textOffset === 0
    ? sections
    : [{title: null, ...documentStart}, ...sections];
}

/** Starts a Section at each spine item and each chapter, and divides long ones. */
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
  for (const [itemIndex, {index: spineIndex}] of spine.entries()) {
    const chapters = chaptersByItem.get(spineIndex) ?? [];
    const laterItemCount = spine.length - itemIndex - 1;
    const maxCount = MAX_CHAPTER_COUNT - sections.length - laterItemCount;
    sections.push(
      ...createItemSections(spineIndex, chapters, sentences).slice(0, maxCount),
    );
    await yieldIfDue();
  }
  return splitLongChapters(sections, sentences).map(section => ({
    ...getSentenceStart(sentences[section.firstSentenceIndex]),
    ...section,
  }));
}
