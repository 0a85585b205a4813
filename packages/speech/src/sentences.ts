export interface TimedText {
  text: string;
  startMs: number;
  endMs: number;
}

/** Joins and splits cues into sentences, as `joinCues` of the text package does. */
export type JoinCues = (
  cues: TimedText[],
  options: {maxSentenceLength: number; yieldIfDue(): Promise<void>},
) => Promise<TimedText[]>;

/** A cue is the speech between pauses of at least this length. */
const CUE_PAUSE_MS = 250;
/** Speech without a full stop is divided at its pauses once it has this many words. */
const MAX_PENDING_WORD_COUNT = 60;
const TERMINATOR = /[.!?]["'”’)]?$/;
/** The model spells out an initialism that it does not know: "N H K". */
const SPELLED_LETTERS = /\b[A-Z](?: [A-Z]){2,}(?![\w'-])/g;
const JOIN_OPTIONS = {maxSentenceLength: Infinity, yieldIfDue: async () => {}};

function mergeWords(words: TimedText[]): TimedText {
  return {
    text: words.map(({text}) => text).join(' '),
    startMs: words[0]?.startMs ?? 0,
    endMs: words.at(-1)?.endMs ?? 0,
  };
}

function groupIntoCues(words: TimedText[]): TimedText[] {
  const groups: TimedText[][] = [];
  words.forEach((word, index) => {
    if (word.startMs - (words[index - 1]?.endMs ?? -Infinity) >= CUE_PAUSE_MS) {
      groups.push([]);
    }
    groups.at(-1)?.push(word);
  });
  return groups.map(mergeWords);
}

/** `joinCues` interpolates the times within a cue, so only its word counts are used. */
async function groupIntoSentences(words: TimedText[], joinCues: JoinCues) {
  const remainingWords = [...words];
  const sentences = await joinCues(groupIntoCues(words), JOIN_OPTIONS);
  return sentences.map(({text}) =>
    remainingWords.splice(0, text.split(' ').length),
  );
}

function createSentence(words: TimedText[]): TimedText {
  const sentence = mergeWords(words);
  const text = sentence.text
    .replace(SPELLED_LETTERS, letters => letters.replaceAll(' ', ''))
    .replace(/^[a-z]|(?<= )i(?=[ ',])/g, letter => letter.toUpperCase());
  return {...sentence, text};
}

/** Divides `words` into sentences. Unless `isFinal`, the words of the last one stay pending. */
export async function extractSentences(
  words: TimedText[],
  isFinal: boolean,
  joinCues: JoinCues,
): Promise<{sentences: TimedText[]; pendingWords: TimedText[]}> {
  const hasSentence =
    isFinal ||
    words.length > MAX_PENDING_WORD_COUNT ||
    words.some(({text}) => TERMINATOR.test(text));
  const groups = hasSentence
    ? await groupIntoSentences(words, joinCues)
    : [words];
  const pendingWords = isFinal ? [] : (groups.pop() ?? []);
  return {sentences: groups.map(createSentence), pendingWords};
}
