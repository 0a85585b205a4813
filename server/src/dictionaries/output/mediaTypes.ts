import {extname} from 'node:path/posix';

const MEDIA_TYPES: Record<string, string> = {
  '.bmp': 'image/bmp',
  '.gif': 'image/gif',
  '.ico': 'image/x-icon',
  '.jpeg': 'image/jpeg',
  '.jpg': 'image/jpeg',
  '.png': 'image/png',
  '.svg': 'image/svg+xml',
  '.webp': 'image/webp',
  '.otf': 'font/otf',
  '.ttf': 'font/ttf',
  '.woff': 'font/woff',
  '.woff2': 'font/woff2',
  '.m4a': 'audio/mp4',
  '.mp3': 'audio/mpeg',
};

/** The names of ffmpeg's demuxers. */
export type Demuxer = 'aac' | 'flac' | 'ogg' | 'wav';

type ResourceFormat = {mediaType: string} | {demuxer: Demuxer};

/** Patterns of a file's first bytes, in hexadecimal. A recording's extension is often wrong. */
const AUDIO_SIGNATURES: [RegExp, ResourceFormat][] = [
  // "RIFF", "WAVEfmt " and the format tag of PCM
  [/^52494646.{8}57415645666d7420.{8}0100/, {mediaType: 'audio/wav'}],
  [/^52494646.{8}57415645/, {demuxer: 'wav'}],
  [/^4f676753/, {demuxer: 'ogg'}],
  [/^664c6143/, {demuxer: 'flac'}],
  [/^fff[0189]/, {demuxer: 'aac'}],
  // "ID3", or the header of a Layer III frame
  [/^(494433|ff[ef][23ab])/, {mediaType: 'audio/mpeg'}],
];

/**
 * Returns the media type of a file that both platforms can use, the demuxer of
 * a recording that must be transcoded, or null for scripts and all other files.
 */
export function detectResourceFormat(
  path: string,
  content: Buffer,
): ResourceFormat | null {
  const signature = content.toString('hex', 0, 22);
  const audio = AUDIO_SIGNATURES.find(([pattern]) => pattern.test(signature));
  const mediaType = MEDIA_TYPES[extname(path)];
  return audio?.[1] ?? (mediaType ? {mediaType} : null);
}
