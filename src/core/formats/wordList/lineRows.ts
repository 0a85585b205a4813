import {
  type Entry,
  hasChinese,
  isDetail,
  removeListMarker,
  splitDetails,
  splitEntry,
} from './entry';
import {findHeaderIndex} from './header';

const QUOTED_LINE = /^"([^"]*)"$/;
const CHINESE_START = /^[(（【[<]?[\u3400-\u9fff]/;
const CHINESE_FIRST_ENTRY = /^([^a-z]*[\u3400-\u9fff）])[\s:：=-]*([a-z].*)$/i;
const ENGLISH_START = /^\s*[a-z]/i;
/** Above this ratio, lines of Chinese are definitions and not headings. */
const MIN_DEFINITION_LINE_RATIO = 0.4;

/** Puts each entry of a list that is written on one line, "a, b, c", on its own line. */
export function expandSingleLine(text: string): string {
  const line = text.trim();
  const entries = (line.includes('\n') ? [] : [/[;；]/, /[,，、]/])
    .map(separator => line.split(separator).filter(Boolean))
    .find(
      parts =>
        parts.length > 2 &&
        parts.every(part => ENGLISH_START.test(part) && !isDetail(part.trim())),
    );
  return entries?.join('\n') ?? text;
}

function parseLine(line: string): Entry {
  // In a line with Chinese, a comma can be part of the headword: "first come, first served".
  const entry = splitEntry(line);
  return entry.definition || hasChinese(line)
    ? entry
    : splitEntry(line.replace(/[,;](?! )/, '\t'));
}

function parseChineseFirstLine(line: string): Entry {
  const [, definition = line, word = ''] = CHINESE_FIRST_ENTRY.exec(line) ?? [];
  return {word, reading: '', definition};
}

function parseLines(lines: string[]): Entry[] {
  const chineseLines = lines.filter(line => CHINESE_START.test(line));
  const reversedLines = chineseLines.filter(
    line => CHINESE_FIRST_ENTRY.test(line) && !isDetail(line),
  );
  if (reversedLines.length > lines.length / 2) {
    return lines.map(parseChineseFirstLine);
  }
  const hasDefinitionLines =
    chineseLines.length + lines.filter(isDetail).length >=
    lines.length * MIN_DEFINITION_LINE_RATIO;
  const entries: Entry[] = [];
  for (const line of lines) {
    const previous = entries.at(-1);
    const isContinuation =
      isDetail(line) || (hasDefinitionLines && CHINESE_START.test(line));
    if (previous?.word && isContinuation) {
      const {reading, definition} = splitDetails(line);
      previous.reading ||= reading;
      previous.definition += `\n${definition}`;
    } else {
      entries.push(parseLine(line));
    }
  }
  return entries;
}

/** Reads free-form lines into rows of a word, its reading and its definition. */
export function readLineRows(text: string): string[][] {
  const lines = text
    .split('\n')
    .map(line => removeListMarker(line.trim().replace(QUOTED_LINE, '$1')))
    .filter(Boolean);
  // A header is one name, or has names in one language: "word 单词" is an entry.
  const headerIndex = findHeaderIndex(
    lines.map(line =>
      /^(?:word\s+(?:definition|meaning)|[^a-z]+)$/i.test(line)
        ? line.split(/\s+/)
        : [line],
    ),
  );
  const rows = parseLines(lines.slice(headerIndex + 1)).map(
    ({word, reading, definition}) => [word, reading, definition],
  );
  return headerIndex < 0 ? rows : [['word', 'reading', 'definition'], ...rows];
}
