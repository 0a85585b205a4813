import {MAX_TITLE_LENGTH} from '@phrasetrail/corpus';
import {normalizeText, truncateText} from '@phrasetrail/text';
import {Parser} from 'htmlparser2';

/** Show notes are cut at this many characters of markup for each one of text. */
const MAX_MARKUP_RATIO = 6;
const INLINE_NAMES = new Set(['a', 'b', 'em', 'i', 'span', 'strong', 'u']);
const HIDDEN_NAMES = new Set(['script', 'style']);

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const ZONE_OFFSETS: Record<string, string | undefined> = {
  edt: '-0400',
  est: '-0500',
  cdt: '-0500',
  cst: '-0600',
  mdt: '-0600',
  mst: '-0700',
  pdt: '-0700',
  pst: '-0800',
};
const RFC_822_DATE =
  /(\d\d?)[ -]([a-z]{3})[a-z]{0,6},?[ -](\d{4}|\d\d)(?: (\d\d?):(\d\d)(?::(\d\d))? ?([+-]\d\d:?\d\d|[a-z]{3})?)?/;
const CLOCK_DURATION = /^(\d{1,3}:){0,2}\d{1,6}(\.\d+)?$/;

/** Stops once the text exceeds `maxLength`. */
function extractText(html: string, maxLength = Infinity): string {
  let text = '';
  let visibleLength = 0;
  let isHidden = false;
  function handleTag(name: string, isOpening: boolean) {
    isHidden = isOpening && HIDDEN_NAMES.has(name);
    text += INLINE_NAMES.has(name) ? '' : ' ';
  }
  const parser = new Parser({
    onopentagname: name => handleTag(name, true),
    onclosetag: name => handleTag(name, false),
    ontext(chunk) {
      if (isHidden) {
        return;
      }
      text += chunk;
      visibleLength += chunk.trim().length;
      if (visibleLength > maxLength) {
        parser.pause();
      }
    },
  });
  parser.end(html);
  return text;
}

/** A title is plain text, but publishers leave HTML entities in it. */
export function parseTitle(text: string): string {
  return truncateText(
    normalizeText(
      text
        .slice(0, MAX_TITLE_LENGTH * MAX_MARKUP_RATIO)
        .replace(/&#?\w+;/g, entity => extractText(entity)),
    ),
    MAX_TITLE_LENGTH,
  );
}

export function parseDescription(html: string, maxLength: number): string {
  const text = extractText(html.slice(0, maxLength * MAX_MARKUP_RATIO));
  return truncateText(normalizeText(text), maxLength);
}

/** Reads RFC 822 or ISO 8601. Only the latter is portable in `Date.parse`. */
export function parseDate(text: string): number | null {
  if (/^\d{4}-\d\d-\d\d/.test(text)) {
    // Without a zone, the time would depend on the device's.
    const isoText = text.replace(' ', 'T').replace(/T[\d:.]+$/, '$&Z');
    return Date.parse(isoText) || null;
  }
  const [, day, month = '', year = '', hours, minutes, seconds, zone = ''] =
    RFC_822_DATE.exec(normalizeText(text).toLowerCase()) ?? [];
  if (!MONTHS.includes(month)) {
    return null;
  }
  const offset = Number(ZONE_OFFSETS[zone] ?? zone.replace(':', '')) || 0;
  return Date.UTC(
    Number(year.padStart(4, '20')),
    MONTHS.indexOf(month),
    Number(day),
    Number(hours ?? 0) - Math.trunc(offset / 100),
    Number(minutes ?? 0) - (offset % 100),
    Number(seconds ?? 0),
  );
}

/** Reads seconds, `MM:SS` or `HH:MM:SS` as seconds. */
export function parseDuration(text: string): number | null {
  if (!CLOCK_DURATION.test(text)) {
    return null;
  }
  const seconds = text
    .split(':')
    .reduce((total, part) => total * 60 + Number(part), 0);
  return Math.round(seconds) || null;
}
