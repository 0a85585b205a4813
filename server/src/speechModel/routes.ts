import {join} from 'node:path';

import {MODEL_FILE_NAMES, MODEL_FORMAT_VERSION} from '@phrasetrail/speech';
import {z} from 'zod';

import {defineRoute} from '../http/route';

const fileNameSchema = z.enum(Object.values(MODEL_FILE_NAMES));

const manifestSchema = z
  .object({
    formatVersion: z.int().meta({
      description: 'An app loads only the format that it was built for.',
    }),
    files: z.array(
      z.object({
        name: fileNameSchema,
        size: z.int().meta({description: 'In bytes.'}),
        sha256: z.string().meta({description: 'Lowercase hexadecimal.'}),
      }),
    ),
  })
  .meta({id: 'SpeechModelManifest'});

export const SPEECH_MODEL_ROUTES = [
  defineRoute({
    operationId: 'getSpeechModelManifest',
    method: 'get',
    path: '/speech-model/manifest',
    summary: "Describe the files of the phone's speech model",
    access: 'public',
    maxRequestsPerMinute: 60,
    response: manifestSchema,
    async handle(_, {getPhoneModel}) {
      const {files} = await getPhoneModel();
      return {
        formatVersion: MODEL_FORMAT_VERSION,
        files: files.map(({name, sizeBytes, sha256}) => ({
          name: fileNameSchema.parse(name),
          size: sizeBytes,
          sha256,
        })),
      };
    },
  }),
  defineRoute({
    operationId: 'downloadSpeechModelFile',
    method: 'get',
    path: '/speech-model/files/{name}',
    summary: "Download one file of the phone's speech model",
    access: 'public',
    maxRequestsPerMinute: 40,
    params: z.object({name: fileNameSchema}),
    response: 'file',
    async handle({params}, {getPhoneModel}) {
      const {directory} = await getPhoneModel();
      return {
        filePath: join(directory, params.name),
        contentType: 'application/octet-stream',
        isCompressible: false,
      };
    },
  }),
];
