import {
  expect,
  goOffline,
  goOnline,
  performSwipe,
  pressAndroidBack,
  signIn,
  test,
} from '../support';
import {importText} from '../support/import';
import {
  getNeighborLabel,
  NETWORK_SAMPLE,
  openNetworkTab,
  saveNeighbor,
  searchCenter,
} from '../support/network';
import {getWordDetail, tapButton} from '../support/phrases';

test('a member explores the network, online and offline', async ({
  page,
  t,
  email,
}) => {
  const center = page.getByTestId('center-node');
  await signIn(page, `member-${email}`);
  await importText(page, t, NETWORK_SAMPLE);
  await openNetworkTab(page, t);
  await expect(center).toHaveText('put off');

  await test.step('a saved neighbor opens Word detail, which lists its own', async () => {
    await saveNeighbor(page, 'postpone');
    await getNeighborLabel(page, 'postpone').tap();
    await expect(
      getWordDetail(page).getByTestId('related-phrase').first(),
    ).toHaveText('put off');
    await tapButton(page, t('network:related.open'));
    await expect(center).toHaveText('postpone');
  });

  await test.step('a drag pans the graph', async () => {
    await center.tap({trial: true});
    const {x} = (await center.boundingBox())!;
    await performSwipe(center, 'left', 60);
    await expect
      .poll(async () => (await center.boundingBox())!.x)
      .toBeLessThan(x - 20);
  });

  await test.step('stored Links show offline', async () => {
    await goOffline(page);
    await tapButton(page, t('network:centerOn', {lemma: 'put off'}));
    await expect(center).toHaveText('put off');
    await expect(getNeighborLabel(page, 'postpone')).toBeVisible();
  });

  await test.step('other Links load after a reconnection', async () => {
    await searchCenter(page, t, 'borrow');
    await expect(page.getByText(t('network:status.offline'))).toBeVisible();
    await goOnline(page);
    await expect(getNeighborLabel(page, 'lend')).toBeVisible();
  });

  await pressAndroidBack(page);
  await expect(center).toHaveText('put off');
});
