import {mapSpans, type SentenceRecord} from '@phrasetrail/corpus';
import {tokenize} from '@phrasetrail/text';

import {createTimeSlicer} from '@core/async';
import {
  createId,
  insertSyncedRecords,
  type Transaction,
  updateSyncedRecord,
} from '@core/db';

import {copySurroundings} from '../phrases/context';
import {listSourceCards, type SourceCard} from './sourceCards';

interface Candidate {
  sentence: SentenceRecord;
  words: Set<string>;
}

/** A score is the Dice coefficient of two sentences' words, plus a bonus for a similar time. */
const MIN_SCORE = 0.55;
const MAX_TIME_BONUS = 0.3;
/** The bonus is halved at this distance. */
const TIME_SCALE_MS = 15_000;

function collectWords(text: string): Set<string> {
  const tokens = tokenize(text.toLowerCase().replaceAll('’', "'"));
  return new Set(tokens.map(token => token.text));
}

function findLocation(
  {context, isSnippet}: SourceCard,
  oldSentence: SentenceRecord | undefined,
  candidates: Candidate[],
) {
  // A snippet can span several Sentences, and is located by its first.
  const oldWords = [
    ...collectWords(isSnippet && oldSentence ? oldSentence.text : context.text),
  ];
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

/** Links each Card of the Source to the most similar new Sentence that has its words. Any other Card keeps its copy. */
export async function relocateCards(
  transaction: Transaction,
  sourceId: string,
  oldSentences: SentenceRecord[],
  newSentences: SentenceRecord[],
): Promise<void> {
  const cards = await listSourceCards(transaction, sourceId);
  if (cards.length === 0) {
    return;
  }
  const yieldIfDue = createTimeSlicer();
  const oldSentencesById = new Map(oldSentences.map(old => [old.id, old]));
  const candidates = newSentences.map(sentence => ({
    sentence,
    words: collectWords(sentence.text),
  }));
  for (const card of cards) {
    await yieldIfDue();
    const {context, phraseId, isSnippet} = card;
    const oldSentence = oldSentencesById.get(context.sentenceId ?? '');
    const location = findLocation(card, oldSentence, candidates);
    if (!location) {
      continue;
    }
    const {sentence, spans} = location;
    const {id: sentenceId, sentenceIndex, text} = sentence;
    await insertSyncedRecords(transaction, 'occurrence', [
      {
        id: createId(),
        phraseId,
        sentenceId,
        sourceId,
        charStart: spans[0]?.[0] ?? 0,
        spans,
        meaningZh: context.meaningZh,
        meaningEn: context.meaningEn,
      },
    ]);
    const copy = isSnippet
      ? {sentenceId, sentenceIndex}
      : {...(await copySurroundings(transaction, sentence)), text, spans};
    await updateSyncedRecord(transaction, 'card', card.id, {
      context: {...context, ...copy},
    });
  }
}
