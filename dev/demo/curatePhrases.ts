import {
  listPhraseIds,
  listPhrasesById,
  markKnown,
  saveSnippet,
  setCardSuspended,
  setPhraseFavorite,
} from '@core/corpus';
import type {Database} from '@core/db';

const SNIPPET_TEXT =
  'Nobody was ever offended by a sentence that was easy to understand.';
const FAVORITE_INTERVAL = 9;
const KNOWN_INTERVAL = 13;
const SUSPENDED_INTERVAL = 40;

async function saveDemoSnippet(database: Database, now: number) {
  const sentence = await database.selectOne<{id: string}>(
    'SELECT id FROM sentences WHERE text = ?',
    [SNIPPET_TEXT],
  );
  if (!sentence) {
    throw new Error(`No Sentence has the text "${SNIPPET_TEXT}".`);
  }
  const start = {sentenceId: sentence.id, charOffset: 0};
  const end = {...start, charOffset: SNIPPET_TEXT.length};
  await saveSnippet(database, {start, end}, now);
}

/** Makes some of the saved Phrases favorite, known or suspended, and saves a snippet. */
export async function curatePhrases(database: Database, now: number) {
  const phraseIds = await listPhraseIds(database, {
    state: 'saved',
    sortMode: 'alphabetical',
  });
  const phrases = await listPhrasesById(database, phraseIds);
  for (const [index, phrase] of phrases.entries()) {
    if (index % FAVORITE_INTERVAL === 0) {
      await setPhraseFavorite(database, phrase.id, true);
    } else if (index % KNOWN_INTERVAL === 0) {
      await markKnown(database, phrase, now);
    } else if (index % SUSPENDED_INTERVAL === 0) {
      await setCardSuspended(database, phrase.id, true);
    }
  }
  await saveDemoSnippet(database, now);
}
