import {countWords} from '@phrasetrail/text';

/** Ends at whitespace, a quotation mark, an emoji or any punctuation of Chinese text. */
const LINK =
  /https?:\/\/(?:(?!\]\()[^\s<>"“”‘’…\u200b\u3000-\u303f\uff00-\uffef\ud800-\udfff])+/gi;
const ADDRESS_WITHOUT_SCHEME = /^www\.[\w-]+\.\S+$/i;
const CHINESE_CHARACTER = /[\u4e00-\u9fff]/g;
/** In share text, Chinese that directly follows an id is prose. In a path or a query it follows a delimiter. */
const ADJACENT_CHINESE_PROSE = /^([!-~]*[a-z\d])[\u4e00-\u9fff][^/.=]*$/i;
const SENTENCE_END = /[a-z]{3}[.!?]["”’)]?(?=\s|$)/gi;
const OPENING_BRACKETS: Record<string, string | undefined> = {
  ')': '(',
  ']': '[',
};

/** Share text is a link with a title and perhaps an app's slogan. */
const MAX_SHARE_TEXT_LENGTH = 4000;
const MAX_CAPTION_WORD_COUNT = 25;
const MAX_CAPTION_CHINESE_CHARACTER_COUNT = 120;
const MAX_CAPTION_LINE_COUNT = 3;

function countOccurrences(text: string, pattern: string | RegExp): number {
  return text.split(pattern).length - 1;
}

/** Removes the punctuation of the surrounding sentence, but keeps the bracket of `/wiki/Spring_(season)`. */
function trimLinkEnd(link: string): string {
  const lastCharacter = link.slice(-1);
  const openingBracket = OPENING_BRACKETS[lastCharacter];
  const isOutsideLink = openingBracket
    ? countOccurrences(link, lastCharacter) >
      countOccurrences(link, openingBracket)
    : /[.,;:!?']/.test(lastCharacter);
  return isOutsideLink ? trimLinkEnd(link.slice(0, -1)) : link;
}

/** iOS before 17 rejects a URL that has any character outside RFC 3986. */
export function encodeLink(link: string): string {
  return link
    .replace(/^https?/i, scheme => scheme.toLowerCase())
    .replace(/%(?![\da-f]{2})|[^!-~]+|[\\^`{|}]/gi, encodeURIComponent);
}

/** A title has few words and no full stop at its end. */
function isCaption(text: string): boolean {
  return (
    countWords(text) <= MAX_CAPTION_WORD_COUNT &&
    countOccurrences(text, CHINESE_CHARACTER) <=
      MAX_CAPTION_CHINESE_CHARACTER_COUNT &&
    text.split(/\s*\n\s*/).length <= MAX_CAPTION_LINE_COUNT &&
    countOccurrences(text, SENTENCE_END) <= 1 &&
    !/[a-z]\s*\.$/.test(text)
  );
}

function listLinks(text: string): string[] {
  const links = text
    .match(LINK)
    ?.map(match =>
      trimLinkEnd(
        match === text ? match : match.replace(ADJACENT_CHINESE_PROSE, '$1'),
      ),
    );
  return [...new Set(links)].filter(link => /^https?:\/\/[^/?#]/i.test(link));
}

function addMissingScheme(input: string): string {
  return input.trim().replace(ADDRESS_WITHOUT_SCHEME, 'https://$&');
}

/** For a field that expects a link: any text around it is ignored. */
export function findFirstLink(input: string): string | null {
  const [link] = listLinks(
    addMissingScheme(input.slice(0, MAX_SHARE_TEXT_LENGTH)),
  );
  return link ? encodeLink(link) : null;
}

/** Returns the URL if `input` is a link or an app's share text, and null for a text that merely has links. */
export function extractLink(input: string): string | null {
  if (input.length > MAX_SHARE_TEXT_LENGTH) {
    return null;
  }
  const text = addMissingScheme(input);
  const [link, ...otherLinks] = listLinks(text);
  if (!link || otherLinks.length > 0) {
    return null;
  }
  const [before = '', ...afterParts] = text.split(link);
  const after = afterParts.join('');
  const isInsideSentence =
    /[a-z,] $/.test(before) && /^,? (?!via )[a-z]/.test(after);
  return !isInsideSentence && isCaption((before + after).trim())
    ? encodeLink(link)
    : null;
}
