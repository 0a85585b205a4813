import {createPrivateKey, X509Certificate} from 'node:crypto';

import {z} from 'zod';

import {defineFileVariable, defineVariableGroup} from '../variableGroup';

const applicationIdSchema = z.string().regex(/^[\w-]+(\.[\w-]+)+$/);
const keyFileSchema = z.object({
  client_email: z.email(),
  private_key: z.string(),
});

function parseServiceAccount(content: Buffer) {
  const keyFile = keyFileSchema.parse(JSON.parse(content.toString()));
  return {
    email: keyFile.client_email,
    key: createPrivateKey(keyFile.private_key)
      .export({type: 'pkcs8', format: 'pem'})
      .toString(),
  };
}

const appStoreSchema = defineVariableGroup({
  APP_STORE_BUNDLE_ID: applicationIdSchema,
  APP_STORE_APP_ID: z.coerce.number().int().positive(),
  APP_STORE_ROOT_CERTIFICATE_FILE: defineFileVariable(
    'an X.509 certificate',
    content => new X509Certificate(content).raw,
  ),
}).transform(variables => ({
  appStore: variables && {
    bundleId: variables.APP_STORE_BUNDLE_ID,
    appAppleId: variables.APP_STORE_APP_ID,
    rootCertificate: variables.APP_STORE_ROOT_CERTIFICATE_FILE,
    enableOnlineChecks: true,
  },
}));

const googlePlaySchema = defineVariableGroup({
  GOOGLE_PLAY_PACKAGE_NAME: applicationIdSchema,
  GOOGLE_PLAY_KEY_FILE: defineFileVariable(
    'the JSON key of a service account',
    parseServiceAccount,
  ),
  GOOGLE_PLAY_PUSH_AUDIENCE: z.string(),
  GOOGLE_PLAY_PUSH_EMAIL: z.email(),
}).transform(variables => ({
  googlePlay: variables && {
    packageName: variables.GOOGLE_PLAY_PACKAGE_NAME,
    serviceAccount: variables.GOOGLE_PLAY_KEY_FILE,
    pushAudience: variables.GOOGLE_PLAY_PUSH_AUDIENCE,
    pushEmail: variables.GOOGLE_PLAY_PUSH_EMAIL,
  },
}));

export const billingConfigSchema = appStoreSchema.and(googlePlaySchema);
