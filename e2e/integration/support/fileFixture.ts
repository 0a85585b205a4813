import {getSource, getSourceFilePath} from '@core/corpus';
import type {FileStore, TransferRequest} from '@core/platform';
import type {AccountServices} from '@core/services';
import {getFileStatus} from '@core/sourceFiles';
import {buildEpub} from '@dev/testing/epub';
import {createTestPlatform} from '@dev/testing/platform';
import type {PickableFile} from '@dev/testing/platformFakes';

import {buildPdf, layOutLines} from '../../../server/dev/testing/buildPdf';
import {startTestServer} from '../../../server/dev/testing/startTestServer';
import {getStoredFilePath} from '../../../server/src/files/paths';
import {createAppServices} from '../../../src/app/services/createAppServices';
import {openAccountServices} from '../../../src/app/services/openAccountServices';
import {EMAIL, getUser, type Server} from './device';

type Direction = 'upload' | 'download';
type Transfer = FileStore[Direction];

export const COVER = Uint8Array.from([137, 80, 78, 71, 1, 2, 3]);

export function createBookFile(title = 'Tides') {
  const chapters = [{title: 'One', body: '<p>Nobody gave up.</p>'}];
  return {
    name: `${title}.epub`,
    content: buildEpub({title, author: 'Ada Marsh', cover: COVER, chapters}),
  };
}

export async function createPdfFile(
  name: string,
  text = 'The harbor was calm.',
) {
  return {name, content: await buildPdf({pages: [layOutLines([text])]})};
}

/** Creates a phone that runs all of the app's services. It starts as a guest. */
export async function createDevice(server: Server) {
  const platform = createTestPlatform({apiBaseUrl: server.url});
  const {files, filePicker} = platform;
  const services = createAppServices(platform);
  const {session} = services;

  const device = {
    platform,
    services,
    files,
    account: null as unknown as AccountServices,
    async restart(whileClosed?: () => unknown) {
      await device.account?.close();
      await whileClosed?.();
      device.account = await openAccountServices(services, getUser(session));
    },
    async signIn() {
      await session.requestCode(EMAIL, 'en');
      await session.verifyCode(EMAIL, await server.readCode(EMAIL));
      await device.restart();
    },
    async pickFile(file: PickableFile) {
      filePicker.setFile(file);
      return (await filePicker.pickFile('epub'))!;
    },
    async importFile(file: PickableFile = createBookFile()) {
      const {importer} = device.account;
      const id = await importer.importSource({
        input: await device.pickFile(file),
      });
      await importer.waitUntilIdle();
      return id;
    },
    sync: () => device.account.syncEngine.syncNow(),
    /** Syncs, and then waits for the uploads and the covers. */
    async syncFiles() {
      await device.sync();
      await device.account.sourceFiles.flush();
    },
    ensureFile: (id: string) => device.account.sourceFiles.ensureFile(id),
    getSource: (id: string) => getSource(device.account.database, id),
    getFileStatus: async (id: string) =>
      getFileStatus((await device.getSource(id))!, false),
    readFile: async (id: string) =>
      files.readBytes(getSourceFilePath((await device.getSource(id))!)),
    /** `intercept` replaces the next transfer of a Source's file, and receives the real function. */
    interceptOnce(
      direction: Direction,
      intercept: (
        request: TransferRequest,
        transfer: Transfer,
      ) => ReturnType<Transfer>,
    ) {
      const transfer = files[direction];
      files[direction] = request => {
        if (!request.url.endsWith('/file')) {
          return transfer(request);
        }
        files[direction] = transfer;
        return intercept(request, transfer);
      };
    },
    /** Makes the next transfer hang until it is aborted, and resolves with its request. */
    stallOnce: (direction: Direction) =>
      new Promise<TransferRequest>(resolve =>
        device.interceptOnce(direction, request => {
          resolve(request);
          return new Promise((_resolve, reject) =>
            request.signal?.addEventListener('abort', reject),
          );
        }),
      ),
  };
  await session.restore();
  await device.restart();
  return device;
}

/** Starts the real server and two devices of one user, which close when the test ends. */
export async function startFileFixture(serverOptions = {}) {
  const server = await startTestServer({startJobs: false, ...serverOptions});
  onTestFinished(server.close);

  async function addGuestDevice() {
    const device = await createDevice(server);
    onTestFinished(() => device.account.close());
    return device;
  }

  const [phone, tablet] = [await addGuestDevice(), await addGuestDevice()];
  await phone.signIn();
  await tablet.signIn();
  const {config, database} = server.dependencies;
  const userId = database.selectOne<{id: string}>('SELECT id FROM users')!.id;
  return {
    server,
    phone,
    tablet,
    addGuestDevice,
    getServerPath: (id: string) =>
      getStoredFilePath(config.dataDirectory, userId, id, 'file'),
  };
}

/** Like `startFileFixture`, after the phone has uploaded a book and the tablet has synced. */
export async function startWithUploadedBook(serverOptions = {}) {
  const fixture = await startFileFixture(serverOptions);
  const sourceId = await fixture.phone.importFile();
  await fixture.phone.syncFiles();
  await fixture.tablet.syncFiles();
  return {...fixture, sourceId};
}
