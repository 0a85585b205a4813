import {randomUUID} from 'node:crypto';

import {MEMBERSHIP_PRODUCT_IDS} from '@phrasetrail/corpus';
import supertest from 'supertest';

import {startTestServer} from '../../../dev/testing/startTestServer';
import {DAY_MS} from '../../time';

export const [YEARLY, MONTHLY] = MEMBERSHIP_PRODUCT_IDS;
export const NOW = Date.UTC(2026, 5, 1);

/** Returns the time `dayOffset` days after NOW. */
export const getDayTime = dayOffset => NOW + dayOffset * DAY_MS;

export const getFailure = ({status, body}) => [status, body.code];

export function listPermutations(items) {
  return items.length === 0
    ? [[]]
    : items.flatMap((item, index) =>
        listPermutations(items.toSpliced(index, 1)).map(rest => [
          item,
          ...rest,
        ]),
      );
}

/** Starts the real server with its clock stopped at NOW. */
export async function startBillingServer(options = {}) {
  const server = await startTestServer({
    startJobs: false,
    getTime: () => NOW,
    ...options,
  });
  return {
    ...server,
    async createAccount(email = `${randomUUID()}@example.com`) {
      const {accessToken, user} = await server.signIn(email);
      const client = supertest
        .agent(server.url)
        .auth(accessToken, {type: 'bearer'});
      return {
        id: user.id,
        email,
        client,
        getUser: async () => (await client.get('/me')).body,
        sendReceipt: (store, receipt) =>
          client.post('/billing/purchases').send({store, receipt}),
      };
    },
    deleteAccount: ({id}) =>
      server.dependencies.database.modify('DELETE FROM users WHERE id = ?', [
        id,
      ]),
    postNotification: (store, body, headers = {}) =>
      supertest(server.url)
        .post(`/billing/notifications/${store}`)
        .set(headers)
        .send(body),
  };
}
