import {splitLongChapters} from '../document/sections';
import type {DocumentContent, DocumentOptions} from '../document/types';
import {countWords} from '../tokenize';
import {alignTranslations} from './alignTranslations';
import {joinCues} from './joinCues';
import type {SpeechCue, TimedText} from './types';

/** The pause that ends a paragraph shrinks from this to 0 as the paragraph grows. */
const PARAGRAPH_PAUSE_MS = 4000;
const MAX_PARAGRAPH_LENGTH = 450;

function listParagraphIndexes(sentences: SpeechCue[]): number[] {
  let paragraphIndex = -1;
  let paragraphLength = 0;
  return sentences.map(({text, startMs, boundary}, index) => {
    const pauseMs = startMs - (sentences[index - 1]?.endMs ?? -Infinity);
    const maxPauseMs =
      PARAGRAPH_PAUSE_MS * (1 - paragraphLength / MAX_PARAGRAPH_LENGTH);
    if (boundary === 'paragraph' || pauseMs > maxPauseMs) {
      paragraphIndex++;
      paragraphLength = 0;
    }
    paragraphLength += text.length;
    return paragraphIndex;
  });
}

/** Groups whole sentences into paragraphs and sections. */
export function layOutTranscript(
  cues: SpeechCue[],
  translations: (string | null)[] = [],
): DocumentContent {
  const paragraphIndexes = listParagraphIndexes(cues);
  const sentences = cues.map(({text, startMs, endMs}, index) => ({
    paragraphIndex: paragraphIndexes[index] ?? 0,
    isHeading: false,
    text,
    translation: translations[index] ?? null,
    startMs,
    endMs,
    audioPath: null,
    page: null,
    locator: null,
  }));
  const chapters = [{title: null, firstSentenceIndex: 0}];
  return {
    sentences,
    sections: splitLongChapters(chapters, sentences),
    wordCount: cues.reduce((sum, {text}) => sum + countWords(text), 0),
  };
}

/**
 * Turns timed speech and its Chinese translation into sentences and sections.
 * Returns null if there are more than `options.maxSentenceCount` sentences.
 */
export async function buildTranscript(
  speech: SpeechCue[],
  translation: TimedText[],
  options: DocumentOptions,
): Promise<DocumentContent | null> {
  const cues = await joinCues(speech, options);
  if (cues.length > options.maxSentenceCount) {
    return null;
  }
  const translations = alignTranslations(
    cues,
    translation,
    options.maxSentenceLength,
  );
  await options.yieldIfDue();
  return layOutTranscript(cues, translations);
}
