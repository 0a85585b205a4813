import {z} from 'zod';

import type {Priority} from '../languageModel/client';
import {parseGeneratedText} from '../languageModel/generatedText';
import type {LanguageModel} from '../languageModel/languageModel';

export interface TranslationRequest {
  userId: string;
  /** Consecutive English texts. */
  texts: string[];
  precedingText: string;
  followingText: string;
  priority: Priority;
}

export interface Translator {
  /**
   * Resolves with one Chinese translation for each text, or null in place of an
   * invalid one. Resolves with null if translation is unavailable.
   */
  translateTexts(
    request: TranslationRequest,
  ): Promise<(string | null)[] | null>;
}

const MAX_CONTEXT_LENGTH = 400;
/** llama.cpp refuses a grammar with 2,000 repetitions. */
const MAX_TRANSLATION_LENGTH = 1900;
const MAX_TOKENS_PER_CHARACTER = 2;

const INSTRUCTIONS = [
  'You translate English into natural Simplified Chinese for a learner of English.',
  '"texts" maps numbers to consecutive passages. Return an object that maps each number to the translation of that passage alone.',
  '"precedingText" and "followingText" are context: do not translate them.',
  'Translate an idiom by its meaning. Add no notes and no pinyin.',
].join('\n');

/** Chinese takes about a third as many characters as English. */
function getMaxLength(text: string): number {
  return Math.min(text.length + 20, MAX_TRANSLATION_LENGTH);
}

/** Numbered keys keep a model from shifting translations to a neighbor. */
function numberValues<Value>(values: Value[]): Record<string, Value> {
  return Object.fromEntries(values.map((value, index) => [index + 1, value]));
}

export function createTranslator(languageModel: LanguageModel): Translator {
  return {
    async translateTexts({userId, texts, priority, ...context}) {
      const maxLengths = texts.map(getMaxLength);
      const totalLength = maxLengths.reduce((sum, length) => sum + length, 0);
      const result = await languageModel.completePrompt(userId, {
        instructions: INSTRUCTIONS,
        input: {
          precedingText: context.precedingText.slice(-MAX_CONTEXT_LENGTH),
          texts: numberValues(texts),
          followingText: context.followingText.slice(0, MAX_CONTEXT_LENGTH),
        },
        resultSchema: z.strictObject(
          numberValues(maxLengths.map(maxLength => z.string().max(maxLength))),
        ),
        maxTokenCount: totalLength * MAX_TOKENS_PER_CHARACTER,
        priority,
      });
      return (
        result &&
        maxLengths.map((maxLength, index) =>
          parseGeneratedText(result[index + 1] ?? '', 'zh', maxLength),
        )
      );
    },
  };
}
