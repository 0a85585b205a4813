import {CREATE_RECORDS} from './001-records';
import {CREATE_SYNC_STATE} from './002-sync';
import {CREATE_DERIVED_DATA} from './003-derivedData';
import {CREATE_PODCASTS} from './004-podcasts';
import {CREATE_TRANSCRIPTION} from './005-transcription';
import {CREATE_LINKS} from './006-links';
import {CREATE_WORD_LISTS} from './007-wordLists';
import {CREATE_STATS} from './008-stats';
import {CREATE_SOURCE_CARDS} from './009-sourceCards';
import {CREATE_LARGE_CORPUS_INDEXES} from './010-largeCorpus';
import {CREATE_COMPACT_INDEXES} from './011-compactIndexes';

/** The statements of one schema version. A released migration never changes. */
export type Migration = readonly string[];

export const MIGRATIONS: readonly Migration[] = [
  CREATE_RECORDS,
  CREATE_SYNC_STATE,
  CREATE_DERIVED_DATA,
  CREATE_PODCASTS,
  CREATE_TRANSCRIPTION,
  CREATE_LINKS,
  CREATE_WORD_LISTS,
  CREATE_STATS,
  CREATE_SOURCE_CARDS,
  CREATE_LARGE_CORPUS_INDEXES,
  CREATE_COMPACT_INDEXES,
];
