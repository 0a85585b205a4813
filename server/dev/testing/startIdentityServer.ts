import {createHash, generateKeyPairSync, randomUUID} from 'node:crypto';

import express from 'express';
import {exportJWK, type JWTPayload, jwtVerify, SignJWT} from 'jose';

import {createIdentityProviders} from '../../src/auth/providers/createProviders';
import {startHttpServer} from '../../src/http/httpServer';

const APPLE_ORIGIN = 'https://appleid.apple.com';
const generateRsaKeys = () => generateKeyPairSync('rsa', {modulusLength: 2048});
const SIGNING_KEYS = {apple: generateRsaKeys(), google: generateRsaKeys()};
const DEVELOPER_KEYS = generateKeyPairSync('ec', {namedCurve: 'P-256'});
const CONFIG = {
  appleSignIn: {
    clientId: 'test.phrasetrail',
    teamId: 'TEAM012345',
    keyId: 'KEY0123456',
    privateKey: DEVELOPER_KEYS.privateKey
      .export({type: 'pkcs8', format: 'pem'})
      .toString(),
  },
  googleWebClientId: 'test.apps.googleusercontent.com',
};
const DEFAULT_CLAIMS = {
  apple: {iss: APPLE_ORIGIN, aud: CONFIG.appleSignIn.clientId},
  google: {iss: 'https://accounts.google.com', aud: CONFIG.googleWebClientId},
};

type ProviderName = keyof typeof SIGNING_KEYS;

function isClientValid(form: {client_id: string; client_secret: string}) {
  const {clientId, teamId, keyId} = CONFIG.appleSignIn;
  return jwtVerify(form.client_secret, DEVELOPER_KEYS.publicKey, {
    issuer: teamId,
    subject: clientId,
    audience: APPLE_ORIGIN,
    requiredClaims: ['iat', 'exp'],
  }).then(
    ({protectedHeader}) =>
      protectedHeader.kid === keyId && form.client_id === clientId,
    () => false,
  );
}

/** Starts a loopback server with both providers' key sets and Apple's token endpoints, for the real verifiers. */
export async function startIdentityServer() {
  const tokensByCode = new Map<string, string>();
  const state = {isDown: false, activeRefreshTokens: new Set<string>()};

  const app = express();
  app.use((_request, response, next) =>
    state.isDown ? response.sendStatus(503) : next(),
  );
  for (const [path, {publicKey}] of Object.entries({
    '/appleid.apple.com/auth/keys': SIGNING_KEYS.apple,
    '/www.googleapis.com/oauth2/v3/certs': SIGNING_KEYS.google,
  })) {
    app.get(path, async (_request, response) => {
      response.json({
        keys: [{...(await exportJWK(publicKey)), kid: 'current'}],
      });
    });
  }
  app.use(express.urlencoded(), async (request, response, next) =>
    (await isClientValid(request.body))
      ? next()
      : response.status(400).json({error: 'invalid_client'}),
  );
  app.post('/appleid.apple.com/auth/token', ({body}, response) => {
    const identityToken = tokensByCode.get(body.code);
    if (
      body.grant_type !== 'authorization_code' ||
      !tokensByCode.delete(body.code)
    ) {
      response.status(400).json({error: 'invalid_grant'});
      return;
    }
    const refreshToken = randomUUID();
    state.activeRefreshTokens.add(refreshToken);
    response.json({refresh_token: refreshToken, id_token: identityToken});
  });
  app.post('/appleid.apple.com/auth/revoke', ({body}, response) => {
    state.activeRefreshTokens.delete(body.token);
    response.end();
  });
  const server = await startHttpServer(app, {host: '127.0.0.1', port: 0});

  return {
    state,
    close: server.close,
    identityProviders: createIdentityProviders(CONFIG, {
      getTime: Date.now,
      fetchImplementation(input, init) {
        const {host, pathname} = new URL(String(input));
        return fetch(`${server.url}/${host}${pathname}`, init);
      },
    }),
    /** Returns the body of a sign-in request, by default for mei@gmail.com. */
    async issueCredential(
      provider: ProviderName,
      claims: JWTPayload = {},
      signer = provider,
    ) {
      const nonce = randomUUID();
      const authorizationCode = randomUUID();
      const identityToken = await new SignJWT({
        ...DEFAULT_CLAIMS[provider],
        sub: 'mei',
        email: 'mei@gmail.com',
        email_verified: true,
        exp: Math.floor(Date.now() / 1000) + 600,
        nonce: createHash('sha256').update(nonce).digest('hex'),
        ...claims,
      })
        .setProtectedHeader({alg: 'RS256', kid: 'current'})
        .sign(SIGNING_KEYS[signer].privateKey);
      tokensByCode.set(authorizationCode, identityToken);
      return {identityToken, authorizationCode, nonce};
    },
  };
}
