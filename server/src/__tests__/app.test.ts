import {mkdirSync, writeFileSync} from 'node:fs';
import {dirname, join} from 'node:path';
import {gzipSync} from 'node:zlib';

import {pino} from 'pino';
import supertest from 'supertest';
import {z} from 'zod';

import {startTestServer} from '../../dev/testing/startTestServer';
import {createApp} from '../app';

let server;
let logLines;

beforeAll(async () => {
  server = await startTestServer({startJobs: false});
});
afterAll(() => server.close());

/** Returns a client of an app with one route, `POST /echo` unless `route` differs. */
function createClient(route = {}, config = {}) {
  logLines = [];
  const dependencies = {
    ...server.dependencies,
    config: {...server.dependencies.config, rateLimitMultiplier: 1, ...config},
    logger: pino({}, {write: line => logLines.push(line)}),
  };
  const echoRoute = {
    method: 'post',
    path: '/echo',
    access: 'public',
    maxRequestsPerMinute: 1,
    body: z.object({text: z.string()}).optional(),
    response: z.object({text: z.string().optional()}),
    handle: ({body}) => ({...body}),
  };
  return supertest(createApp(dependencies, [{...echoRoute, ...route}]));
}

function postGzip(client, bytes) {
  return client
    .post('/echo')
    .type('json')
    .set('Content-Encoding', 'gzip')
    .serialize(body => body)
    .send(bytes);
}

test('GET /health needs no token', async () => {
  const response = await supertest(server.url).get('/health');
  expect(response.body).toEqual({status: 'ok'});
});

describe('bodies', () => {
  test('a gzip body is decompressed', async () => {
    const response = await postGzip(
      createClient(),
      gzipSync('{"text":"语迹"}'),
    );
    expect(response.body).toEqual({text: '语迹'});
  });

  test('the size limit applies after decompression', async () => {
    const bytes = gzipSync(JSON.stringify({text: 'a'.repeat(1_000_000)}));
    const response = await postGzip(createClient(), bytes);
    expect(response).toMatchObject({
      status: 413,
      body: {code: 'body_too_large'},
    });
  });

  test('corrupt gzip is a client error', async () => {
    const response = await postGzip(createClient(), Buffer.from('not gzip'));
    expect(response.status).toBe(400);
  });

  test('an invalid field is named', async () => {
    const response = await createClient().post('/echo').send({text: 1});
    expect(response.status).toBe(400);
    expect(response.body.message).toMatch(/^body\.text: /);
  });

  test('malformed JSON is a client error', async () => {
    const response = await createClient().post('/echo').type('json').send('{');
    expect(response).toMatchObject({
      status: 400,
      body: {code: 'malformed_request'},
    });
  });

  test('the token is checked before the body is parsed', async () => {
    const response = await createClient({access: 'user'})
      .post('/echo')
      .type('json')
      .send('{');
    expect(response.status).toBe(401);
  });
});

describe('responses', () => {
  test('a large response is compressed', async () => {
    const response = await createClient()
      .post('/echo')
      .set('Accept-Encoding', 'gzip')
      .send({text: 'a'.repeat(10_000)});
    expect(response.headers['content-encoding']).toBe('gzip');
  });

  test('a response must not be cached', async () => {
    const response = await createClient().post('/echo');
    expect(response.headers['cache-control']).toBe('no-store');
  });

  test('an unknown path gets a JSON error', async () => {
    const response = await createClient().get('/unknown');
    expect(response).toMatchObject({
      status: 404,
      body: {code: 'route_not_found'},
    });
  });

  test('a malformed URL gets a JSON error', async () => {
    const response = await createClient({path: '/echo/{word}'}).post(
      '/echo/%E0%A4',
    );
    expect(response).toMatchObject({
      status: 400,
      body: {code: 'malformed_request'},
    });
  });

  test('an unexpected error is logged without its message', async () => {
    const handle = () => Promise.reject(new RangeError('confidential'));
    const response = await createClient({handle}).post('/echo');
    expect(response.status).toBe(500);
    expect(response.text).not.toContain('confidential');
    expect(logLines.join()).toMatch(/RangeError.+app\.test\.ts/);
    expect(logLines.join()).not.toContain('confidential');
  });
});

describe('files', () => {
  function requestRange(range) {
    const filePath = join(
      server.dependencies.config.dataDirectory,
      '.hidden',
      'digits',
    );
    mkdirSync(dirname(filePath), {recursive: true});
    writeFileSync(filePath, '0123456789');
    const handle = () => ({filePath, contentType: 'text/plain'});
    return createClient({method: 'get', response: 'file', handle})
      .get('/echo')
      .set('Range', range);
  }

  test('a range of a file is served', async () => {
    expect(await requestRange('bytes=2-4')).toMatchObject({
      status: 206,
      text: '234',
    });
  });

  test('a range outside the file gets a JSON error', async () => {
    expect(await requestRange('bytes=20-')).toMatchObject({
      status: 416,
      body: {code: 'range_not_satisfiable'},
    });
  });
});

describe('rate limits', () => {
  const postFrom = (client, ipAddress) =>
    client.post('/echo').set('X-Forwarded-For', ipAddress);

  test.each([
    {maxRequestsPerMinute: 1},
    {maxRequestsPerMinute: 9, maxRequestsPerHour: 1},
  ])('a second request under %o is told when to retry', async limits => {
    const client = createClient(limits);
    await client.post('/echo');
    const response = await client.post('/echo');
    expect(response).toMatchObject({status: 429, body: {code: 'rate_limited'}});
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  test('users at one IP address have separate limits', async () => {
    const client = createClient({access: 'user'});
    const statusCodes = [];
    for (const email of ['a@example.com', 'b@example.com', 'a@example.com']) {
      const {accessToken} = await server.signIn(email);
      const response = await client
        .post('/echo')
        .auth(accessToken, {type: 'bearer'});
      statusCodes.push(response.status);
    }
    expect(statusCodes).toEqual([200, 200, 429]);
  });

  test('X-Forwarded-For is ignored by default', async () => {
    const client = createClient();
    await postFrom(client, '192.0.2.1');
    expect((await postFrom(client, '192.0.2.2')).status).toBe(429);
  });

  test('clients behind a trusted proxy have separate limits', async () => {
    const client = createClient({}, {trustedProxyCount: 1});
    await postFrom(client, '192.0.2.1');
    expect((await postFrom(client, '192.0.2.2')).status).toBe(200);
  });
});

test.each(['{"text":"confidential"}', '{"text":confidential}'])(
  'the log of the body %s has the route pattern and no text or token',
  async body => {
    const {accessToken} = await server.signIn('a@example.com');
    await createClient({access: 'user', path: '/echo/{word}'})
      .post('/echo/confidential')
      .auth(accessToken, {type: 'bearer'})
      .type('json')
      .send(body);
    expect(logLines.join()).toContain('/echo/{word}');
    expect(logLines.join()).not.toContain('confid');
    expect(logLines.join()).not.toContain(accessToken);
  },
);
