import {MAX_COVER_BYTES, type SourceFile} from '@phrasetrail/corpus';

import {getExtension} from '@core/formats';
import type {FileStore} from '@core/platform';

import {getSourceCoverPath} from '../sources/paths';

/** The formats that Image displays on both platforms. */
const COVER_EXTENSIONS = ['jpg', 'jpeg', 'png', 'gif', 'webp'];

/** Resolves with null if the image is missing, too large or of another format. */
export async function copyCover(
  files: FileStore,
  id: string,
  imagePath: string,
): Promise<SourceFile | null> {
  const extension = getExtension(imagePath);
  const size = await files.getSize(imagePath);
  if (
    !COVER_EXTENSIONS.includes(extension) ||
    !size ||
    size > MAX_COVER_BYTES
  ) {
    return null;
  }
  const sha256 = await files.computeSha256(imagePath);
  const cover = {name: `cover.${extension}`, size, sha256};
  await files.copy(imagePath, getSourceCoverPath({id, cover}));
  return cover;
}
