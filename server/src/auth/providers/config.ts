import assert from 'node:assert';
import {createPrivateKey} from 'node:crypto';

import {z} from 'zod';

import {defineFileVariable, defineVariableGroup} from '../../variableGroup';

const appleIdSchema = z.string().regex(/^[A-Z0-9]{10}$/);

function parseAppleKey(content: Buffer): string {
  const {asymmetricKeyDetails} = createPrivateKey(content);
  assert.equal(asymmetricKeyDetails?.namedCurve, 'prime256v1');
  return content.toString();
}

const appleSchema = defineVariableGroup({
  APPLE_SIGN_IN_CLIENT_ID: z.string(),
  APPLE_SIGN_IN_TEAM_ID: appleIdSchema,
  APPLE_SIGN_IN_KEY_ID: appleIdSchema,
  APPLE_SIGN_IN_KEY_FILE: defineFileVariable(
    'a P-256 private key',
    parseAppleKey,
  ),
}).transform(variables => ({
  appleSignIn: variables && {
    clientId: variables.APPLE_SIGN_IN_CLIENT_ID,
    teamId: variables.APPLE_SIGN_IN_TEAM_ID,
    keyId: variables.APPLE_SIGN_IN_KEY_ID,
    privateKey: variables.APPLE_SIGN_IN_KEY_FILE,
  },
}));

const googleSchema = z
  .object({
    GOOGLE_WEB_CLIENT_ID: z
      .string()
      .endsWith('.apps.googleusercontent.com')
      .optional(),
  })
  .transform(variables => ({
    googleWebClientId: variables.GOOGLE_WEB_CLIENT_ID ?? null,
  }));

export const providerConfigSchema = appleSchema.and(googleSchema);

export type ProviderConfig = z.output<typeof providerConfigSchema>;
