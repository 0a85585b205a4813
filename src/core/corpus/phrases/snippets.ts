import type {SentenceRecord, Span} from '@phrasetrail/corpus';

import type {Database, Queryable} from '@core/db';

import {CorpusError, requireFound} from '../corpusError';
import {findSentence, listSentences} from '../reading/sentences';
import {copySentenceContext} from './context';
import {storePhrase} from './storePhrase';
import {parseLemma, parsePhraseText} from './validation';

export interface SelectionBoundary {
  sentenceId: string;
  charOffset: number;
}

/** The half-open range from `start` to `end` in the Sentences of one Source. */
export interface SnippetSelection {
  start: SelectionBoundary;
  end: SelectionBoundary;
}

interface SelectedSentence extends SentenceRecord {
  /** The selected part of the Sentence, without surrounding white space. */
  span: Span;
}

async function listSelectedSentences(
  queryable: Queryable,
  {start, end}: SnippetSelection,
): Promise<SelectedSentence[]> {
  const requireSentence = async ({sentenceId}: SelectionBoundary) =>
    requireFound(await findSentence(queryable, sentenceId), sentenceId);
  const first = await requireSentence(start);
  const last = await requireSentence(end);
  const sentences = await listSentences(queryable, first.sourceId, [
    first.sentenceIndex,
    last.sentenceIndex + 1,
  ]);
  return sentences.flatMap((sentence): SelectedSentence[] => {
    const offset = sentence.id === first.id ? start.charOffset : 0;
    const selectedText = sentence.text
      .slice(offset, sentence.id === last.id ? end.charOffset : undefined)
      .trim();
    const charStart = sentence.text.indexOf(selectedText, offset);
    return selectedText === ''
      ? []
      : [{...sentence, span: [charStart, charStart + selectedText.length]}];
  });
}

/** Separates Sentences with a space, and paragraphs with a line feed. */
export function joinSentences(
  sentences: Pick<SentenceRecord, 'text' | 'paragraphIndex'>[],
): string {
  return sentences
    .map(({text, paragraphIndex}, index) => {
      const next = sentences[index + 1];
      const separator = next?.paragraphIndex === paragraphIndex ? ' ' : '\n';
      return next ? text + separator : text;
    })
    .join('');
}

/**
 * Saves the selected text as a manual Phrase with a recall Card, and resolves
 * with its id. Its one Occurrence is in the first selected Sentence.
 */
export function saveSnippet(
  database: Database,
  selection: SnippetSelection,
  now: number,
): Promise<string> {
  return database.write(async transaction => {
    const sentences = await listSelectedSentences(transaction, selection);
    const [first, last] = [sentences[0], sentences.at(-1)];
    if (!first || !last) {
      throw new CorpusError('invalidSnippet', 'The selection has no text');
    }
    const contextText = joinSentences(sentences);
    const lastOffset = contextText.length - last.text.length;
    const span: Span = [first.span[0], lastOffset + last.span[1]];
    const text = parsePhraseText(contextText.slice(...span), 'snippet');
    return storePhrase(
      transaction,
      {
        text,
        lemma: parseLemma(text, 'snippet'),
        kind: 'snippet',
        reading: null,
        definitionZh: '',
        definitionEn: '',
      },
      {
        cardContext: {
          ...(await copySentenceContext(transaction, first, last)),
          text: contextText,
          spans: [span],
          meaningZh: null,
          meaningEn: null,
        },
        location: {sentence: first, spans: [first.span]},
      },
      now,
    );
  });
}
