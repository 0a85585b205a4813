import type {SourceType} from '@phrasetrail/corpus';

/** Returns the key, under `library:activity`, of the wording for progress in a Source of `type`. */
export function getActivity(type: SourceType) {
  if (type === 'video') {
    return 'watching';
  }
  return type === 'podcast' ? 'listening' : 'reading';
}
