import {generateKeyPairSync, randomUUID} from 'node:crypto';

import express from 'express';
import {exportJWK, type JWTPayload, jwtVerify, SignJWT} from 'jose';

import type {GoogleStoreConfig} from '../../src/billing/google/googleStore';
import {startHttpServer} from '../../src/http/httpServer';

const PACKAGE_NAME = 'test.phrasetrail';
const PURCHASES_PATH = `/androidpublisher.googleapis.com/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases`;

const generateRsaKeys = () => generateKeyPairSync('rsa', {modulusLength: 2048});

/**
 * Starts a loopback server with Google's token endpoint, its signing keys and
 * the subscription methods of the Play Developer API.
 */
export async function startPlayServer() {
  const accountKeys = generateRsaKeys();
  const pushKeys = generateRsaKeys();
  const accessToken = randomUUID();
  /** A SubscriptionPurchaseV2, or an error status, for each purchase token. */
  const purchases = new Map<string, object | number>();
  const acknowledgedTokens: string[] = [];
  const config: GoogleStoreConfig = {
    packageName: PACKAGE_NAME,
    serviceAccount: {
      email: 'play@phrasetrail.test',
      key: accountKeys.privateKey
        .export({type: 'pkcs8', format: 'pem'})
        .toString(),
    },
    pushAudience: 'https://phrasetrail.test/billing/notifications/google',
    pushEmail: 'push@phrasetrail.test',
  };

  const isAssertionValid = (assertion: string) =>
    jwtVerify(assertion, accountKeys.publicKey, {
      issuer: config.serviceAccount.email,
      audience: 'https://oauth2.googleapis.com/token',
    }).then(
      ({payload}) =>
        payload.scope === 'https://www.googleapis.com/auth/androidpublisher',
      () => false,
    );

  const app = express();
  app.post(
    '/oauth2.googleapis.com/token',
    express.urlencoded(),
    async (request, response) => {
      if (await isAssertionValid(request.body.assertion)) {
        response.json({access_token: accessToken, expires_in: 3600});
      } else {
        response.status(400).json({error: 'invalid_grant'});
      }
    },
  );
  app.get('/www.googleapis.com/oauth2/v3/certs', async (_request, response) => {
    const key = await exportJWK(pushKeys.publicKey);
    response.json({keys: [{...key, kid: 'push', alg: 'RS256', use: 'sig'}]});
  });
  app.use(PURCHASES_PATH, (request, response, next) => {
    if (request.headers.authorization === `Bearer ${accessToken}`) {
      next();
    } else {
      response.status(401).json({error: {code: 401}});
    }
  });
  app.get(
    `${PURCHASES_PATH}/subscriptionsv2/tokens/:token`,
    (request, response) => {
      const purchase = purchases.get(request.params.token) ?? 400;
      if (typeof purchase === 'number') {
        response.status(purchase).json({error: {code: purchase}});
      } else {
        response.json(purchase);
      }
    },
  );
  app.post<{token: string}>(
    `${PURCHASES_PATH}/subscriptions/:productId/tokens/:token\\:acknowledge`,
    ({params: {token}}, response) => {
      acknowledgedTokens.push(token);
      Object.assign(purchases.get(token) ?? {}, {
        acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
        outOfAppPurchaseContext: undefined,
      });
      response.status(204).end();
    },
  );
  const server = await startHttpServer(app, {host: '127.0.0.1', port: 0});

  /** Sends every request to this server, with the host as the first path segment. */
  const fetchFromLoopback: typeof fetch = (input, init) => {
    const {host, pathname} = new URL(String(input));
    return fetch(`${server.url}/${host}${pathname}`, init);
  };

  return {
    config,
    purchases,
    acknowledgedTokens,
    fetch: fetchFromLoopback,
    close: server.close,
    signPushToken: (claims: JWTPayload, key = pushKeys.privateKey) =>
      new SignJWT({
        iss: 'https://accounts.google.com',
        aud: config.pushAudience,
        email: config.pushEmail,
        email_verified: true,
        ...claims,
      })
        .setProtectedHeader({alg: 'RS256', kid: 'push'})
        .sign(key),
  };
}
