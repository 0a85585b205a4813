import {z} from 'zod';

const cursorSchema = z.object({
  epoch: z.string(),
  revisions: z.record(z.string(), z.int().nonnegative()),
  historyRevision: z.int().nonnegative().optional(),
});

/**
 * `revisions` maps a stream to the revision up to which a device has it. The default is 0.
 * A new device may still lack ReviewLogs up to `historyRevision`, which counts down.
 */
export type Cursor = z.output<typeof cursorSchema>;

export function advanceCursor(
  cursor: Cursor,
  streamName: string,
  revision: number,
): Cursor {
  return {...cursor, revisions: {...cursor.revisions, [streamName]: revision}};
}

export function encodeCursor(cursor: Cursor): string {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

/** Returns null if `text` is not a result of `encodeCursor`. */
export function decodeCursor(text: string): Cursor | null {
  try {
    return cursorSchema.parse(
      JSON.parse(Buffer.from(text, 'base64url').toString()),
    );
  } catch {
    return null;
  }
}
