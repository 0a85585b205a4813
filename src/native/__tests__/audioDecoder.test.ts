import {audioDecoder} from '../audioDecoder';
import NativeAudioDecoder from '../specs/NativeAudioDecoder';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
}));
jest.mock('../specs/NativeAudioDecoder', () => ({
  openStream: jest.fn(async () => ({streamId: 7, durationMs: 9000})),
  readChunk: jest.fn(),
  closeStream: jest.fn(),
}));

test('opens the absolute path at the start position', async () => {
  await audioDecoder.open('sources/a.mp3', 640);

  expect(NativeAudioDecoder.openStream).toHaveBeenCalledWith(
    '/documents/sources/a.mp3',
    640,
  );
});

test('decodes a chunk to samples', async () => {
  const samples = Float32Array.of(0.5, -1, 0.25);
  const base64 = Buffer.from(samples.buffer).toString('base64');
  NativeAudioDecoder.readChunk.mockResolvedValueOnce({startMs: 600, base64});
  const stream = await audioDecoder.open('a.mp3', 640);

  expect(await stream.read()).toEqual({startMs: 600, samples});
});

test("reads iOS's undefined as the end of the audio", async () => {
  const stream = await audioDecoder.open('a.mp3', 0);

  expect(await stream.read()).toBeNull();
});

test('resolves with null for a file without an audio track', async () => {
  NativeAudioDecoder.openStream.mockResolvedValueOnce(undefined);

  expect(await audioDecoder.open('a.mp4', 0)).toBeNull();
});
