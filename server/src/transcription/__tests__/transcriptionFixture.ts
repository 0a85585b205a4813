import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import supertest from 'supertest';

import {createFakeTranscriber} from '../../../dev/fakes/transcriber';
import {encodeSilence} from '../../../dev/testing/mediaFiles';
import {createPdfAccount} from '../../../dev/testing/pdfAccount';
import {startTestServer} from '../../../dev/testing/startTestServer';

export const ALLOWANCE_MS = 30 * 60_000;
/** The fake transcript of the default audio. */
export const TEXTS = [0, 1, 2].map(index => `Ferry ${index} set off at dawn.`);

export const listTexts = job => job.sentences.map(({text}) => text);

/** Starts a server with one user. By default it has the fake transcriber. */
export async function startTranscriptionFixture(serverOptions = {}) {
  const dataDirectory = mkdtempSync(join(tmpdir(), 'phrasetrail-jobs-'));
  const transcriber = createFakeTranscriber();
  const options = {
    transcriber,
    ...serverOptions,
    config: {dataDirectory, logLevel: 'silent', ...serverOptions.config},
  };
  let server = await startTestServer(options);
  onTestFinished(async () => {
    await server.close();
    rmSync(dataDirectory, {recursive: true});
  });
  const account = await createPdfAccount(server);
  const createClient = ({accessToken} = account) =>
    supertest.agent(server.url).auth(accessToken, {type: 'bearer'});

  async function uploadAudio(bytes) {
    const sourceId = await account.createSource(bytes, {
      type: 'podcast',
      status: 'ready',
    });
    await account.uploadFile(sourceId, bytes);
    return sourceId;
  }

  const requestJob = sourceId =>
    createClient().post('/transcribe').send({sourceId, model: 'cloud'});
  const getJob = async jobId =>
    (await createClient().get(`/jobs/${jobId}`)).body;

  async function startJob(bytes = encodeSilence(30)) {
    const sourceId = await uploadAudio(bytes);
    const {body} = await requestJob(sourceId).expect(200);
    return {sourceId, jobId: body.jobId};
  }

  return {
    account,
    transcriber,
    uploadAudio,
    requestJob,
    startJob,
    getJob,
    /** Resolves when 10 s of the job's audio are transcribed. */
    async startPausedJob(bytes?) {
      const pause = transcriber.pauseAt(10_000);
      return {...(await startJob(bytes)), resumeJob: await pause};
    },
    async finishJob(jobId) {
      await server.dependencies.jobQueue.waitUntilIdle();
      return getJob(jobId);
    },
    cancelJob: jobId => createClient().delete(`/jobs/${jobId}`).expect(200),
    deleteAccount: () => createClient().delete('/me').expect(200),
    updateSource: (id, fields) =>
      account.syncChanges({operation: 'update', entity: 'source', id, fields}),
    getChargedMs: async () =>
      ALLOWANCE_MS -
      (await createClient().get('/me')).body.remainingTranscriptionMs,
    selectAll: sql => server.dependencies.database.selectAll(sql),
    createOtherClient: async () => createClient(await createPdfAccount(server)),
    async restartServer() {
      await server.close();
      server = await startTestServer(options);
    },
  };
}
