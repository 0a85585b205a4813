import type {
  TranslationRequest,
  Translator,
} from '../../src/translation/translator';

interface FakeTranslator extends Translator {
  requests: TranslationRequest[];
  isAvailable: boolean;
  /** Awaited between a request and its result. */
  onRequest?(): Promise<unknown>;
}

/** Translates each text to itself with the prefix "译：". */
export function createFakeTranslator(): FakeTranslator {
  const translator: FakeTranslator = {
    requests: [],
    isAvailable: true,
    async translateTexts(request) {
      translator.requests.push(request);
      await translator.onRequest?.();
      return translator.isAvailable
        ? request.texts.map(text => `译：${text}`)
        : null;
    },
  };
  return translator;
}
