import {json} from 'node:stream/consumers';

import {startHttpServer} from '../../src/http/httpServer';

interface ModelReply {
  content: unknown;
  statusCode?: number;
  finishReason?: string;
}

/** Starts a stand-in for a chat completions API on loopback. It closes when the current test ends. */
export async function startModelServer(
  getReply: () => ModelReply | Promise<ModelReply>,
) {
  const requests: {path?: string; body: unknown}[] = [];
  const server = await startHttpServer(
    async (request, response) => {
      requests.push({path: request.url, body: await json(request)});
      const {
        content,
        statusCode = 200,
        finishReason = 'stop',
      } = await getReply();
      const message = {
        content:
          typeof content === 'string' ? content : JSON.stringify(content),
      };
      response.writeHead(statusCode, {'Content-Type': 'application/json'});
      response.end(
        JSON.stringify({choices: [{finish_reason: finishReason, message}]}),
      );
    },
    {host: '127.0.0.1', port: 0},
  );
  onTestFinished(server.close);
  return {
    requests,
    config: {
      url: `${server.url}/v1`,
      name: 'stand-in',
      concurrency: 1,
      timeoutMs: 60_000,
    },
  };
}
