import {
  type ContextMeaning,
  createLemmaKey,
  createPhraseFields,
  type ExplanationLanguage,
  getMeaningText,
  type Span,
} from '@phrasetrail/corpus';
import {tokenize} from '@phrasetrail/text';

import {
  createSentenceAnalyzer,
  type Word,
} from '../extraction/matching/sentenceAnalyzer';
import {resolveEntries} from '../lexicon/service';
import type {Lexicon, LexiconEntry} from '../lexicon/types';
import type {Explanation, ExplanationRequest} from './schemas';
import {createSenseRanker} from './senseRanker';
import {type Component, joinComponents, splitAffix} from './wordFormation';

export interface Explainer {
  /** Resolves with null if no part of `request.text` is known. */
  explainText(
    request: ExplanationRequest,
    userId: string,
  ): Promise<Explanation | null>;
}

/** Splits at hyphens too. The replacement keeps offsets. */
function listWords(text: string) {
  return tokenize(text.replace(/[-\u2010\u2011]/g, ' '));
}

/** Returns the start of `text` in `context`, or the end of `context` if it is absent. */
function findStart({text, context, offset}: ExplanationRequest): number {
  const keys = listWords(text).map(word => createLemmaKey(word.text));
  const words = listWords(context);
  const contextKeys = words.map(word => createLemmaKey(word.text));
  const firstMatch = words.find((_, start) =>
    keys.every((key, index) => key === contextKeys[start + index]),
  );
  return offset ?? firstMatch?.start ?? context.length;
}

/** Returns the first text in `language`, or else the first in the other language. */
export function selectText(
  meanings: Omit<ContextMeaning, 'partOfSpeech'>[],
  language: ExplanationLanguage,
): string {
  const texts = [
    ...meanings.map(meaning => getMeaningText(meaning, language)),
    ...meanings.map(meaning => meaning.meaningZh || meaning.meaningEn),
  ];
  return texts.find(Boolean) ?? '';
}

/** Creates the Explainer that uses only the lexicon. */
export function createExplainer(lexicon: Lexicon) {
  const {analyzeSentence} = createSentenceAnalyzer(lexicon);
  const {listMeanings, rankSenses} = createSenseRanker(lexicon);

  /** The tagger's lemma decides between "saw" and "see". */
  function selectEntry(
    text: string,
    words: Word[],
    start: number,
  ): LexiconEntry | undefined {
    const entries = resolveEntries(lexicon, text);
    const word = words.find(
      candidate =>
        candidate.start === start && candidate.end === start + text.length,
    );
    return entries.find(({lemma}) => lemma === word?.lemma) ?? entries[0];
  }

  function listComponents(
    text: string,
    words: Word[],
    start: number,
  ): Component[] {
    return listWords(text).flatMap(word => {
      const spans: Span[] = [[start + word.start, start + word.end]];
      function describeLemma(lemma: string): Component {
        const [{meaningZh = null, meaningEn = null} = {}] = rankSenses({
          lemma,
          words,
          spans,
        });
        return {label: lemma, meaningZh, meaningEn};
      }
      const entry = selectEntry(word.text, words, start + word.start);
      return entry
        ? describeLemma(entry.lemma)
        : splitAffix(lexicon, createLemmaKey(word.text), describeLemma);
    });
  }

  return {
    async explainText(
      request: ExplanationRequest,
    ): Promise<Explanation | null> {
      const {text, lang, lemma} = request;
      const words = analyzeSentence(request.context);
      const start = findStart(request);
      const entry =
        (lemma && lexicon.findEntry(createLemmaKey(lemma))) ||
        selectEntry(text, words, start);
      if (entry) {
        const spans: Span[] = [[start, start + text.length]];
        const senses = listMeanings({lemma: entry.lemma, words, spans});
        const {definitionZh, definitionEn} = createPhraseFields(entry);
        return {
          origin: 'lexicon',
          definition: selectText(
            [{meaningZh: definitionZh, meaningEn: definitionEn}],
            lang,
          ),
          contextMeaning: selectText(senses, lang),
          senses,
        };
      }
      const components = listComponents(text, words, start);
      if (components.length === 0) {
        return null;
      }
      const senses = [joinComponents(components)];
      const definition = selectText(senses, lang);
      return {
        origin: 'components',
        definition,
        contextMeaning: definition,
        senses,
      };
    },
  };
}
