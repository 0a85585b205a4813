import {inspect} from 'node:util';
import {parentPort} from 'node:worker_threads';

export interface ParseRequest {
  parserName: string;
  /** Holds `files`, and takes a parser's output. */
  directory: string;
  files: {name: string; path: string; size: number}[];
}

type ErrorClass = new (...parameters: never[]) => Error & {code: string};

/** The worker's side of the sandbox. Each of `parsers` throws if its result is invalid. */
export function serveParsers(
  parsers: Record<string, (request: ParseRequest) => Promise<void>>,
  productErrors: ErrorClass[],
): void {
  parentPort?.on('message', async (request: ParseRequest) => {
    const reply = await parsers[request.parserName](request).then(
      () => ({errorCode: null}),
      error =>
        productErrors.some(errorClass => error instanceof errorClass) &&
        error.code !== 'unknown'
          ? {errorCode: error.code}
          : {failure: inspect(error)},
    );
    parentPort?.postMessage(reply);
  });
}
