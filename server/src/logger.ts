import {type Logger, pino} from 'pino';

const STACK_FRAME = /^ {4}at .+:\d+:\d+\)?$/;
const IDENTIFIER = /^\w{1,60}$/;
const MAX_CAUSE_DEPTH = 3;

function readIdentifier(error: Error, property: string): string | undefined {
  const value = String(Reflect.get(error, property) ?? '');
  return IDENTIFIER.test(value) ? value : undefined;
}

function listStackFrames({message, stack = ''}: Error): string[] {
  // A line of the message can look like a frame.
  return stack
    .replace(message, '')
    .split('\n')
    .filter(line => STACK_FRAME.test(line))
    .map(line => line.trim());
}

/** Omits the message and other properties, because parsers and HTTP clients quote their input there. */
export function serializeError(error: unknown, depth = 0): object {
  if (!(error instanceof Error)) {
    return {name: typeof error};
  }
  return {
    name: error.constructor.name,
    code: readIdentifier(error, 'code'),
    syscall: readIdentifier(error, 'syscall'),
    frames: listStackFrames(error),
    cause:
      error.cause !== undefined && depth < MAX_CAUSE_DEPTH
        ? serializeError(error.cause, depth + 1)
        : undefined,
  };
}

export function createLogger(level: string): Logger {
  return pino({level, serializers: {err: serializeError}});
}

/** Replaces Node's report of an uncaught error, which prints its message and properties. */
export function exitOnUncaughtError(logger: Logger): void {
  process.on('uncaughtException', error => {
    logger.fatal({err: error}, 'Uncaught error');
    process.exit(1);
  });
}
