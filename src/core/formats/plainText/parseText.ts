import {createTimeSlicer} from '@core/async';

import {assertTextSize} from '../limits';
import {createParsedDocument, type ParsedDocument} from '../parsedDocument';
import {parseSubtitles} from '../subtitles/parseSubtitles';
import {detectSubtitleFormat} from '../subtitles/subtitleFormat';
import {assertPlainText} from './assertPlainText';
import {createBlocks} from './blocks';
import {extractGutenbergBook} from './gutenberg';
import {readLines} from './lines';
import {readParagraphs} from './paragraphs';
import {removeTerminalCodes} from './terminalCodes';
import {chooseTitle} from './title';

/** Parses pasted or decoded text. Rejects with an `ImportError` for bad input. */
export async function parseText(
  content: string,
  {fileName, signal}: {fileName?: string; signal?: AbortSignal} = {},
): Promise<ParsedDocument> {
  assertTextSize(content.length);
  const text = removeTerminalCodes(content);
  if (detectSubtitleFormat(text)) {
    return parseSubtitles(text, {fileName, signal});
  }
  const yieldIfDue = createTimeSlicer(signal);
  assertPlainText(text);

  const book = extractGutenbergBook(text);
  const lines = await readLines(book?.body ?? text, yieldIfDue);
  const paragraphs = await readParagraphs(lines, yieldIfDue);
  const blocks = await createBlocks(paragraphs, yieldIfDue);
  const title = book?.title ?? chooseTitle(blocks, fileName);
  return createParsedDocument(title, blocks, yieldIfDue);
}
