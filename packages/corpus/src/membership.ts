/** `memberUntil` and `now` are Unix milliseconds. A phone applies this to its stored user, so it holds offline. */
export function isMember(
  {memberUntil}: {memberUntil: number | null},
  now: number,
): boolean {
  return memberUntil !== null && now < memberUntil;
}
