import {truncateText} from '../limitLength';
import type {Segment} from './segments';
import type {
  Block,
  DocumentOptions,
  DocumentSection,
  DocumentSentence,
} from './types';

const MAX_SENTENCES_PER_SECTION = 400;
/** How many sentences a section's end moves back to keep a paragraph whole. */
const MAX_PARAGRAPH_SEARCH = 50;

/** Returns the last heading and the subheading below it: "Chapter 2: The Storm". */
function createChapterTitle(headings: Block[]): string | null {
  const index = headings.map(({kind}) => kind).lastIndexOf('heading');
  const heading = headings[index];
  const subheading = headings[index + 1];
  if (!heading) {
    return null;
  }
  return subheading
    ? `${heading.text.replace(/[.:]$/, '')}: ${subheading.text}`
    : heading.text;
}

/** Consecutive headings start one chapter, so every chapter has body text. */
function findChapters(segments: Segment[], maxTitleLength: number) {
  const chapters: DocumentSection[] = [];
  let headings: Block[] = [];
  let firstSentenceIndex = 0;
  let sentenceCount = 0;
  for (const {block, sentences} of segments) {
    sentenceCount += sentences.length;
    if (block.kind === 'paragraph') {
      const title = createChapterTitle(headings);
      if (title !== null) {
        chapters.push({
          title: truncateText(title, maxTitleLength),
          firstSentenceIndex,
        });
      }
      headings = [];
      firstSentenceIndex = sentenceCount;
    } else if (headings[headings.length - 1] !== block) {
      headings.push(block);
    }
  }
  return chapters;
}

function findTitledChapters(segments: Segment[], maxTitleLength: number) {
  const chapters: DocumentSection[] = [];
  let firstSentenceIndex = 0;
  segments.forEach(({block, sentences}, index) => {
    if (block.sectionTitle && block !== segments[index - 1]?.block) {
      const title = truncateText(block.sectionTitle, maxTitleLength);
      chapters.push({title, firstSentenceIndex});
    }
    firstSentenceIndex += sentences.length;
  });
  return chapters;
}

function findParagraphStart(sentences: DocumentSentence[], index: number) {
  for (let start = index; start > index - MAX_PARAGRAPH_SEARCH; start--) {
    if (
      sentences[start - 1]?.paragraphIndex !== sentences[start]?.paragraphIndex
    ) {
      return start;
    }
  }
  return index;
}

/** Divides each long chapter into sections of about equal size. */
export function splitLongChapters(
  chapters: DocumentSection[],
  sentences: DocumentSentence[],
): DocumentSection[] {
  return chapters.flatMap((chapter, index) => {
    const sections = [chapter];
    const end = chapters[index + 1]?.firstSentenceIndex ?? sentences.length;
    let start = chapter.firstSentenceIndex;
    while (end - start > MAX_SENTENCES_PER_SECTION) {
      const sectionCount = Math.ceil((end - start) / MAX_SENTENCES_PER_SECTION);
      const sectionSize = Math.ceil((end - start) / sectionCount);
      start = findParagraphStart(sentences, start + sectionSize);
      sections.push({title: null, firstSentenceIndex: start});
    }
    return sections;
  });
}

export function createSections(
  segments: Segment[],
  sentences: DocumentSentence[],
  {maxSectionCount, maxTitleLength}: DocumentOptions,
): DocumentSection[] {
  // Half of the limit is reserved for the continuations of long chapters.
  const maxChapterCount = Math.ceil(maxSectionCount / 2);
  const chapters = segments.some(({block}) => block.sectionTitle)
    ? findTitledChapters(segments, maxTitleLength)
    : findChapters(segments, maxTitleLength);
  if (chapters[0]?.firstSentenceIndex !== 0) {
    chapters.unshift({title: null, firstSentenceIndex: 0});
  }
  return splitLongChapters(chapters.slice(0, maxChapterCount), sentences);
}
