import {normalizeText} from '@phrasetrail/text';

interface GutenbergBook {
  title: string | null;
  body: string;
}

const MAX_HEADER_LENGTH = 20_000;
const MAX_FOOTER_LENGTH = 40_000;

const START_MARKER =
  /\*{3}\s?START\sOF\sTH(?:E|IS)\sPROJECT\sGUTENBERG[^*]{0,400}\*{3}/i;
const END_MARKER =
  /^[ \t]{0,8}(?:\*{3}\s?)?End\sof\s(?:th(?:e|is)\s)?Project\sGutenberg/im;
/** A long title continues on an indented line. */
const TITLE_FIELD = /\bTitle:(.+(?:(?:\r\n?|\n) {4,}\S.*)?)/;
/** The first paragraph, if it names the transcribers. */
const CREDITS =
  /^\s*(?:Produced|Transcribed|(?:This )?E-?text (?:was )?prepared) (?:by|from)\b.*(?:(?:\r\n?|\n)[ \t]*\S.*){0,5}/i;
const ILLUSTRATION_PLACEHOLDER = /\[Illustration\]/g;
const ASCII_DASH = /--/g;

/** Returns the book without its header and license, or null for any other text. */
export function extractGutenbergBook(text: string): GutenbergBook | null {
  const startMarker = START_MARKER.exec(text.slice(0, MAX_HEADER_LENGTH));
  if (!startMarker) {
    return null;
  }
  const bodyStart = startMarker.index + startMarker[0].length;
  const searchStart = Math.max(bodyStart, text.length - MAX_FOOTER_LENGTH);
  const endMarker = END_MARKER.exec(text.slice(searchStart));
  const bodyEnd = endMarker ? searchStart + endMarker.index : text.length;
  const title = TITLE_FIELD.exec(text.slice(0, startMarker.index))?.[1] ?? '';
  return {
    title: normalizeText(title) || null,
    body: text
      .slice(bodyStart, bodyEnd)
      .replace(CREDITS, '')
      .replace(ILLUSTRATION_PLACEHOLDER, '')
      .replace(ASCII_DASH, '—'),
  };
}
