import {expect, goOffline, signIn, test} from '../support';
import {importText} from '../support/import';
import {
  getNeighborLabel,
  NETWORK_SAMPLE,
  openNetworkTab,
  saveNeighbor,
  searchCenter,
} from '../support/network';
import {tapButton} from '../support/phrases';

test('network of a free learner', async ({
  page,
  t,
  email,
  captureScreenshot,
}) => {
  await signIn(page, email);
  await openNetworkTab(page, t);
  await expect(page.getByTestId('network-locked')).toBeVisible();
  await captureScreenshot('network-locked');
});

test('network of a member', async ({page, t, email, captureScreenshot}) => {
  await signIn(page, `member-${email}`);
  await openNetworkTab(page, t);
  await expect(page.getByText(t('network:empty.title'))).toBeVisible();
  await captureScreenshot('network-empty');

  await page.getByRole('tab', {name: t('common:tabs.Library')}).tap();
  await importText(page, t, NETWORK_SAMPLE);
  await openNetworkTab(page, t);
  await saveNeighbor(page, 'postpone');
  await captureScreenshot('network-graph');
  await page.getByTestId('center-node').tap();
  await expect(page.getByTestId('related-phrase').first()).toBeVisible();
  await captureScreenshot('network-word-detail');
  await tapButton(page, t('common:back'));

  await tapButton(page, t('network:search.open'));
  await captureScreenshot('network-search');
  await tapButton(page, t('common:close'));
  await searchCenter(page, t, 'increase');
  await expect(getNeighborLabel(page, 'decrease')).toBeVisible();
  await captureScreenshot('network-opposite');
  await tapButton(page, t('network:showList'));
  await captureScreenshot('network-list');
  await tapButton(page, t('network:showGraph'));
  await searchCenter(page, t, 'once in a while');
  await expect(getNeighborLabel(page, 'occasionally')).toBeVisible();
  await captureScreenshot('network-long-labels');

  await goOffline(page);
  await searchCenter(page, t, 'borrow');
  await expect(page.getByText(t('network:status.offline'))).toBeVisible();
  await captureScreenshot('network-offline');
});
