/** Each call looks for a trap, which is faster without a prototype. */
const HANDLER_WITHOUT_TRAPS = Object.setPrototypeOf({}, null);

/**
 * Returns `implementation` as a function that V8 does not inline into its callers.
 *
 * In a new process, compiling takes a third of the CPU time for a novel. V8
 * compiles an inlined function again inside each hot caller, and recompiles all of
 * them when it first takes a rare branch. It does not inline through a Proxy.
 * Use this between stages that run per sentence, per candidate or per new word.
 */
export function preventInlining<
  Implementation extends (...args: never[]) => unknown,
>(implementation: Implementation): Implementation {
  return new Proxy(implementation, HANDLER_WITHOUT_TRAPS);
}
