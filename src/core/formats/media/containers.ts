export const MATROSKA_EXTENSION = 'mkv';

function hasBrand(header: string, brand: RegExp): boolean {
  return header.startsWith('ftyp', 4) && brand.test(header.slice(8, 12));
}

function hasRiffType(header: string, type: string): boolean {
  return header.startsWith('RIFF') && header.startsWith(type, 8);
}

/** The second byte holds the MPEG version and the layer. */
function hasFrameSync(header: string, secondByte: RegExp): boolean {
  return header.startsWith('\xff') && secondByte.test(header.charAt(1));
}

/** By extension, which AVPlayer needs to open a local file. The first match counts. */
const SIGNATURES: Record<string, (header: string) => boolean> = {
  m4a: header => hasBrand(header, /^M4[ABP] /),
  mov: header =>
    hasBrand(header, /^qt/) ||
    (header.startsWith('\0') && /^(moov|mdat|wide)/.test(header.slice(4))),
  // HEIF and AVIF pictures use the same container.
  mp4: header =>
    hasBrand(header, /^(?!hei|m[is]f1|avi[fs])[\w ]{4}/) &&
    header.startsWith('\0'),
  // WebM is a subset of Matroska.
  [MATROSKA_EXTENSION]: header => header.startsWith('\x1aE\xdf\xa3'),
  mp3: header =>
    (header.startsWith('ID3') && header.charCodeAt(3) <= 4) ||
    hasFrameSync(header, /[\xe2\xe3\xf2\xf3\xfa\xfb]/),
  aac: header => hasFrameSync(header, /[\xf0\xf1\xf8\xf9]/),
  wav: header => hasRiffType(header, 'WAVE'),
  flac: header => header.startsWith('fLaC'),
  ogg: header => header.startsWith('OggS\0'),
};

export const MEDIA_EXTENSIONS = Object.keys(SIGNATURES);

/** FLV, RealMedia, ASF and MPEG program streams. */
const UNSUPPORTED_SIGNATURES = ['FLV\x01', '.RMF\0', '0&\xb2u', '\0\0\x01\xba'];
const TRANSPORT_PACKET_OFFSETS = [0, 188, 376, 564];

/** `header` has one character for each of the file's first bytes. */
export function detectMediaExtension(header: string): string | undefined {
  return MEDIA_EXTENSIONS.find(extension => SIGNATURES[extension]?.(header));
}

/** Matches the video containers that the app neither plays nor converts. */
export function isUnsupportedMedia(header: string): boolean {
  return (
    hasRiffType(header, 'AVI ') ||
    UNSUPPORTED_SIGNATURES.some(signature => header.startsWith(signature)) ||
    TRANSPORT_PACKET_OFFSETS.every(offset => header[offset] === 'G')
  );
}
