import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import type {Readable} from 'node:stream';
import {buffer} from 'node:stream/consumers';

import express, {type Express} from 'express';
import PostalMime from 'postal-mime';
import {SMTPServer} from 'smtp-server';

import {startHttpServer} from '../../src/http/httpServer';
import {findCode} from '../findCode';

const LOOPBACK_HOST = '127.0.0.1';

interface InboxMessage {
  to: string;
  subject: string;
  text: string;
  code: string | null;
}

interface InboxOptions {
  /** The port of the web page. SMTP listens on any free port. */
  port: number;
  onMessage(message: InboxMessage): void;
}

async function readMessage(stream: Readable): Promise<InboxMessage> {
  const {
    to,
    subject = '',
    text = '',
  } = await PostalMime.parse(await buffer(stream));
  return {to: to?.[0]?.address ?? '', subject, text, code: findCode(text)};
}

function createInboxApp(messages: readonly InboxMessage[]): Express {
  const app = express();
  app.get('/', (_request, response) => {
    response.sendFile('inbox.html', {root: import.meta.dirname});
  });
  app.get('/messages', ({query}, response) => {
    response.json(messages.filter(({to}) => !query.to || to === query.to));
  });
  return app;
}

/** Starts an SMTP server that delivers nothing, and a web page with what it receives. */
export async function startInbox({port, onMessage}: InboxOptions) {
  const messages: InboxMessage[] = [];
  const httpServer = await startHttpServer(createInboxApp(messages), {
    host: LOOPBACK_HOST,
    port,
  });
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, _session, callback) {
      readMessage(stream).then(message => {
        messages.unshift(message);
        onMessage(message);
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(0, LOOPBACK_HOST);
  await once(listener, 'listening');

  return {
    url: httpServer.url,
    smtpUrl: `smtp://${LOOPBACK_HOST}:${(listener.address() as AddressInfo).port}`,
    async close() {
      await httpServer.close();
      await new Promise<void>(resolve => smtpServer.close(resolve));
    },
  };
}
