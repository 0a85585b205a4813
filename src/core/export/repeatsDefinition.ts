import {splitPartOfSpeech} from './partOfSpeech';

function listGlosses(line: string): string[] {
  return splitPartOfSpeech(line.trim()).glosses.split(/\s*[,;/，；、]\s*/);
}

/** True if `definition` has one line that starts with the glosses of `meaning`, in any order. */
export function repeatsDefinition(
  meaning: string,
  definition: string,
): boolean {
  const glosses = listGlosses(meaning);
  const leadingGlosses = listGlosses(definition).slice(0, glosses.length);
  return (
    !definition.includes('\n') &&
    glosses.every(gloss => leadingGlosses.includes(gloss))
  );
}
