import {z} from 'zod';

import {ConversionError} from './conversionError';
import {runOnMatroska} from './ffmpeg';

const MAX_REPORT_LENGTH = 1024 ** 2;
const REPORT_ENTRIES = [
  'format=duration',
  'stream=index,codec_type,codec_name,pix_fmt',
  'stream_tags=language,title',
  'stream_disposition=default,forced,comment,hearing_impaired,attached_pic',
].join(':');

const trackSchema = z.object({
  index: z.int(),
  codec_type: z.string().default(''),
  codec_name: z.string().default(''),
  pix_fmt: z.string().default(''),
  tags: z
    .object({language: z.string().default(''), title: z.string().default('')})
    .prefault({}),
  disposition: z.record(z.string(), z.int()),
});

const reportSchema = z.object({
  streams: z.array(trackSchema),
  format: z.object({
    duration: z.coerce.number().positive().nullable().catch(null),
  }),
});

export type Track = z.output<typeof trackSchema>;

export async function probeMatroska(inputPath: string, signal: AbortSignal) {
  let json = '';
  await runOnMatroska('ffprobe', {
    inputPath,
    options: ['-show_entries', REPORT_ENTRIES, '-of', 'json'],
    signal,
    onOutputLine(line) {
      json += json.length > MAX_REPORT_LENGTH ? '' : line;
    },
  });
  if (json.length > MAX_REPORT_LENGTH) {
    throw new ConversionError(
      'damaged',
      `The ffprobe report exceeds ${MAX_REPORT_LENGTH} characters`,
    );
  }
  const {streams, format} = reportSchema.parse(JSON.parse(json));
  return {tracks: streams, durationSec: format.duration};
}
