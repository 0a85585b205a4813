import {createHash} from 'node:crypto';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {MODEL_FILE_NAMES} from '@phrasetrail/speech';

import {listSourcesWhere, listTimedSentences} from '@core/corpus';
import {createFakeSpeechRuntime} from '@dev/testing/fakeSpeech';
import {
  createFakeInferenceEngine,
  createFakeSpeechWav,
} from '@dev/testing/fakeSpeechPlatform';

import {startFileFixture} from './fileFixture';

/** Model-written. Each has five words, so Sentence N starts at 3N s in `SCRIPT`. */
export const TEXTS = [
  'They gave up too soon.',
  ...Array.from(
    {length: 11},
    (_, index) => `Boat ${index + 1} left the harbor.`,
  ),
];
export const SCRIPT = TEXTS.flatMap(text => [text, 1000]);

async function createFakeModel() {
  const directory = mkdtempSync(join(tmpdir(), 'phrasetrail-model-'));
  onTestFinished(() => rmSync(directory, {recursive: true}));
  const content = await createFakeSpeechRuntime(SCRIPT).readText(
    MODEL_FILE_NAMES.config,
  );
  const sha256 = createHash('sha256').update(content).digest('hex');
  const files = Object.values(MODEL_FILE_NAMES).map(name => {
    writeFileSync(join(directory, name), content);
    return {name, sizeBytes: content.length, sha256};
  });
  return {directory, version: 'fake', files};
}

/** Resolves once the device has no Source with the status `transcribing`. */
export function waitUntilIdle({account: {database}}) {
  return new Promise<void>(resolve => {
    async function checkSources() {
      const sources = await listSourcesWhere(
        database,
        "status = 'transcribing'",
      );
      if (sources.length === 0) {
        unsubscribe();
        resolve();
      }
    }
    const unsubscribe = database.subscribe(checkSources);
    void checkSources();
  });
}

export async function transcribeSource(device, id) {
  await device.account.localTranscriber.transcribe(id);
  await waitUntilIdle(device);
  return device.getSource(id);
}

export function importSpeech(device, script = SCRIPT) {
  const content = createFakeSpeechWav(script);
  return device.importFile({name: 'Harbor.wav', content});
}

export async function listTexts(device, id) {
  const sentences = await listTimedSentences(device.account.database, id);
  return sentences.map(({text}) => text);
}

/** Awaits `action` once, when the decoder reaches `positionMs`. Its rejection is the decoder's. */
export function interceptDecoding(device, positionMs, action) {
  const {audioDecoder} = device.platform;
  const {open} = audioDecoder;
  audioDecoder.open = async (path, startMs) => {
    audioDecoder.open = open;
    const stream = await open(path, startMs);
    return {
      ...stream,
      async read() {
        const chunk = await stream.read();
        if (chunk?.startMs === positionMs) {
          await action();
        }
        return chunk;
      },
    };
  };
}

/** Restarts `device`, and returns a function that delays its requests until a promise resolves. */
export async function createRequestBlocker(device) {
  const {api} = device.services;
  const {forUser} = api;
  let barrier: Promise<unknown> | undefined;
  api.forUser = userId => {
    const userApi = forUser(userId);
    return {
      ...userApi,
      async request(...parameters) {
        await barrier;
        return userApi.request(...parameters);
      },
    };
  };
  await device.restart();
  return (promise: Promise<unknown>) => {
    barrier = promise;
  };
}

/** Starts a transcription, and resolves at 20 s with the function that lets it continue. */
export async function transcribeHalfway(device, id) {
  const pause = new Promise<() => void>(resolve =>
    interceptDecoding(device, 20_000, () => new Promise<void>(resolve)),
  );
  await device.account.localTranscriber.transcribe(id);
  return pause;
}

/** Like `startFileFixture`, with a model that recognizes the words of `SCRIPT`. */
export async function startLocalFixture(serverOptions = {}) {
  const model = await createFakeModel();
  const fixture = await startFileFixture({
    getPhoneModel: async () => model,
    ...serverOptions,
  });
  function installEngine(device) {
    device.platform.loadInferenceEngine = async () =>
      createFakeInferenceEngine(SCRIPT);
    return device;
  }
  return {
    ...fixture,
    model,
    phone: installEngine(fixture.phone),
    addGuestDevice: () => fixture.addGuestDevice().then(installEngine),
  };
}
