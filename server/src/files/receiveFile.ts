import {createHash} from 'node:crypto';
import {mkdir, open} from 'node:fs/promises';
import {dirname} from 'node:path';
import {finished, type Readable, Transform} from 'node:stream';
import {pipeline} from 'node:stream/promises';

import type {SourceFile} from '@phrasetrail/corpus';

import {ApiError} from '../http/apiError';

export function createMismatchError(): ApiError {
  return new ApiError(
    422,
    'file_mismatch',
    "Body does not have the size and SHA-256 of the Source's file",
  );
}

/** Passes bytes through, and fails as soon as they cannot be the `expected` file. */
function createVerifier(expected: SourceFile): Transform {
  const hash = createHash('sha256');
  let size = 0;
  return new Transform({
    transform(chunk: Buffer, _encoding, callback) {
      size += chunk.length;
      hash.update(chunk);
      callback(size > expected.size ? createMismatchError() : null, chunk);
    },
    flush(callback) {
      const isExpected =
        size === expected.size && hash.digest('hex') === expected.sha256;
      callback(isExpected ? null : createMismatchError());
    },
  });
}

/** Streams `body` to `path`. After a rejection, the caller deletes the partial file. */
export async function receiveFile(
  body: Readable,
  path: string,
  {expected, signal}: {expected: SourceFile; signal: AbortSignal},
): Promise<void> {
  await mkdir(dirname(path), {recursive: true});
  const file = await open(path, 'wx');
  const verifier = createVerifier(expected);
  // `body` stays outside the pipeline, which would destroy it before the error response.
  finished(body, error => {
    if (error) {
      verifier.destroy(
        new ApiError(400, 'upload_interrupted', 'Body ended prematurely'),
      );
    }
  });
  await pipeline(body.pipe(verifier), file.createWriteStream({flush: true}), {
    signal,
  });
}
