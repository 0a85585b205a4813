import type {Span} from '@phrasetrail/corpus';

import type {Queryable} from '@core/db';

import type {Page} from '../page';

const PAGE_SIZE = 50;
export const MAX_SENTENCE_SEARCH_LENGTH = 200;
/** A keyboard and a book rarely use the same quotation marks. */
const EQUIVALENT_CHARACTERS = ["'‘’", '"“”'];

export interface SentenceMatch {
  sentenceIndex: number;
  text: string;
  /** The first match in `text`. */
  span: Span;
}

function listVariants(character: string): string[] {
  const variants = EQUIVALENT_CHARACTERS.find(group =>
    group.includes(character),
  ) ?? [character, character.toLowerCase(), character.toUpperCase()];
  return [...new Set(variants)].filter(
    variant => variant.length === character.length,
  );
}

function createGlobClass(variants: string[]): string {
  const characters = variants.join('');
  return characters === '^' ? characters : `[${characters}]`;
}

/** LIKE ignores the case of ASCII letters only, so any other set of `variants` becomes a wildcard. */
function createLikeCharacter(variants: string[]): string {
  const characters = variants.join('');
  return /^([a-zA-Z]+|[^%])$/.test(characters) ? characters.charAt(0) : '_';
}

function createRegExpClass(variants: string[]): string {
  return `[${variants.join('').replace(/[\\\]^]/, '\\$&')}]`;
}

/** Lists a Source's Sentences that contain `searchText` in any case. `cursor` is a Sentence index. */
export async function searchSentences(
  queryable: Queryable,
  sourceId: string,
  searchText: string,
  cursor: number | null,
): Promise<Page<SentenceMatch, number>> {
  const searchKey = searchText.replace(/[\s\0]+/g, ' ').trim();
  if (searchKey === '' || searchKey.length > MAX_SENTENCE_SEARCH_LENGTH) {
    return {items: [], nextCursor: null};
  }
  const variants = [...searchKey].map(listVariants);
  // LIKE rejects most Sentences several times faster than the exact GLOB.
  const rows = await queryable.selectAll<{
    sentence_index: number;
    text: string;
  }>(
    `SELECT sentence_index, text FROM sentences
    WHERE source_id = ? AND sentence_index >= ? AND text LIKE ? AND text GLOB ?
    ORDER BY sentence_index LIMIT ${PAGE_SIZE + 1}`,
    [
      sourceId,
      cursor ?? 0,
      `%${variants.map(createLikeCharacter).join('')}%`,
      `*${variants.map(createGlobClass).join('')}*`,
    ],
  );
  const pattern = new RegExp(variants.map(createRegExpClass).join(''), 'u');
  return {
    items: rows.slice(0, PAGE_SIZE).map(({sentence_index, text}) => {
      const start = Math.max(text.search(pattern), 0);
      return {
        sentenceIndex: sentence_index,
        text,
        span: [start, start + searchKey.length],
      };
    }),
    nextCursor: rows[PAGE_SIZE]?.sentence_index ?? null,
  };
}
