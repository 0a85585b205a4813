import {MINUTE_MS} from '../../time';
import {signAccessToken, verifyAccessToken} from '../accessToken';

const SECRET = 'a'.repeat(32);

async function createVerifiedToken() {
  const token = await signAccessToken(SECRET, 'session', 0);
  expect(await verifyAccessToken(SECRET, token, 0)).toBe('session');
  return token;
}

test('a verified token still expires', async () => {
  const token = await createVerifiedToken();
  expect(await verifyAccessToken(SECRET, token, 15 * MINUTE_MS)).toBeNull();
});

test('a verified token is invalid under another secret', async () => {
  const token = await createVerifiedToken();
  expect(await verifyAccessToken('b'.repeat(32), token, 0)).toBeNull();
});
