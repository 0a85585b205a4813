import {createPhraseFields} from '@phrasetrail/corpus';
import {z} from 'zod';

import {ApiError} from '../http/apiError';
import {defineRoute} from '../http/route';
import {
  coreManifestSchema,
  dictionaryEntrySchema,
  lexiconResultSchema,
  lookupTextSchema,
} from './schemas';
import {resolveEntries} from './service';

export const LEXICON_ROUTES = [
  defineRoute({
    operationId: 'lookUpWord',
    method: 'get',
    path: '/lexicon/{word}',
    summary: 'Look up a word or phrase in any inflection',
    access: 'user',
    maxRequestsPerMinute: 240,
    params: z.object({word: lookupTextSchema}),
    response: lexiconResultSchema,
    errors: {404: 'The lexicon has no entry for the word.'},
    handle({params}, {lexicon}) {
      const entries = resolveEntries(lexicon, params.word);
      const [firstEntry] = entries;
      if (!firstEntry) {
        throw new ApiError(404, 'word_not_found', 'No entry matches word');
      }
      const {definitionZh, definitionEn} = createPhraseFields(firstEntry);
      return {
        headword: firstEntry.headword,
        reading: firstEntry.reading,
        sense: definitionZh || definitionEn,
        entries: entries.map(entry => dictionaryEntrySchema.parse(entry)),
      };
    },
  }),
  defineRoute({
    operationId: 'getCoreLexiconManifest',
    method: 'get',
    path: '/core-lexicon/manifest',
    summary: "Describe the phone's offline lexicon",
    access: 'public',
    maxRequestsPerMinute: 60,
    response: coreManifestSchema,
    handle: (_, {lexicon}) => lexicon.coreFile.manifest,
  }),
  defineRoute({
    operationId: 'downloadCoreLexicon',
    method: 'get',
    path: '/core-lexicon/file',
    summary: "Download the phone's offline lexicon, an SQLite file",
    access: 'public',
    maxRequestsPerMinute: 10,
    response: 'file',
    handle: (_, {lexicon}) => ({
      filePath: lexicon.coreFile.filePath,
      contentType: 'application/octet-stream',
    }),
  }),
];
