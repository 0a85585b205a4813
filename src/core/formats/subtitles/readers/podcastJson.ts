import {z} from 'zod';

import {ImportError} from '../../importError';
import type {RawCue} from './cue';

export const JSON_SIGNATURE = /^\s*\{[^]*"segments"\s*:/;

const MAX_SECONDS = 1000 * 3600;
const secondsSchema = z.coerce.number().min(0).max(MAX_SECONDS);
const transcriptSchema = z.object({
  segments: z.array(
    z.object({
      startTime: secondsSchema,
      endTime: secondsSchema.default(0),
      body: z.string().nullish(),
      speaker: z.union([z.string(), z.number()]).nullish(),
    }),
  ),
});

/** Reads the JSON transcript of the Podcasting 2.0 namespace. */
export function readJsonCues(content: string): RawCue[] {
  try {
    const {segments} = transcriptSchema.parse(JSON.parse(content));
    return segments.map(({startTime, endTime, body, speaker}) => ({
      startMs: Math.round(startTime * 1000),
      endMs: Math.round(endTime * 1000),
      text: body ?? '',
      speaker: speaker?.toString(),
    }));
  } catch {
    throw new ImportError(
      'damaged',
      'The transcript is not valid JSON, or a segment has no valid startTime.',
    );
  }
}
