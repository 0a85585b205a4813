import {createTestPlatform} from '@dev/testing/platform';

import {createAppServices} from '../createAppServices';
import {openAccountServices} from '../openAccountServices';

const DEFAULTS = {
  explanationLang: 'zh',
  autoPronounce: false,
  voice: 'en-US',
  dailyNewLimit: 20,
};
const MEI = {...DEFAULTS, id: 'mei', voice: 'en-GB', dailyNewLimit: 50};
const LIN = {...DEFAULTS, id: 'lin'};

let services;

beforeEach(() => {
  services = createAppServices(createTestPlatform());
});

/** Opens and closes an account without a connection, and returns the settings that it saw. */
async function readSettings(user) {
  const account = await openAccountServices(services, user);
  await account.close();
  return services.settings.store.getState();
}

async function queueSettings(user, changes) {
  const account = await openAccountServices(services, user);
  await account.requestQueue.enqueue('updateUser', changes);
  await account.close();
}

test('a second account has its own study settings before it syncs', async () => {
  expect(await readSettings(MEI)).toMatchObject({dailyNewLimit: 50});
  expect(await readSettings(LIN)).toMatchObject(DEFAULTS);
});

test("a guest does not inherit the last account's study settings", async () => {
  await services.settings.update({dailyNewLimit: 50});
  expect(await readSettings(null)).toMatchObject(DEFAULTS);
});

test('an unsent setting returns with its account', async () => {
  await queueSettings(MEI, {dailyNewLimit: 5});
  await readSettings(LIN);
  expect(await readSettings(MEI)).toMatchObject({dailyNewLimit: 5});
});

test("a guest's change joins the account's other settings", async () => {
  await queueSettings(null, {dailyNewLimit: 5});
  expect(await readSettings(MEI)).toMatchObject({
    dailyNewLimit: 5,
    voice: 'en-GB',
  });
});

test('the theme stays with the device', async () => {
  await services.settings.update({theme: 'dark'});
  expect(await readSettings(LIN)).toMatchObject({theme: 'dark'});
});

test('a user that was stored without reminderTime has no reminder', async () => {
  await services.settings.update({reminderTime: '08:00'});
  expect((await readSettings(MEI)).reminderTime).toBeNull();
});
