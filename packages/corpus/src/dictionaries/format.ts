export const MAX_DICTIONARY_FILES = 32;
export const MAX_DICTIONARIES_PER_USER = 50;
export const MAX_DICTIONARY_ENTRIES = 5_000_000;

export const DICTIONARY_ERROR_CODES = [
  /** No file is an MDX, StarDict, CSV, TSV or ZIP file. */
  'unsupportedFormat',
  /** The files are resources or stylesheets without their `.mdx`. */
  'missingMdx',
  /** The `.ifo`, the `.idx` or the `.dict` is absent. */
  'missingStarDictFile',
  'multipleDictionaries',
  /** MDX 3. */
  'unsupportedVersion',
  /** The MDX is encrypted with its buyer's key. */
  'registrationRequired',
  'passwordProtected',
  'unknownEncoding',
  /** The CSV is a workbook or another binary file. */
  'notText',
  /** The CSV has a single column. */
  'missingDefinitions',
  'noEntries',
  'damaged',
  'tooLarge',
  'storageLimit',
  /** The converter crashed, or exceeded its time or memory limit. */
  'conversionFailed',
] as const;

export type DictionaryErrorCode = (typeof DICTIONARY_ERROR_CODES)[number];

/**
 * The schema of a converted dictionary. `keys.key` is a `createLemmaKey` result.
 * `html` and `stylesheet` refer to `resources.path` and to other headwords by
 * percent-encoded `resource:`, `sound:` and `entry:` URLs in double quotes.
 */
export const DICTIONARY_SCHEMA = `
CREATE TABLE metadata (
  name TEXT NOT NULL,
  entry_count INTEGER NOT NULL,
  stylesheet TEXT NOT NULL
);
CREATE TABLE entries (
  id INTEGER PRIMARY KEY,
  headword TEXT NOT NULL,
  reading TEXT,
  sense TEXT NOT NULL,
  html TEXT NOT NULL
);
CREATE TABLE keys (
  key TEXT NOT NULL,
  entry_id INTEGER NOT NULL,
  is_alias INTEGER NOT NULL,
  PRIMARY KEY (key, entry_id)
) WITHOUT ROWID;
CREATE TABLE resources (
  path TEXT NOT NULL UNIQUE,
  media_type TEXT NOT NULL,
  data BLOB NOT NULL
);
PRAGMA user_version = 1;
`;
