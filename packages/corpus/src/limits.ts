/** Input limits, applied by the app's forms and by the server's schemas. */

export const MAX_FOLDER_NAME_LENGTH = 60;
export const MAX_TITLE_LENGTH = 200;
export const MAX_SENTENCE_LENGTH = 2000;
export const MAX_SENTENCES_PER_SOURCE = 200_000;
export const MAX_SECTIONS_PER_SOURCE = 5000;
export const MAX_AUDIO_PATH_LENGTH = 500;
/** Applies to every Phrase kind except `snippet`. */
export const MAX_LEMMA_LENGTH = 100;
export const MAX_SNIPPET_LENGTH = 4000;
export const MAX_DEFINITION_LENGTH = 4000;
export const MAX_FEED_DESCRIPTION_LENGTH = 2000;
export const MAX_SEEN_RANGE_COUNT = 200;
export const MAX_URI_LENGTH = 8000;
export const MAX_FILE_BYTES = 2 * 1024 ** 3;
export const MAX_ARTICLE_BYTES = 5 * 1024 ** 2;
export const MAX_COVER_BYTES = 10 * 1024 ** 2;

export const MIN_DAILY_NEW_LIMIT = 1;
export const MAX_DAILY_NEW_LIMIT = 200;
export const DEFAULT_DAILY_NEW_LIMIT = 20;

export const MIN_LINK_SCORE = 0.75;
export const MAX_NEIGHBOR_COUNT = 12;

export const SIGN_IN_CODE_LENGTH = 6;
export const LONG_SIGN_IN_CODE_LENGTH = 12;

export const MAX_CHANGES_PER_REQUEST = 500;
