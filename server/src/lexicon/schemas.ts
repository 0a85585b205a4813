import {
  MAX_LEMMA_LENGTH,
  PARTS_OF_SPEECH,
  PHRASE_KINDS,
  REGISTERS,
} from '@phrasetrail/corpus';
import {z} from 'zod';

export const partOfSpeechSchema = z.enum(PARTS_OF_SPEECH).nullable();
export const lookupTextSchema = z.string().trim().min(1).max(MAX_LEMMA_LENGTH);

const readingSchema = z
  .string()
  .nullable()
  .meta({description: 'IPA, without slashes.'});

const senseGroupSchema = z
  .object({partOfSpeech: partOfSpeechSchema, glosses: z.array(z.string())})
  .meta({id: 'SenseGroup'});

export const dictionaryEntrySchema = z
  .object({
    lemma: z.string(),
    headword: z.string(),
    kind: z.enum(PHRASE_KINDS),
    reading: readingSchema,
    sensesZh: z.array(senseGroupSchema),
    sensesEn: z.array(senseGroupSchema),
    examTags: z.array(z.string()).optional(),
    register: z.enum(REGISTERS).nullish(),
  })
  .meta({id: 'DictionaryEntry'});

export const lexiconResultSchema = z
  .object({
    headword: z.string(),
    reading: readingSchema,
    sense: z.string().meta({
      description: 'The Chinese definition, or else the English one.',
    }),
    entries: z.array(dictionaryEntrySchema).meta({
      description: 'The entry of `headword`, then those of other base forms.',
    }),
  })
  .meta({id: 'LexiconResult'});

export const coreManifestSchema = z
  .object({
    version: z.int().meta({description: "The version of the file's schema."}),
    size: z.int().meta({description: 'In bytes.'}),
    sha256: z.string().meta({description: 'Lowercase hexadecimal.'}),
  })
  .meta({id: 'CoreLexiconManifest'});
