import {randomUUID} from 'node:crypto';
import {rmSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';

import {decodeJwt} from 'jose';
import supertest from 'supertest';

import {startTestServer} from '../../../dev/testing/startTestServer';
import {DAY_MS} from '../../time';
import {
  LEASE_LIFETIME_MS,
  signLeaseToken,
} from '../../transcription/remote/leaseToken';

let now = Date.now();
let server;

beforeAll(async () => {
  server = await startTestServer({startJobs: false, getTime: () => now});
});
afterAll(() => server.close());

const claimTask = taskId =>
  supertest(server.url).post('/worker/leases').send({taskId});
const downloadAudio = token =>
  supertest(server.url).get(`/worker/audio/${token}`);
const sendReport = token =>
  supertest(server.url).post('/worker/reports').send({token, sentences: []});

/** The content of its file is its id. */
function createTask() {
  const taskId = randomUUID();
  const path = join(server.dependencies.config.dataDirectory, taskId);
  const controller = new AbortController();
  writeFileSync(path, taskId);
  server.dependencies.remoteTasks
    .runTask(
      taskId,
      {path, durationMs: 1000},
      {signal: controller.signal, onStart: vi.fn()},
    )
    .catch(() => undefined);
  return {taskId, path, controller};
}

async function createClaimedTask() {
  const task = createTask();
  return {...task, token: (await claimTask(task.taskId)).body.token};
}

test('claimTask refuses an unknown task id', async () => {
  createTask();
  expect((await claimTask(randomUUID())).status).toBe(401);
});

test("a token opens its own task's file", async () => {
  await createClaimedTask();
  const {taskId, token} = await createClaimedTask();
  expect(String((await downloadAudio(token)).body)).toBe(taskId);
});

test('the URL is valid after a week in the queue', async () => {
  const {taskId} = createTask();
  now += 7 * DAY_MS;
  const {token} = (await claimTask(taskId)).body;
  expect((await downloadAudio(token)).status).toBe(200);
});

test('a deleted file is not found', async () => {
  const {path, token} = await createClaimedTask();
  rmSync(path);
  expect((await downloadAudio(token)).body.code).toBe('file_not_found');
});

test('a lease token is no access token', async () => {
  const {token} = await createClaimedTask();
  const response = await supertest(server.url)
    .get('/me')
    .auth(token, {type: 'bearer'});
  expect(response.status).toBe(401);
});

describe.each([
  ['downloadTaskAudio', downloadAudio],
  ['reportTaskProgress', sendReport],
])('%s refuses', (_operationId, sendRequest) => {
  let task;

  beforeEach(async () => {
    task = await createClaimedTask();
  });

  test('a token that another key signed', async () => {
    const {sub: leaseId} = decodeJwt(task.token);
    const token = await signLeaseToken(randomUUID(), leaseId, now);
    expect((await sendRequest(token)).status).toBe(401);
  });

  test("a user's access token", async () => {
    const {accessToken} = await server.signIn(`${randomUUID()}@example.com`);
    expect((await sendRequest(accessToken)).status).toBe(401);
  });

  test('an expired token', async () => {
    now += LEASE_LIFETIME_MS;
    expect((await sendRequest(task.token)).status).toBe(401);
  });

  test('the token of an earlier claim', async () => {
    await claimTask(task.taskId);
    expect((await sendRequest(task.token)).status).toBe(401);
  });

  test('the token of an aborted task', async () => {
    task.controller.abort();
    expect((await sendRequest(task.token)).status).toBe(401);
  });

  test('the token of a finished task', async () => {
    await sendReport(task.token).expect(200);
    expect((await sendRequest(task.token)).status).toBe(401);
  });
});
