import {readFileSync} from 'node:fs';

import {z} from 'zod';

/** Parses the environment to null if it has no variable of `shape`, and otherwise requires them all. */
export function defineVariableGroup<Shape extends z.ZodRawShape>(shape: Shape) {
  return z.preprocess(
    (variables: object) =>
      Object.keys(shape).some(name => name in variables) ? variables : null,
    z.object(shape).nullable(),
  );
}

/** Parses a file path to the result of `parseContent`. The error never quotes the content, which may be a key. */
export function defineFileVariable<Value>(
  expectedContent: string,
  parseContent: (content: Buffer) => Value,
) {
  return z.string().transform((filePath, context) => {
    try {
      return parseContent(readFileSync(filePath));
    } catch {
      context.addIssue(`Expected a readable file with ${expectedContent}`);
      return z.NEVER;
    }
  });
}
