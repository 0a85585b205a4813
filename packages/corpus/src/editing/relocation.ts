import type {
  CardContext,
  OccurrenceRecord,
  Position,
  SentenceRecord,
} from '../records';
import {mapSpans} from './mapSpans';

/** Whichever side replaces a transcript applies these rules. */

/** A score is the Dice coefficient of two sentences' words, plus a bonus for a similar time. */
const MIN_SCORE = 0.55;
const MAX_TIME_BONUS = 0.3;
/** The bonus is halved at this distance. */
const TIME_SCALE_MS = 15_000;

interface Relocation {
  context: CardContext;
  occurrence: Omit<OccurrenceRecord, 'id' | 'phraseId'>;
}

export function relocatePosition(
  position: Position,
  oldSentences: SentenceRecord[],
  newSentences: SentenceRecord[],
): Position {
  const timeMs =
    position.timeMs ?? oldSentences[position.sentenceIndex]?.startMs ?? 0;
  const startedCount = newSentences.filter(
    ({startMs}) => (startMs ?? 0) <= timeMs,
  ).length;
  const sentenceIndex = Math.max(startedCount - 1, 0);
  return {...position, sentenceIndex, charOffset: 0};
}

/** Returns a function that links a Card to the most similar new Sentence that has its words, if there is one. */
export function createCardRelocator(
  oldSentences: SentenceRecord[],
  newSentences: SentenceRecord[],
  tokenize: (text: string) => {text: string}[],
): (context: CardContext, isSnippet: boolean) => Relocation | null {
  const oldSentencesById = new Map(oldSentences.map(old => [old.id, old]));
  const candidates = newSentences.map(sentence => ({
    sentence,
    words: collectWords(sentence.text),
  }));

  function collectWords(text: string): Set<string> {
    const tokens = tokenize(text.toLowerCase().replaceAll('’', "'"));
    return new Set(tokens.map(token => token.text));
  }

  function findLocation(context: CardContext, isSnippet: boolean) {
    const oldSentence = oldSentencesById.get(context.sentenceId ?? '');
    // A snippet can span several Sentences, and is located by its first.
    const oldText = isSnippet && oldSentence ? oldSentence.text : context.text;
    const oldWords = [...collectWords(oldText)];
    const oldStartMs = oldSentence?.startMs ?? Infinity;
    const matches = candidates.flatMap(({sentence, words}) => {
      const sharedCount = oldWords.filter(word => words.has(word)).length;
      const distanceMs = Math.abs((sentence.startMs ?? 0) - oldStartMs);
      const score =
        (2 * sharedCount) / (oldWords.length + words.size) +
        MAX_TIME_BONUS / (1 + distanceMs / TIME_SCALE_MS);
      return score >= MIN_SCORE ? [{sentence, score}] : [];
    });
    for (const {sentence} of matches.sort((a, b) => b.score - a.score)) {
      const spans = mapSpans(
        context.spans,
        context.text,
        sentence.text,
        isSnippet,
      );
      if (spans) {
        return {sentence, spans};
      }
    }
    return null;
  }

  return function relocateCard(context, isSnippet) {
    const location = findLocation(context, isSnippet);
    if (!location) {
      return null;
    }
    const {sentence, spans} = location;
    const {id: sentenceId, sourceId, sentenceIndex} = sentence;
    const {meaningZh, meaningEn} = context;
    const charStart = spans[0]?.[0] ?? 0;
    const copy = !isSnippet && {
      previousText: newSentences[sentenceIndex - 1]?.text ?? null,
      text: sentence.text,
      nextText: newSentences[sentenceIndex + 1]?.text ?? null,
      translation: sentence.translation,
      spans,
    };
    return {
      context: {...context, ...copy, sentenceId, sentenceIndex},
      occurrence: {
        sentenceId,
        sourceId,
        charStart,
        spans,
        meaningZh,
        meaningEn,
      },
    };
  };
}
