import {createAppServices} from '@app/services/createAppServices';
import {openAccountServices} from '@app/services/openAccountServices';
import {createTestPlatform} from '@dev/testing/platform';

import {buildMdx} from '../../../server/dev/testing/buildMdict';
import {startTestServer} from '../../../server/dev/testing/startTestServer';

const WAIT_OPTIONS = {timeout: 120_000, interval: 10};

export function waitUntil(predicate) {
  return vi.waitUntil(predicate, WAIT_OPTIONS);
}

/** `entries` maps each headword to its HTML. */
export function createMdxFile(title, entries = {harbor: '港口'}) {
  return {
    name: `${title}.mdx`,
    content: buildMdx(Object.entries(entries), {title}),
  };
}

async function createPhone(server, email) {
  const platform = createTestPlatform({apiBaseUrl: server.url});
  const phone = {
    platform,
    email,
    services: createAppServices(platform),
    account: null,
    get dictionaries() {
      return phone.account.dictionaries;
    },
    listDictionaries: () => phone.dictionaries.store.getState().dictionaries,
    listTasks: () => phone.dictionaries.taskStore.getState().tasks,
    waitForTasks: () =>
      waitUntil(() => phone.listTasks().every(({failure}) => failure)),
    async startImport(...files) {
      platform.filePicker.setFiles(files);
      phone.dictionaries.importFiles(await platform.filePicker.pickFiles());
    },
    async importFiles(...files) {
      await phone.startImport(...files);
      await phone.waitForTasks();
    },
    async listArticleTexts(word) {
      const summaries = await phone.services.importedLexicon.listArticles(word);
      return summaries.map(({text}) => text);
    },
    async signIn(address) {
      const {session} = phone.services;
      await phone.account?.close();
      await session.restore();
      await session.requestCode(address, 'en');
      await session.verifyCode(address, server.readCode(address));
      const {user} = session.store.getState();
      phone.account = await openAccountServices(phone.services, user);
    },
    /** Starts the app again, without letting its dictionary tasks end or clean up. */
    async killAndRestart() {
      phone.dictionaries.close = async () => {};
      await phone.account.close();
      phone.services = createAppServices(platform);
      await phone.services.session.restore();
      const {user} = phone.services.session.store.getState();
      phone.account = await openAccountServices(phone.services, user);
    },
  };
  await phone.signIn(email);
  return phone;
}

/** Starts one server for a test file. Returns a function that signs a new phone in to it. */
export function setUpPhones() {
  const phones = [];
  let server;
  beforeAll(async () => {
    server = await startTestServer();
  });
  afterAll(async () => {
    for (const {account, services} of phones) {
      await account.close();
      await services.coreLexicon.close();
    }
    await server.close();
  });
  return async (email = `learner-${phones.length}@example.com`) => {
    phones.push(await createPhone(server, email));
    return phones.at(-1);
  };
}
