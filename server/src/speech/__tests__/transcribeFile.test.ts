import {createHash} from 'node:crypto';
import {mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {encodeMedia} from '../../../dev/testing/mediaFiles';
import {synthesizeSpeech} from '../../../dev/testing/speechFiles';
import {measureAudioDuration} from '../decodeAudio';
import {prepareSpeechModel} from '../prepareModel';
import {transcribeFile} from '../transcribeFile';

const TEXT = 'Good morning and welcome to the program.';
const {signal} = new AbortController();
const model = await prepareSpeechModel();
const directory = mkdtempSync(join(tmpdir(), 'phrasetrail-speech-'));
const speechPath = synthesizeSpeech(TEXT, join(directory, 'speech.wav'));
afterAll(() => rmSync(directory, {recursive: true}));

function saveFile(content, name = 'upload') {
  writeFileSync(join(directory, name), content);
  return join(directory, name);
}

function convertSpeech(options) {
  return encodeMedia(`-i speech.wav ${options}`, {
    'speech.wav': readFileSync(speechPath),
  });
}

async function transcribeSentences(path, controls = {}) {
  const {sentences} = await transcribeFile(
    path,
    {modelDirectory: model.directory},
    {signal, reportProgress() {}, ...controls},
  );
  return sentences;
}

describe('the real model', () => {
  test('transcribes speech that spans several segments into whole sentences', async () => {
    const texts = [
      TEXT,
      'We left the house early in the morning and walked down to the river.',
      'Nobody wanted to go home before it was dark.',
      'My brother wanted to take the boat across, but the water was too high.',
    ];
    const sentences = await transcribeSentences(
      synthesizeSpeech(texts.join(' '), join(directory, 'story.wav')),
    );
    const getWords = text => text.toLowerCase().match(/\w+/g).join(' ');

    expect(sentences.map(({text}) => getWords(text))).toEqual(
      texts.map(getWords),
    );
  });

  test('times the speech that follows 60 s of silence', async () => {
    const sentences = await transcribeSentences(
      saveFile(convertSpeech('-af adelay=60000 -f flac')),
    );

    expect(sentences).toMatchObject([{text: TEXT}]);
    expect(sentences[0].startMs / 1000).toBeCloseTo(60, 0);
  });

  test.each([
    [
      'a melody',
      'aevalsrc=sin(2*PI*t*220*2^(floor(6+6*sin(3*t))/12))/3+sin(2*PI*110*t)/4:d=12',
    ],
    ['noise', 'anoisesrc=color=pink:duration=12:seed=1'],
  ])('returns no text for %s', async (_, source) => {
    expect(
      await transcribeSentences(
        saveFile(encodeMedia(`-f lavfi -i ${source} -f wav`)),
      ),
    ).toEqual([]);
  });

  test.each([
    ['a stereo MP3', '-ac 2 -ar 44100 -f mp3'],
    ['a WebM file without a duration', '-c:a libopus -live 1 -f webm'],
    ['a very quiet recording', '-af volume=-35dB -f wav'],
    ['speech on the right channel only', '-af pan=stereo|c1=c0 -f wav'],
  ])('transcribes %s', async (_, options) => {
    expect(
      await transcribeSentences(saveFile(convertSpeech(options))),
    ).toMatchObject([{text: TEXT}]);
  });

  test("follows a video's clock when its audio starts late", async () => {
    const video = convertSpeech(
      '-f lavfi -i color=size=32x32:rate=5:duration=8 -af asetpts=PTS+5/TB -f mp4',
    );
    const [sentence] = await transcribeSentences(saveFile(video));

    expect(sentence.startMs / 1000).toBeCloseTo(5, 0);
  });

  test('keeps the times after an inserted advertisement with another sample rate', async () => {
    const rawMp3 = '-write_xing 0 -id3v2_version 0 -f mp3';
    const episode = Buffer.concat([
      encodeMedia(`-f lavfi -i sine=duration=6 -ar 48000 -ac 2 ${rawMp3}`),
      convertSpeech(`-ar 44100 ${rawMp3}`),
    ]);
    const [sentence] = await transcribeSentences(saveFile(episode));

    expect(sentence.startMs / 1000).toBeCloseTo(6, 0);
  });
});

describe('controls', () => {
  test('reports the fraction of the audio that is done', async () => {
    const values = [];
    const path = saveFile(convertSpeech('-af apad=whole_dur=28 -f flac'));
    await transcribeSentences(path, {
      reportProgress: value => values.push(value),
    });

    expect(values[0]).toBeGreaterThan(0);
    expect(values.at(-1)).toBeGreaterThan(values[0]);
    expect(values.at(-1)).toBeLessThanOrEqual(1);
  });

  test('stops when it is aborted', async () => {
    const controller = new AbortController();
    const reportProgress = vi.fn(() => controller.abort());
    const path = saveFile(convertSpeech('-af apad=whole_dur=120 -f flac'));

    await expect(
      transcribeSentences(path, {signal: controller.signal, reportProgress}),
    ).rejects.toMatchObject({name: 'AbortError'});
    expect(reportProgress).toHaveBeenCalledOnce();
  });
});

describe('bad input', () => {
  test.each([
    ['empty.mp3', ''],
    ['page.mp3', '<!doctype html><title>Sign in</title>'],
    ['script.ffconcat', 'ffconcat version 1.0\nfile speech.wav\n'],
    [
      'playlist.m3u8',
      '#EXTM3U\n#EXT-X-TARGETDURATION:3\n#EXTINF:3,\nspeech.wav\n#EXT-X-ENDLIST\n',
    ],
  ])('refuses %s as unreadable', async (name, content) => {
    await expect(
      transcribeSentences(saveFile(content, name)),
    ).rejects.toMatchObject({
      code: 'unreadable',
    });
  });

  test('names a missing audio track', async () => {
    const video = encodeMedia('-f lavfi -i color=size=32x32:duration=1 -f mp4');

    await expect(transcribeSentences(saveFile(video))).rejects.toMatchObject({
      code: 'noAudio',
    });
  });
});

describe('measureAudioDuration', () => {
  test('counts the decoded audio, whatever the header states', async () => {
    const tone = encodeMedia('-f lavfi -i sine=duration=20 -f mp3');
    const path = saveFile(tone.subarray(0, tone.length / 2));

    expect(
      (await measureAudioDuration(path, Infinity, signal)) / 1000,
    ).toBeCloseTo(10, 0);
  });

  test('stops soon after the maximum', async () => {
    const path = saveFile(
      encodeMedia('-f lavfi -i anullsrc=r=8000:d=600 -f flac'),
    );
    const durationMs = await measureAudioDuration(path, 30_000, signal);

    expect(durationMs).toBeGreaterThan(30_000);
    expect(durationMs).toBeLessThan(40_000);
  });
});

describe('prepareSpeechModel', () => {
  test('lists the size and checksum of each file', () => {
    expect(model.files).toHaveLength(4);
    for (const {name, sizeBytes, sha256} of model.files) {
      const bytes = readFileSync(join(model.directory, name));
      expect(bytes.length).toBe(sizeBytes);
      expect(createHash('sha256').update(bytes).digest('hex')).toBe(sha256);
    }
  });

  test('names a file that the source directory lacks', async () => {
    await expect(
      prepareSpeechModel(join(directory, 'missing')),
    ).rejects.toThrow('encoder_model.onnx');
  });

  test('refuses a model that is not a merged Moonshine decoder', async () => {
    const otherModel = readFileSync(
      join(model.directory, 'voiceDetector.onnx'),
    );
    saveFile(otherModel, 'encoder_model.onnx');
    saveFile(otherModel, 'decoder_model_merged.onnx');

    await expect(prepareSpeechModel(directory)).rejects.toThrow(
      'not a merged Moonshine decoder',
    );
  });
});
