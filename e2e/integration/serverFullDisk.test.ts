import {deleteSource} from '@core/corpus';

import {findPhrase, saveLemma} from './support/actions';
import {
  countJobs,
  expectLongTextExtracted,
  fillDisk,
  importLongText,
  startCrashFixture,
} from './support/crashFixture';
import {createBookFile} from './support/fileFixture';

/** Repeats the import if its job ends before the disk is full. */
async function fillDiskDuringJob(server, phone) {
  while (true) {
    const id = await importLongText(phone);
    await phone.sync();
    const freeDisk = fillDisk(server);
    if (countJobs(server) > 0) {
      return {id, freeDisk};
    }
    freeDisk();
    await deleteSource(phone.account.database, phone.files, id);
  }
}

// Only Linux can change the file size limit of a running process.
describe.runIf(process.platform === 'linux')('on a full disk', () => {
  test('a change stays queued until there is room', async () => {
    const {server, phone, getSyncStatus, expectNothingLost} =
      await startCrashFixture();
    const freeDisk = fillDisk(server);
    await saveLemma(phone.account, 'call off');
    await phone.sync();
    expect(getSyncStatus()).toMatchObject({
      phase: 'failed',
      pendingChangeCount: 2,
      rejectedChangeCount: 0,
    });

    freeDisk();
    await phone.sync();

    const tablet = await expectNothingLost();
    expect(await findPhrase(tablet.account, 'call off')).toMatchObject({
      state: 'saved',
    });
  });

  test('an upload stops, and succeeds on Retry once there is room', async () => {
    const {server, phone, expectNothingLost} = await startCrashFixture();
    const id = await phone.importFile(createBookFile('Refused'));
    let freeDisk;
    phone.interceptOnce('upload', (request, upload) => {
      freeDisk = fillDisk(server);
      return upload(request);
    });
    await phone.syncFiles();
    expect(await phone.getSource(id)).toMatchObject({
      isFileUploaded: false,
      cacheState: 'cached',
      transferError: 'server',
    });

    freeDisk();
    await phone.account.sourceFiles.retryUpload(id);
    await phone.syncFiles();

    const tablet = await expectNothingLost();
    await tablet.ensureFile(id);
    expect(await tablet.readFile(id)).toEqual(await phone.readFile(id));
  });

  test('a job waits, and completes once there is room', async () => {
    const {server, phone, expectNothingLost} = await startCrashFixture();
    const {id, freeDisk} = await fillDiskDuringJob(server, phone);
    await expect
      .poll(() => server.output)
      .toContain('Job waits for disk space');

    freeDisk();

    await expectLongTextExtracted(await expectNothingLost(), id);
  });
});
