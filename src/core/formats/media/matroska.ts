import type {FileStore} from '@core/platform';

import {readByteString} from '../fileHeader';
import {ImportError} from '../importError';

/** Muxers write the Tracks element near the start, before attachments and clusters. */
const WINDOW_BYTES = 256 * 1024;
/** A CodecID element: its id, a size of one byte, and the name. */
const CODEC_ID = /\x86[\x83-\xbf]([VAS]_[A-Z][\w/]+)/g;
/** Most Android phones have no decoder for these. */
const LICENSED_AUDIO_CODEC = /^A_(E?AC3|DTS|TRUEHD)/;

export async function inspectMatroska(files: FileStore, path: string) {
  const content = await readByteString(files, path, {
    offset: 0,
    length: WINDOW_BYTES,
  });
  const codecIds = [...content.matchAll(CODEC_ID)].map(([, id = '']) => id);
  if (codecIds.length === 0) {
    throw new ImportError(
      'damaged',
      `The first ${WINDOW_BYTES} bytes have no CodecID element.`,
    );
  }
  return {
    hasVideo: codecIds.some(id => id.startsWith('V_')),
    hasTextSubtitles: codecIds.some(id => id.startsWith('S_TEXT/')),
    hasLicensedAudio: codecIds.some(id => LICENSED_AUDIO_CODEC.test(id)),
  };
}
