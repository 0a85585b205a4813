import {startHttpServer} from '../httpServer';

const ADDRESS = {host: '127.0.0.1', port: 0};

test('closing lets an active request finish', async () => {
  let closing;
  const server = await startHttpServer((_request, response) => {
    closing = server.close();
    setImmediate(() => response.end('finished'));
  }, ADDRESS);
  const response = await fetch(server.url);
  expect(await response.text()).toBe('finished');
  await closing;
});

test('a port that is in use is reported', async () => {
  const server = await startHttpServer(() => {}, ADDRESS);
  const port = Number(new URL(server.url).port);
  await expect(startHttpServer(() => {}, {...ADDRESS, port})).rejects.toThrow(
    'EADDRINUSE',
  );
  await server.close();
});
