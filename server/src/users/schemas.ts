import {
  LEVELS,
  MAX_DAILY_NEW_LIMIT,
  MIN_DAILY_NEW_LIMIT,
  TRANSCRIPTION_MODELS,
} from '@phrasetrail/corpus';
import {z} from 'zod';

import {subscriptionSchema} from '../billing/schemas';

export const languageSchema = z.enum(['zh', 'en']);

const studySettingsSchema = z.object({
  explanationLang: languageSchema,
  autoPronounce: z.boolean(),
  voice: z.enum(['en-US', 'en-GB']),
  dailyNewLimit: z.int().min(MIN_DAILY_NEW_LIMIT).max(MAX_DAILY_NEW_LIMIT),
  reminderTime: z.iso.time({precision: -1}).nullable().meta({
    description:
      'HH:mm in the time zone of each device, or null for no reminder.',
  }),
  transcriptionModel: z.enum(TRANSCRIPTION_MODELS),
  level: z.enum(LEVELS).nullable().meta({
    description: 'Null until the learner answers or skips the level question.',
  }),
});

export const settingsUpdateSchema = studySettingsSchema
  .partial()
  .meta({id: 'SettingsUpdate'});

export const userSchema = z
  .object({
    id: z.string(),
    email: z.string(),
    isMember: z.boolean().meta({
      description: "By the server's clock, at the time of the response.",
    }),
    memberUntil: z.int().nullable(),
    subscription: z.union([subscriptionSchema, z.null()]),
    freeLimits: z.object({sourceCount: z.int(), transcriptionMs: z.int()}),
    remainingTranscriptionMs: z.int(),
    ...studySettingsSchema.shape,
  })
  .meta({id: 'User'});

export type Language = z.output<typeof languageSchema>;
export type StudySettings = z.output<typeof studySettingsSchema>;
export type User = z.output<typeof userSchema>;
