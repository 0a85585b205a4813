import {MAX_SENTENCE_LENGTH} from '@phrasetrail/corpus';
import {alignTranslations} from '@phrasetrail/text';

import type {Database} from '@core/db';
import {ChineseOnlyError, parseSubtitles} from '@core/formats';

import {updateSentences} from './editSentences';
import {replaceTranscript} from './replaceTranscript';
import {listTranscript} from './transcript';

/** Rejects with `error` if none of its cues coincides with a Sentence. */
function attachTranslations(
  database: Database,
  sourceId: string,
  error: ChineseOnlyError,
): Promise<void> {
  return database.write(async transaction => {
    const sentences = await listTranscript(transaction, sourceId);
    const timeRanges = sentences.map(({startMs, endMs}) => ({
      startMs: startMs ?? 0,
      endMs: endMs ?? 0,
    }));
    const translations = alignTranslations(
      timeRanges,
      error.cues,
      MAX_SENTENCE_LENGTH,
    );
    if (translations.every(translation => translation === null)) {
      throw error;
    }
    const updates = sentences.flatMap((sentence, index) => {
      const translation = translations[index];
      return translation && translation !== sentence.translation
        ? [{sentence, fields: {translation}}]
        : [];
    });
    await updateSentences(transaction, sourceId, updates);
  });
}

/**
 * Makes the decoded subtitle file `text` the Source's transcript or, if it is
 * only Chinese, the translations of the existing one. Resolves with which it became.
 */
export async function attachSubtitles(
  database: Database,
  sourceId: string,
  text: string,
): Promise<'transcript' | 'translation'> {
  try {
    await replaceTranscript(database, sourceId, await parseSubtitles(text));
    return 'transcript';
  } catch (error) {
    if (!(error instanceof ChineseOnlyError)) {
      throw error;
    }
    await attachTranslations(database, sourceId, error);
    return 'translation';
  }
}
