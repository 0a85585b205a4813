import {
  importFileGroup,
  importMediaLink,
  importVideoLink,
  pairFiles,
} from '@core/media';
import {getPlayableMedia} from '@core/sourceFiles';
import {startWebSite} from '@dev/testing/webSite';

import {createDevice} from './fileFixture';

export * from '../../../server/dev/testing/mediaFiles';

/** Creates a guest's phone that has no server. */
export async function startGuestDevice() {
  const device = await createDevice({url: 'unreachable://api'});
  onTestFinished(() => device.account.close());
  return device;
}

export async function startSite(routes) {
  const site = await startWebSite(routes);
  onTestFinished(site.close);
  return site;
}

export async function importPicked(device, files, options = {}) {
  const {filePicker} = device.platform;
  filePicker.setFiles(files);
  const {groups} = pairFiles(await filePicker.pickFiles('media'));
  return importFileGroup(
    {...device.account, files: device.files},
    groups[0],
    options,
  );
}

export function importEpisode({platform, account}, url, fields = {}) {
  const media = {
    mediaLink: {url, isHls: false},
    type: 'podcast' as const,
    title: 'Tides',
    ...fields,
  };
  return importMediaLink({platform, importer: account.importer}, {media});
}

export async function importUrl(device, url) {
  const {importer} = device.account;
  const id = await importVideoLink(
    {platform: device.platform, importer},
    {url},
  );
  await importer.waitUntilIdle();
  return device.getSource(id);
}

export async function getMedia(device, id) {
  return getPlayableMedia(device.platform, await device.getSource(id));
}

export function listSentences({account}) {
  return account.database.selectAll(
    'SELECT text, translation FROM sentences ORDER BY sentence_index',
  );
}
