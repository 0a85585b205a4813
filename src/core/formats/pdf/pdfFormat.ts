import type {FileStore} from '@core/platform';

import {readByteString} from '../fileHeader';
import {ImportError} from '../importError';
import type {SourceFormat} from '../sourceFormat';

/** How much of each end of the file is inspected. Trailers are there, and usually the encryption dictionary. */
const WINDOW_BYTES = 128 * 1024;

/** Viewers accept other bytes before the signature. A text that mentions it has no object after it. */
const SIGNATURE = /^%PDF-|%PDF-\d\.\d[\s\S]*\d\s+obj\b/;
/** The first trailer of a linearized file has the offset 0. */
const LAST_TRAILER = /startxref\s+0*[1-9]/;
const ENCRYPTION_REFERENCE = /\/Encrypt\s+(\d+)\s+(\d+)\s+R/;

/** Returns the name of the security handler, or undefined if `content` has no encryption dictionary. */
function findSecurityHandler(content: string): string | undefined {
  const [, objectNumber, generation] = ENCRYPTION_REFERENCE.exec(content) ?? [];
  if (objectNumber === undefined) {
    return undefined;
  }
  const dictionary = new RegExp(
    `\\D${objectNumber}\\s+${generation}\\s+obj([\\s\\S]*?)(endobj|$)`,
  ).exec(content)?.[1];
  return /\/Filter\s*\/([^\s/<>[\]()]+)/.exec(dictionary ?? '')?.[1];
}

/** Refuses what can be told without parsing. The server parses the upload. */
export function createPdfFormat(files: FileStore): SourceFormat {
  return {
    extension: 'pdf',
    matches: header => SIGNATURE.test(header),
    async prepare({filePath}) {
      const size = (await files.getSize(filePath)) ?? 0;
      const readWindow = (offset: number) =>
        readByteString(files, filePath, {offset, length: WINDOW_BYTES});
      const head = await readWindow(0);
      const tail = await readWindow(Math.max(size - WINDOW_BYTES, 0));
      if (!SIGNATURE.test(head) || !LAST_TRAILER.test(tail)) {
        throw new ImportError(
          'damaged',
          'The PDF has no signature or no final startxref.',
        );
      }
      const handler = findSecurityHandler(`${tail}\n${head}`) ?? 'Standard';
      if (handler !== 'Standard') {
        throw new ImportError(
          'drmProtected',
          `The PDF's security handler is ${handler}.`,
        );
      }
      return {type: 'pdf'};
    },
  };
}
