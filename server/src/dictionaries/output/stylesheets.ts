import {posix} from 'node:path';

import {MAX_TITLE_LENGTH} from '@phrasetrail/corpus';
import {truncateText} from '@phrasetrail/text';

import {decodeText} from '../input/decodeText';
import {assertWithinLimit, MAX_BUFFER_BYTES, MAX_TEXT_LENGTH} from '../limits';
import {sanitizeCss} from './sanitizeCss';
import {type FindResource, listCandidatePaths, rewriteFileUrl} from './urls';

/** Entries repeat a few links and style elements. Distinct ones beyond this count are ignored. */
const MAX_REFERENCE_COUNT = 100;

export type Stylesheets = ReturnType<typeof createStylesheets>;

/** Collects a dictionary's CSS files and style elements, and merges those that it uses. */
export function createStylesheets() {
  const filesByPath = new Map<string, Buffer>();
  const linkedUrls = new Set<string>();
  const inlineStyles = new Set<string>();
  let fileBytes = 0;
  let usedLength = 0;

  function countUsedLength(length: number): void {
    usedLength += length;
    assertWithinLimit('Stylesheet length', usedLength, MAX_TEXT_LENGTH);
  }

  const findPath = (url: string) =>
    listCandidatePaths(url).find(path => filesByPath.has(path));

  /** If no link names a file, the file was renamed or the format has no links, so all apply. */
  function listUsedPaths(): string[] {
    const paths = [...linkedUrls].flatMap(url => findPath(url) ?? []);
    return [...new Set(paths.length > 0 ? paths : filesByPath.keys())];
  }

  return {
    addFile(path: string, content: Buffer): void {
      fileBytes += content.length;
      assertWithinLimit('Size of CSS files', fileBytes, MAX_BUFFER_BYTES);
      if (!filesByPath.has(path)) {
        // A copy, which does not retain the block that `content` is a view of.
        filesByPath.set(path, Buffer.from(content));
      }
    },
    linkStylesheet(url: string): void {
      if (linkedUrls.size < MAX_REFERENCE_COUNT) {
        linkedUrls.add(url);
      }
    },
    addInlineStyle(css: string): void {
      if (inlineStyles.size < MAX_REFERENCE_COUNT && !inlineStyles.has(css)) {
        countUsedLength(css.length);
        inlineStyles.add(css);
      }
    },
    /** Names the linked files if the dictionary came without any. */
    listMissingNames(): string[] {
      const names = [...linkedUrls]
        .flatMap(url => listCandidatePaths(url)[0] ?? [])
        .map(path => truncateText(posix.basename(path), MAX_TITLE_LENGTH));
      return filesByPath.size === 0 ? [...new Set(names)] : [];
    },
    buildStylesheet(findResource: FindResource): string {
      const sanitizeSheet = (css: string, directory: string) =>
        sanitizeCss(css, url =>
          rewriteFileUrl(url, () => findResource(url, directory)),
        );
      const fileSheets = listUsedPaths().map(path => {
        const content = filesByPath.get(path) ?? Buffer.alloc(0);
        countUsedLength(content.length);
        return sanitizeSheet(decodeText(content), posix.dirname(path));
      });
      const inlineSheets = [...inlineStyles].map(css => sanitizeSheet(css, ''));
      return [...fileSheets, ...inlineSheets].join('\n');
    },
  };
}
