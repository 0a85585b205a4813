import type {Block} from '@phrasetrail/text';

import {ImportError} from '../importError';
import {createParsedDocument, type ParsedDocument} from '../parsedDocument';
import type {FormatInput} from '../sourceFormat';
import {assignClips} from './audio/assignClips';
import {createClipLoader, type LocatedClip} from './audio/overlays';
import type {BookFiles} from './bookFiles';
import {readContents} from './contents';
import type {MarkupDocument} from './elements';
import {type EpubPackage, readPackage} from './epubPackage';
import {groupBy} from './groupBy';
import {type ChapterStart, createBookSections} from './sections';
import {readBlocks} from './text/readBlocks';
import {createStyleLoader} from './text/styleSheets';

/** Reads one document at a time, and keeps only its text and offsets. */
async function readSpineContent(
  book: BookFiles,
  epubPackage: EpubPackage,
  onProgress: FormatInput['onProgress'],
) {
  const {yieldIfDue} = book;
  const entriesByPath = groupBy(
    await readContents(book, epubPackage),
    entry => entry.path,
  );
  const loadDisplayRules = createStyleLoader(book);
  const loadClips = createClipLoader(book);
  const blocks: Block[][] = [];
  const chapters: ChapterStart[] = [];
  const clips: LocatedClip[][] = [];

  for (const [itemIndex, item] of epubPackage.spine.entries()) {
    const {index: spineIndex, path} = item;
    const document: MarkupDocument = item.isMarkup
      ? await book.readXhtml(path)
      : {path, text: '', elements: [], elementsById: new Map()};
    const displayRules = await loadDisplayRules(document);
    blocks.push(
      await readBlocks(document, {spineIndex, displayRules, yieldIfDue}),
    );
    for (const {title, depth, fragment} of entriesByPath.get(path) ?? []) {
      const textOffset = document.elementsById.get(fragment ?? '')?.start ?? 0;
      chapters.push({title, depth, spineIndex, textOffset});
    }
    clips.push(await loadClips(item, document));
    onProgress?.((itemIndex + 1) / epubPackage.spine.length);
  }
  return {blocks: blocks.flat(), chapters, clips: clips.flat()};
}

/** Reads an unpacked book. Rejects with an `ImportError` for bad input. */
export async function parseEpub(
  book: BookFiles,
  onProgress?: FormatInput['onProgress'],
): Promise<ParsedDocument> {
  const {yieldIfDue} = book;
  const epubPackage = await readPackage(book);
  const {title, spine} = epubPackage;
  const {blocks, chapters, clips} = await readSpineContent(
    book,
    epubPackage,
    onProgress,
  );
  if (blocks.length === 0) {
    throw new ImportError(
      'noText',
      `None of the book's ${spine.length} spine items has text.`,
    );
  }
  const document = await createParsedDocument(title ?? '', blocks, yieldIfDue);
  await assignClips(document.sentences, clips, yieldIfDue);
  const sections = await createBookSections(
    spine,
    chapters,
    document,
    yieldIfDue,
  );
  return {...document, sections};
}
