import {createCursor} from '../input/binaryFile';
import {decodeText} from '../input/decodeText';
import {assertWithinLimit} from '../limits';
import {convertTextToHtml, formatReading} from '../output/html';
import {
  convertMediaWiki,
  convertPango,
  convertPowerWord,
  convertResourceList,
  convertWordNet,
  convertXdxf,
} from './markup';

const MAX_FIELD_COUNT = 10_000;

interface Field {
  /** A lowercase letter for text, and an uppercase one for binary data. */
  type: string;
  content: Buffer;
}

const CONVERTERS: Record<string, (text: string) => string> = {
  g: convertPango,
  h: html => html,
  k: convertPowerWord,
  n: convertWordNet,
  r: convertResourceList,
  t: formatReading,
  w: convertMediaWiki,
  x: convertXdxf,
  y: formatReading,
};

export function isTextType(type: string): boolean {
  return type >= 'a';
}

/** With a `typeSequence`, fields have no type, and the last one has no size or terminator. */
export function splitFields(record: Buffer, typeSequence: string): Field[] {
  if (typeSequence.length === 1) {
    return [{type: typeSequence, content: record}];
  }
  const cursor = createCursor(record);
  const readContent = (type: string) =>
    isTextType(type)
      ? cursor.readNullTerminated()
      : cursor.readBytes(cursor.readInteger(4));

  const fields = [...typeSequence].map((type, index) => ({
    type,
    content:
      index === typeSequence.length - 1
        ? cursor.readRemainder()
        : readContent(type),
  }));
  while (!cursor.isAtEnd()) {
    const type = String.fromCharCode(cursor.readInteger(1));
    fields.push({type, content: readContent(type)});
    assertWithinLimit('Field count', fields.length, MAX_FIELD_COUNT);
  }
  return fields;
}

export function convertTextField({type, content}: Field): string {
  // The type `l` is in its author's locale encoding, and all others are in UTF-8.
  const text = type === 'l' ? decodeText(content) : content.toString();
  return (CONVERTERS[type] ?? convertTextToHtml)(text.replaceAll('\0', ''));
}
