import {createHash} from 'node:crypto';

import type {Embeddings} from '../embeddings/types';
import type {UserScope} from '../records/userScope';
import {createTimeSlicer} from '../yieldToRequests';
import {
  type ChangedPhrase,
  type EmbeddedPhrase,
  listChangedPhrases,
  replaceEmbeddings,
  setEmbeddedRevision,
} from './repository';

/** Returns null for a Phrase that needs no embedding of its own. */
function hashInput(
  embeddings: Embeddings,
  {kind, lemma, definitionZh, definitionEn}: ChangedPhrase,
): string | null {
  if (kind === 'snippet' || embeddings.isIndexed(lemma)) {
    return null;
  }
  const input = [embeddings.getVersion(), lemma, definitionZh, definitionEn];
  return createHash('sha256').update(JSON.stringify(input)).digest('base64url');
}

/** Updates the stored embeddings of one page of changed Phrases. Resolves with false if there is none. */
export async function embedChangedPhrases(
  scope: UserScope,
  embeddings: Embeddings,
): Promise<boolean> {
  const yieldIfDue = createTimeSlicer();
  const version = embeddings.getVersion();
  const phrases = listChangedPhrases(scope, version);
  const lastPhrase = phrases.at(-1);
  if (!lastPhrase) {
    return false;
  }
  const results: EmbeddedPhrase[] = [];
  for (const phrase of phrases) {
    const inputHash = hashInput(embeddings, phrase);
    if (inputHash !== phrase.storedHash) {
      const senses = inputHash === null ? [] : embeddings.embedTerm(phrase);
      results.push({...phrase, inputHash, senses});
      await yieldIfDue();
    }
  }
  await scope.database.writeInGroup(() => {
    results.forEach(result => replaceEmbeddings(scope, result));
    setEmbeddedRevision(scope, version, lastPhrase.revision);
  });
  return true;
}
