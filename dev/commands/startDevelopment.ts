import {DEMO_EMAIL} from '../demo/demoEmail';
import {seedDemoOnce} from '../demo/seedDemoOnce';
import {
  getLocalUrl,
  startMetro,
  startReaderBuild,
  startServer,
  startVite,
} from '../node/projectServices';
import {isPortFree, type Service} from '../node/services';

const services: Service[] = [];
let isStopping = false;

async function stopAll(errorMessage?: string) {
  if (isStopping) {
    return;
  }
  isStopping = true;
  if (errorMessage) {
    console.error(errorMessage);
  }
  await Promise.all(services.map(service => service.stop()));
  process.exit(errorMessage ? 1 : 0);
}

function superviseService(service: Service): Service {
  services.push(service);
  void service.exit.then(({message}) => stopAll(message));
  return service;
}

async function readPort(variable: string, defaultPort: number) {
  const port = Number(process.env[variable] || defaultPort);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new Error(
      `${variable} must be a port from 1 to 65535, got "${process.env[variable]}".`,
    );
  }
  if (!(await isPortFree(port))) {
    throw new Error(
      `Port ${port} is taken. Stop the program that uses it, or set ${variable} to another port.`,
    );
  }
  return port;
}

async function startDevelopment() {
  const serverPort = await readPort('PORT', 3000);
  const inboxPort = await readPort('INBOX_PORT', 3001);
  const previewPort = await readPort('PREVIEW_PORT', 5173);
  const metroPort = await readPort('RCT_METRO_PORT', 8081);
  const serverUrl = getLocalUrl(serverPort);

  superviseService(startReaderBuild());
  const server = superviseService(
    startServer({
      environment: {PORT: String(serverPort), INBOX_PORT: String(inboxPort)},
      standardOutput: 'inherit',
    }),
  );
  const preview = superviseService(
    startVite(['dev', `--port=${previewPort}`], serverUrl),
  );
  // Metro starts afterwards, so that its banner does not interrupt the lexicon's progress.
  await server.waitUntilReady(`${serverUrl}/health`);
  const metro = superviseService(startMetro(metroPort));
  const hasDemo = await seedDemoOnce(serverUrl, getLocalUrl(inboxPort));
  await metro.waitUntilReady(`${getLocalUrl(metroPort)}/status`);
  await preview.waitUntilReady(getLocalUrl(previewPort));

  const demoLine = hasDemo
    ? `Sign in as ${DEMO_EMAIL} for an account with two months of study.`
    : `${DEMO_EMAIL} is incomplete: see the error above.`;
  console.log(`
Phrasetrail is running.

  Preview  ${getLocalUrl(previewPort)}
  Server   ${serverUrl}
  Inbox    ${getLocalUrl(inboxPort)}
  Metro    ${getLocalUrl(metroPort)}  (for npm run ios and npm run android)

${demoLine}
Any other address starts empty. The code appears here and in the inbox.
member@example.com is a member, and so is any member*@example.com.
Press Ctrl-C to stop.
`);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => stopAll());
}
startDevelopment().catch((error: Error) => stopAll(error.message));
