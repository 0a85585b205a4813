type RangeReader = (offset: number, length: number) => Promise<Uint8Array>;

interface AudioFile {
  size: number;
  /** Resolves with `HEADER_BYTES` bytes from `offset`, which are zeros after the end of the file. */
  readHeader(offset: number): Promise<DataView>;
}

const HEADER_BYTES = 64;
/** How many MP4 boxes, WAV chunks or ID3 tags are read in search of the duration. */
const MAX_HEADER_COUNT = 32;
const MPEG1_KBPS = [
  0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320,
];
const MPEG2_KBPS = [
  0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160,
];
const MPEG1_SAMPLE_RATES = [44_100, 48_000, 32_000];
/** The bits of a Layer III frame header: version, bit rate index and sample rate index. */
const MP3_FRAME_HEADER = /^1{11}(00|1[01])01.(.{4})(..)/;
const SAMPLE_RATE_DIVISORS: Record<string, number> = {
  '11': 1,
  '10': 2,
  '00': 4,
};

function readAscii(view: DataView, offset: number, length: number): string {
  return String.fromCharCode(...new Uint8Array(view.buffer, offset, length));
}

async function readMp4Seconds({size, readHeader}: AudioFile): Promise<number> {
  let offset = 0;
  for (let count = 0; count < MAX_HEADER_COUNT && offset < size; count++) {
    const box = await readHeader(offset);
    const readUint64 = (start: number) =>
      box.getUint32(start) * 2 ** 32 + box.getUint32(start + 4);
    const type = readAscii(box, 4, 4);
    if (type === 'mvhd') {
      const has64BitTimes = box.getUint8(8) === 1;
      return has64BitTimes
        ? readUint64(32) / box.getUint32(28)
        : box.getUint32(24) / box.getUint32(20);
    }
    const boxSize = box.getUint32(0) === 1 ? readUint64(8) : box.getUint32(0);
    // `mvhd` is a child of `moov`.
    offset += type === 'moov' ? 8 : boxSize;
  }
  return NaN;
}

async function readWavSeconds({size, readHeader}: AudioFile): Promise<number> {
  let offset = 12;
  let bytesPerSecond = NaN;
  for (let count = 0; count < MAX_HEADER_COUNT && offset < size; count++) {
    const chunk = await readHeader(offset);
    const type = readAscii(chunk, 0, 4);
    const dataSize = Math.min(chunk.getUint32(4, true), size - offset - 8);
    if (type === 'data') {
      return dataSize / bytesPerSecond;
    }
    if (type === 'fmt ') {
      bytesPerSecond = chunk.getUint32(16, true);
    }
    offset += 8 + dataSize + (dataSize % 2);
  }
  return NaN;
}

/** The size in an ID3v2 header has 7 bits in each byte. */
function getId3TagSize(header: DataView): number {
  return readAscii(header, 0, 3) === 'ID3'
    ? 10 +
        [6, 7, 8, 9].reduce(
          (size, offset) => size * 128 + header.getUint8(offset),
          0,
        )
    : 0;
}

async function readMp3Seconds({size, readHeader}: AudioFile): Promise<number> {
  const offset = getId3TagSize(await readHeader(0));
  const frame = await readHeader(offset);
  const [, version = '', bitRateBits = '', sampleRateBits = ''] =
    MP3_FRAME_HEADER.exec(frame.getUint32(0).toString(2).padStart(32, '0')) ??
    [];
  const isMpeg1 = version === '11';
  // A file with a variable bit rate states its frame count in a Xing header.
  const xingOffset = readAscii(frame, 0, HEADER_BYTES - 8).search(/Xing|Info/);
  if (xingOffset >= 0 && frame.getUint32(xingOffset + 4) % 2 === 1) {
    const sampleRate =
      Number(MPEG1_SAMPLE_RATES[parseInt(sampleRateBits, 2)]) /
      Number(SAMPLE_RATE_DIVISORS[version]);
    const samplesPerFrame = isMpeg1 ? 1152 : 576;
    return (frame.getUint32(xingOffset + 8) * samplesPerFrame) / sampleRate;
  }
  const kbps = (isMpeg1 ? MPEG1_KBPS : MPEG2_KBPS)[parseInt(bitRateBits, 2)];
  return ((size - offset) * 8) / (Number(kbps) * 1000);
}

function chooseReader(header: DataView) {
  if (readAscii(header, 4, 4) === 'ftyp') {
    return readMp4Seconds;
  }
  return readAscii(header, 8, 4) === 'WAVE' ? readWavSeconds : readMp3Seconds;
}

/** Reads the milliseconds of an MP3, MP4 or WAV file from its headers. Resolves with null for any other. */
export async function readAudioDuration(
  size: number,
  readRange: RangeReader,
): Promise<number | null> {
  async function readHeader(offset: number) {
    const bytes = new Uint8Array(HEADER_BYTES);
    if (offset < size) {
      bytes.set(await readRange(offset, Math.min(HEADER_BYTES, size - offset)));
    }
    return new DataView(bytes.buffer);
  }

  const readSeconds = chooseReader(await readHeader(0));
  const durationMs = Math.round((await readSeconds({size, readHeader})) * 1000);
  return Number.isSafeInteger(durationMs) && durationMs > 0 ? durationMs : null;
}
