import type {InputFiles} from './sandbox';

/** A valid input, of which `content` is mutated. */
export interface Sample {
  name: string;
  parserName: string;
  content: Buffer;
  /** Puts `content` in its container, whose checksums then match it. */
  buildFiles(content: Buffer): InputFiles;
  /** The share of the run count, for a parser that starts processes. */
  runRatio?: number;
}

export function createSample(
  parserName: string,
  name: string,
  content: string | Uint8Array,
  buildFiles: Sample['buildFiles'] = bytes => ({[name]: bytes}),
): Sample {
  return {name, parserName, content: Buffer.from(content), buildFiles};
}

export function createSamples(
  parserName: string,
  contents: Record<string, string | Uint8Array>,
): Sample[] {
  return Object.entries(contents).map(([name, content]) =>
    createSample(parserName, name, content),
  );
}
