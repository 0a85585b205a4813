import {readAudioDuration} from '../audio/audioDuration';

/** MPEG-1 Layer III at 128 kbit/s and 48 kHz. */
const MP3_FRAME_HEADER = Buffer.from('fffb9400', 'hex');

function encodeUint32(...values: number[]) {
  return Buffer.from(Uint32Array.from(values).buffer).swap32();
}

function buildBox(type: string, content: Buffer) {
  return Buffer.concat([
    encodeUint32(content.length + 8),
    Buffer.from(type),
    content,
  ]);
}

function readDuration(...parts: Buffer[]) {
  const file = Buffer.concat(parts);
  return readAudioDuration(file.length, async (offset, length) =>
    file.subarray(offset, offset + length),
  );
}

test('an MP3 file with a constant bit rate is timed by its size after the ID3 tag', async () => {
  const tag = Buffer.concat([
    Buffer.from('ID3\x04\0\0\0\0\x01\0'),
    Buffer.alloc(128),
  ]);
  expect(await readDuration(tag, MP3_FRAME_HEADER, Buffer.alloc(31_996))).toBe(
    2000,
  );
});

test('an MP3 file with a variable bit rate is timed by its frame count', async () => {
  expect(
    await readDuration(
      MP3_FRAME_HEADER,
      Buffer.alloc(32),
      Buffer.from('Xing'),
      encodeUint32(1, 1000),
    ),
  ).toBe(24_000);
});

test.each([
  ['32-bit', encodeUint32(0, 0, 0, 600, 24_000)],
  ['64-bit', encodeUint32(2 ** 24, 0, 0, 0, 0, 600, 0, 24_000)],
])('an MP4 file is timed by its %s movie header', async (_name, header) => {
  expect(
    await readDuration(
      buildBox('ftyp', Buffer.from('M4A ')),
      buildBox('mdat', Buffer.alloc(500)),
      buildBox('moov', buildBox('mvhd', header)),
    ),
  ).toBe(40_000);
});

test('an incomplete MP4 file has no duration', async () => {
  expect(
    await readDuration(
      buildBox('ftyp', Buffer.from('M4A ')),
      Buffer.alloc(100),
    ),
  ).toBeNull();
});
