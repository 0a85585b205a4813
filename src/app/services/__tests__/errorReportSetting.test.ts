import {createTestPlatform} from '@dev/testing/platform';

import {createAppServices} from '../createAppServices';

/** Returns the values that the reporter receives during a launch. */
async function launchApp(platform) {
  const setEnabled = jest.spyOn(platform.crashReporter, 'setEnabled');
  await createAppServices(platform).settings.restore();
  return setEnabled.mock.calls.flat();
}

test('error reports are on by default', async () => {
  expect(await launchApp(createTestPlatform())).toEqual([true]);
});

test('error reports that were switched off are never on in the next launch', async () => {
  const platform = createTestPlatform();
  await createAppServices(platform).settings.update({sendsErrorReports: false});

  expect(await launchApp(platform)).toEqual([false]);
});
