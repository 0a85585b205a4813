import {withOpenFile} from '../input/binaryFile';
import {assertWithinLimit, MAX_TEXT_LENGTH} from '../limits';
import {convertLineBreaks, convertTextToHtml} from '../output/html';
import type {DictionaryWriter} from '../output/writer';
import type {ConversionContext, InputFile} from '../types';
import {readHeader} from './header';
import {readRecords} from './records';

const MAX_KEYS_PER_RECORD = 1000;
const LINK_RECORD = /^@@@LINK=(.*)/;
const STYLE_MARKER = /`(\d+)`/g;

/**
 * Returns a function that expands the numbered markers of a compact MDX. The
 * table has three lines for each: its number, its prefix and its suffix.
 */
function createMarkerExpander(styleTable: string, context: ConversionContext) {
  const lines = styleTable.split(/\r?\n/);
  const styles = new Map<number, {prefix: string; suffix: string}>();
  for (let index = 0; index + 1 < lines.length; index += 3) {
    const [number, prefix = '', suffix = ''] = lines.slice(index, index + 3);
    styles.set(Number(number), {prefix, suffix});
  }
  return (text: string): string => {
    let pendingSuffix = '';
    let addedLength = 0;
    const html = text.replace(STYLE_MARKER, (marker, number) => {
      const style = styles.get(Number(number));
      if (!style) {
        return marker;
      }
      const markup = pendingSuffix + style.prefix;
      pendingSuffix = style.suffix;
      addedLength += markup.length;
      assertWithinLimit('Entry length', addedLength, MAX_TEXT_LENGTH);
      return markup;
    });
    context.countExpandedBytes(addedLength + pendingSuffix.length);
    return html + pendingSuffix;
  };
}

function convertRecord(text: string, isPlainText: boolean): string {
  if (isPlainText) {
    return convertTextToHtml(text);
  }
  // Line breaks are the only layout of an entry without tags.
  return text.includes('<') ? text : convertLineBreaks(text);
}

export function readMdx(
  file: InputFile,
  writer: DictionaryWriter,
  context: ConversionContext,
): Promise<void> {
  return withOpenFile(file, readRange => {
    const header = readHeader(readRange);
    const expandMarkers = createMarkerExpander(header.styleTable, context);
    writer.setTitle(header.title);
    const pendingKeys: string[] = [];
    return readRecords(readRange, header, context, (headword, content) => {
      // A record ends with a NUL, so a key without bytes shares the record of the next key.
      if (content.length === 0) {
        pendingKeys.push(headword);
        assertWithinLimit(
          'Keys of a record',
          pendingKeys.length,
          MAX_KEYS_PER_RECORD,
        );
        return;
      }
      pendingKeys.splice(0).forEach(key => writer.addLink(key, headword));
      assertWithinLimit('Entry size', content.length, MAX_TEXT_LENGTH);
      const text = header.decodeText(content).replaceAll('\0', '').trim();
      const target = LINK_RECORD.exec(text)?.[1];
      if (target) {
        writer.addLink(headword, target);
      } else {
        const html = convertRecord(text, header.isPlainText);
        writer.addEntry({headword, html: expandMarkers(html)});
      }
    });
  });
}

export function readMdd(
  file: InputFile,
  {resources}: DictionaryWriter,
  context: ConversionContext,
): Promise<void> {
  return withOpenFile(file, readRange =>
    readRecords(readRange, readHeader(readRange), context, resources.addFile),
  );
}
