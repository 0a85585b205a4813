import {
  LONG_SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LENGTH,
} from '@phrasetrail/corpus';
import {z} from 'zod';

import {languageSchema, userSchema} from '../users/schemas';

const MAX_EMAIL_LENGTH = 254;

// NFKC converts the full-width letters and digits that Chinese keyboards type.
const typedTextSchema = z.string().normalize('NFKC').trim();

export const emailSchema = typedTextSchema
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .pipe(z.email());

export const codeRequestSchema = z.object({
  email: emailSchema,
  lang: languageSchema
    .default('zh')
    .meta({description: 'The language of the mail.'}),
});

export const codeReceiptSchema = z.object({
  resendAfterSeconds: z
    .int()
    .meta({description: 'The wait before this address can get another code.'}),
  codeLength: z.int().meta({description: 'The number of digits in the code.'}),
});

export const codeVerificationSchema = z.object({
  email: emailSchema,
  code: typedTextSchema.regex(
    new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH},${LONG_SIGN_IN_CODE_LENGTH}}$`),
  ),
});

export const googleCredentialSchema = z.object({
  identityToken: z.string().min(1),
});

export const appleCredentialSchema = googleCredentialSchema.extend({
  authorizationCode: z.string().min(1),
  nonce: z.string().min(1).meta({
    description: 'The value whose hexadecimal SHA-256 is in the token.',
  }),
});

export const refreshTokenSchema = z.object({refreshToken: z.string()});

export const tokenPairSchema = z
  .object({accessToken: z.string(), refreshToken: z.string()})
  .meta({id: 'TokenPair'});

export const credentialsSchema = z
  .object({...tokenPairSchema.shape, user: userSchema})
  .meta({id: 'Credentials'});

export type TokenPair = z.output<typeof tokenPairSchema>;
