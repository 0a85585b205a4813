import {buildItem, startFeedHost} from '@dev/testing/feeds';
import {openPodcasts} from '@dev/testing/podcasts';

import {startSyncFixture} from './support/syncFixture';

async function startDevices() {
  const fixture = await startSyncFixture();
  const host = await startFeedHost();
  onTestFinished(host.close);
  return {
    host,
    expectConvergence: fixture.expectConvergence,
    phone: openPodcasts(fixture.phone),
    tablet: openPodcasts(fixture.tablet),
  };
}

test('a feed that two devices add is one Feed', async () => {
  const {host, phone, tablet, expectConvergence} = await startDevices();
  await phone.addFeed(host.feedUrl);
  await tablet.addFeed(host.feedUrl);
  expect((await expectConvergence()).feed).toMatchObject([
    {title: 'Harbor Talk'},
  ]);
});

test("another device finds an episode's Source after its URL has changed", async () => {
  const {host, phone, tablet, expectConvergence} = await startDevices();
  const urlKey = await phone.addFeed(host.feedUrl);
  const sourceId = await phone.pickEpisode(urlKey);
  await expectConvergence();
  host.publishFeed([buildItem({url: '/moved.mp3'})]);
  await tablet.podcasts.refreshPodcast({url: host.feedUrl});
  expect(await tablet.listSourceIds(urlKey)).toEqual([sourceId]);
});

test('removing a Feed keeps its Sources on every device', async () => {
  const {host, phone, tablet, expectConvergence} = await startDevices();
  const urlKey = await phone.addFeed(host.feedUrl);
  const id = await phone.pickEpisode(urlKey);
  await expectConvergence();
  await tablet.podcasts.removePodcast(urlKey);
  expect(await expectConvergence()).toMatchObject({feed: [], source: [{id}]});
});

test('a removed Feed can be added again', async () => {
  const {host, phone, expectConvergence} = await startDevices();
  await phone.podcasts.removePodcast(await phone.addFeed(host.feedUrl));
  await expectConvergence();
  await phone.addFeed(host.feedUrl);
  expect((await expectConvergence()).feed).toHaveLength(1);
});
