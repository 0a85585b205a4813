import {DEFAULT_DATA_DIRECTORY, parseConfig, portSchema} from '../src/config';
import {ensureEmbeddingsBuilt} from '../src/embeddings/ensureEmbeddingsBuilt';
import {ensureLexiconBuilt} from '../src/lexicon/ensureLexiconBuilt';
import {LEXICON_DIRECTORY} from '../src/lexicon/files';
import {startServer} from '../src/server';
import {waitForShutdownSignal} from '../src/shutdown';
import {FAKE_IDENTITY_PROVIDERS} from './fakes/identityProviders';
import {FAKE_STORES} from './fakes/store';
import {startInbox} from './inbox/inbox';
import {loadAuthSecret} from './loadAuthSecret';
import {enableTestMembers} from './testMembers';

await ensureLexiconBuilt(LEXICON_DIRECTORY, ({step, fraction}) => {
  console.log(`Building the lexicon, ${Math.round(fraction * 100)}%: ${step}`);
});
await ensureEmbeddingsBuilt(LEXICON_DIRECTORY, ({step, fraction}) => {
  console.log(`Building embeddings, ${Math.round(fraction * 100)}%: ${step}`);
});

const inbox = await startInbox({
  port: portSchema.default(3001).parse(process.env.INBOX_PORT),
  onMessage: ({to, code}) => console.log(`Sign-in code for ${to}: ${code}`),
});

const server = await startServer(
  parseConfig({
    // Browser tests sign in hundreds of times from one IP address.
    IP_RATE_LIMIT_MULTIPLIER: '1000',
    LOG_LEVEL: 'warn',
    // Otherwise a busy browser or bundler starves the jobs.
    WORKER_NICE_INCREMENT: '0',
    ...process.env,
    AUTH_SECRET: loadAuthSecret(
      process.env.DATA_DIRECTORY || DEFAULT_DATA_DIRECTORY,
    ),
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'Phrasetrail <sign-in@phrasetrail.test>',
  }),
  {identityProviders: FAKE_IDENTITY_PROVIDERS, stores: FAKE_STORES},
);
enableTestMembers(server.dependencies.database);

console.log(`Server ready at ${server.url}, inbox at ${inbox.url}`);

await waitForShutdownSignal();
await server.close();
await inbox.close();
