import {writeFileSync} from 'node:fs';
import {join} from 'node:path';

import {
  importSpeech,
  interceptDecoding,
  listTexts,
  SCRIPT,
  startLocalFixture,
  TEXTS,
  transcribeSource,
  waitUntilIdle,
} from './support/localTranscriptionFixture';

async function startWithSource(script = SCRIPT) {
  const fixture = await startLocalFixture();
  const id = await importSpeech(fixture.phone, script);
  async function expectFailure(errorCode) {
    expect(await transcribeSource(fixture.phone, id)).toMatchObject({
      status: 'failed',
      errorCode,
    });
  }
  return {...fixture, id, expectFailure};
}

describe('the model', () => {
  function downloadModel({services}) {
    return services.speechModel.ensureDownloaded(new AbortController().signal);
  }

  test('reports rising progress and then its size', async () => {
    const {phone, model} = await startLocalFixture();
    const states = [];
    phone.services.speechModel.store.subscribe(state => states.push(state));
    await downloadModel(phone);

    expect(states.flatMap(({progress}) => progress ?? [])).toEqual([
      0, 0.25, 0.5, 0.75, 1,
    ]);
    expect(states.at(-1)).toEqual({
      status: 'ready',
      sizeBytes: 4 * model.files[0].sizeBytes,
    });
  });

  test('works offline once it is stored', async () => {
    const {phone, id} = await startWithSource();
    await downloadModel(phone);
    phone.platform.connectivity.setConnected(false);
    const requestPublic = vi.spyOn(phone.services.api, 'requestPublic');
    await transcribeSource(phone, id);

    expect(await listTexts(phone, id)).toEqual(TEXTS);
    expect(requestPublic).not.toHaveBeenCalled();
  });

  test('downloads when the connection returns', async () => {
    const {phone, id} = await startWithSource();
    const {localTranscriber} = phone.account;
    phone.platform.connectivity.setConnected(false);
    await localTranscriber.transcribe(id);
    expect(localTranscriber.store.getState()[id].phase).toBe('needsConnection');

    phone.platform.connectivity.setConnected(true);
    await waitUntilIdle(phone);
    expect(await listTexts(phone, id)).toEqual(TEXTS);
  });

  test('is refused if a file has another checksum', async () => {
    const {phone, model, expectFailure} = await startWithSource();
    const {name, sizeBytes} = model.files[3];
    writeFileSync(join(model.directory, name), 'x'.repeat(sizeBytes));

    await expectFailure('modelDownloadFailed');
    expect(phone.services.speechModel.store.getState().status).toBe('absent');
  });

  test('downloads only the missing files after an interruption', async () => {
    const {phone} = await startLocalFixture();
    const {download} = phone.files;
    const spy = vi
      .spyOn(phone.files, 'download')
      .mockImplementationOnce(download)
      .mockRejectedValueOnce(new Error('Connection reset'));
    await expect(downloadModel(phone)).rejects.toThrow('Connection reset');
    spy.mockClear();
    await downloadModel(phone);

    expect(spy).toHaveBeenCalledTimes(3);
  });

  test('leaves no file after its removal', async () => {
    const {phone} = await startLocalFixture();
    await downloadModel(phone);
    await phone.services.speechModel.remove();

    expect(await phone.files.listDirectory('speechModel')).toEqual([]);
    expect(phone.services.speechModel.store.getState().status).toBe('absent');
  });
});

describe('a transcription', () => {
  test('fails with noSpeech for silence', async () => {
    const {expectFailure} = await startWithSource([5000]);
    await expectFailure('noSpeech');
  });

  test('fails with noAudio for a file without an audio track', async () => {
    const {phone, expectFailure} = await startWithSource();
    vi.spyOn(phone.platform.audioDecoder, 'open').mockResolvedValue(null);
    await expectFailure('noAudio');
  });

  test('fails with unreadableAudio if the decoder keeps failing', async () => {
    const {phone, expectFailure} = await startWithSource();
    vi.spyOn(phone.platform.audioDecoder, 'open').mockRejectedValue('No codec');
    await expectFailure('unreadableAudio');
  });

  test('fails with mediaUnavailable if the file is lost', async () => {
    const {phone, id, expectFailure} = await startWithSource();
    await phone.account.sourceFiles.removeFile(id);
    await expectFailure('mediaUnavailable');
  });

  test('fails with diskFull if the model does not fit', async () => {
    const {phone, expectFailure} = await startWithSource();
    vi.spyOn(phone.files, 'getFreeBytes').mockResolvedValue(0);
    await expectFailure('diskFull');
  });

  test('fails with transcriptionFailed if the model does not load', async () => {
    const {phone, expectFailure} = await startWithSource();
    const logError = vi.spyOn(console, 'error').mockImplementation(() => {});
    onTestFinished(() => logError.mockRestore());
    phone.platform.loadInferenceEngine = () => Promise.reject('Out of memory');

    await expectFailure('transcriptionFailed');
    expect(logError).toHaveBeenCalledWith('Out of memory');
  });

  test('recovers when the system interrupts the decoder', async () => {
    const {phone, id} = await startWithSource();
    interceptDecoding(phone, 20_000, () => Promise.reject('Interrupted'));
    await transcribeSource(phone, id);

    expect(await listTexts(phone, id)).toEqual(TEXTS);
  });

  test('fails after three starts of the app without progress', async () => {
    const {phone, id} = await startWithSource();
    const exitDuringNextRun = () =>
      new Promise(resolve =>
        interceptDecoding(phone, 0, () =>
          resolve(phone.account.localTranscriber.close()),
        ),
      );
    await Promise.all([
      exitDuringNextRun(),
      phone.account.localTranscriber.transcribe(id),
    ]);
    await Promise.all([exitDuringNextRun(), phone.restart()]);
    await Promise.all([exitDuringNextRun(), phone.restart()]);
    await phone.restart();
    await waitUntilIdle(phone);

    expect((await phone.getSource(id)).errorCode).toBe('transcriptionFailed');
  });
});
