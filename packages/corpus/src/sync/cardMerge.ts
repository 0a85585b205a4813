import type {CardRecord, RecordFields} from '../records';

/** Returns the fields that `target` takes when `duplicate` is merged into it. */
export function mergeCardFields(
  target: CardRecord,
  duplicate: CardRecord,
): RecordFields<'card'> {
  const [older, newer] =
    duplicate.createdAt < target.createdAt
      ? [duplicate, target]
      : [target, duplicate];
  // Review returns to the sentence in which the Phrase was first saved.
  const {context, mode} = older.context || !newer.context ? older : newer;
  const priorityTimes = [target.prioritizedAt, duplicate.prioritizedAt].filter(
    time => time !== null,
  );
  return {
    context,
    mode,
    isSuspended: target.isSuspended && duplicate.isSuspended,
    isImported: target.isImported && duplicate.isImported,
    savedDay: older.isImported ? newer.savedDay : older.savedDay,
    prioritizedAt: priorityTimes.length > 0 ? Math.max(...priorityTimes) : null,
    createdAt: older.createdAt,
  };
}
