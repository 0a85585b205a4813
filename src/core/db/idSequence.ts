import {parse, v4, v7} from 'uuid';

/**
 * Returns a function that creates ascending UUIDv7s for one bulk write. They
 * share their time and random bits, because each random draw is a native call.
 */
export function createIdSequence(): () => string {
  const msecs = Date.now();
  const random = parse(v4());
  let seq = 0;
  return () => v7({msecs, random, seq: seq++});
}
