import {SIGN_IN_CODE_LENGTH} from '@phrasetrail/corpus';
import {z} from 'zod';

import {languageSchema, userSchema} from '../users/schemas';

const MAX_EMAIL_LENGTH = 254;

// NFKC converts the full-width letters and digits that Chinese keyboards type.
const typedTextSchema = z.string().normalize('NFKC').trim();

const emailSchema = typedTextSchema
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
});

export const codeVerificationSchema = z.object({
  email: emailSchema,
  code: typedTextSchema.regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`)),
});

export const refreshTokenSchema = z.object({refreshToken: z.string()});

export const tokenPairSchema = z
  .object({accessToken: z.string(), refreshToken: z.string()})
  .meta({id: 'TokenPair'});

export const credentialsSchema = z
  .object({...tokenPairSchema.shape, user: userSchema})
  .meta({id: 'Credentials'});

export type TokenPair = z.output<typeof tokenPairSchema>;
