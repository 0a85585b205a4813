import {setTimeout as sleep} from 'node:timers/promises';

import {z} from 'zod';

import {parseGeneratedText} from '../languageModel/generatedText';
import type {LanguageModel} from '../languageModel/languageModel';
import {type Explainer, selectText} from './explainer';
import {
  type Explanation,
  type ExplanationRequest,
  MAX_MODEL_WAIT_MS,
} from './schemas';

const MAX_TEXT_LENGTH = 400;
const MAX_TOKEN_COUNT = 2000;

const INSTRUCTIONS = [
  'You explain English to a Chinese-speaking learner. "text" is a word, a phrase or a sentence that occurs in "context".',
  'Return "definitionZh" and "definitionEn": what "text" means in general, in the style of a learner\'s dictionary.',
  'Return "meaningZh" and "meaningEn": what it means in "context".',
  'The Zh fields are in Simplified Chinese, and the En fields in plain English. Keep each to one short sentence.',
  'If "text" is not English that you know, return empty strings instead of guessing.',
].join('\n');

const textSchema = z.string().max(MAX_TEXT_LENGTH);
const resultSchema = z.strictObject({
  definitionZh: textSchema,
  definitionEn: textSchema,
  meaningZh: textSchema,
  meaningEn: textSchema,
});

function parseSense(textZh: string, textEn: string) {
  const meaningZh = parseGeneratedText(textZh, 'zh', MAX_TEXT_LENGTH);
  const meaningEn = parseGeneratedText(textEn, 'en', MAX_TEXT_LENGTH);
  return meaningZh && meaningEn
    ? {partOfSpeech: null, meaningZh, meaningEn}
    : null;
}

async function generateExplanation(
  languageModel: LanguageModel,
  {text, lemma, context, lang}: ExplanationRequest,
  userId: string,
): Promise<Explanation | null> {
  const result = await languageModel.completePrompt(userId, {
    instructions: INSTRUCTIONS,
    input: {text: lemma ?? text, context},
    resultSchema,
    maxTokenCount: MAX_TOKEN_COUNT,
    priority: 'interactive',
  });
  if (!result) {
    return null;
  }
  const contextSense = parseSense(result.meaningZh, result.meaningEn);
  const generalSense = parseSense(result.definitionZh, result.definitionEn);
  if (!contextSense || !generalSense) {
    return null;
  }
  return {
    origin: 'model',
    definition: selectText([generalSense], lang),
    contextMeaning: selectText([contextSense], lang),
    senses: [contextSense, generalSense],
  };
}

/** Asks the language model about a text that has no entry in the lexicon. */
export function createModelExplainer(
  lexiconExplainer: Explainer,
  languageModel: LanguageModel,
): Explainer {
  return {
    async explainText(request, userId) {
      const explanation = await lexiconExplainer.explainText(request, userId);
      if (explanation?.origin === 'lexicon') {
        return explanation;
      }
      // A generation that outlasts the wait continues, and its result is cached.
      const generatedExplanation = await Promise.race([
        generateExplanation(languageModel, request, userId),
        sleep(request.maxWaitMs ?? MAX_MODEL_WAIT_MS, null, {ref: false}),
      ]);
      return generatedExplanation ?? explanation;
    },
  };
}
