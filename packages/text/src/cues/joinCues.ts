import type {DocumentOptions} from '../document/types';
import {splitByLength} from '../limitLength';
import {normalizeText} from '../normalizeText';
import {splitSentences} from '../sentences/splitSentences';
import {sequenceCues} from './sequenceCues';
import {splitLongSpeech, type TimedWord} from './splitLongSpeech';
import type {SpeechCue} from './types';

/** A longer pause or a higher word count ends a sentence. */
const PUNCTUATED_LIMITS = {maxPauseMs: 5000, maxWordCount: 50};
const UNPUNCTUATED_LIMITS = {maxPauseMs: 700, maxWordCount: 20};
/** A transcript with fewer terminators than one in this many characters is unpunctuated. */
const MAX_CHARACTERS_PER_TERMINATOR = 400;
const TERMINATORS = /\S[.!?…]["'”’)]?(?= |$)/g;
const FINAL_TERMINATOR = /(?:[a-z]{4}\.|[!?—]|--)["'”’)]?$/;
/** As between spelled syllables: "h a r . b o r". */
const SEPARATOR_DOT = /^ ?\. [a-z]/;
/** Subtitles end one cue and start the next with an ellipsis to show that a sentence continues. */
const CONTINUATION_MARKS = /(?:\.{3}|…) (?:\.{3}|…) ?(?=\w)/g;
const SENTENCE_CASE = /^[A-Z].*[a-z]/;
const UNPUNCTUATED_END = /[^,;:—-]$/;
/** "I" is a capital anywhere in a sentence. */
const CAPITALIZED_START = /^["“]?(?!I\b)[A-Z]/;
/** Words that have a capital only at the start of a sentence. */
const SENTENCE_OPENER =
  /^(?:The|This|That|These|There|It|He|She|We|You|They|What|Why|How|When|Where|And|But|So|Now|If|Let)(?:['’][a-z]+)?,? [a-z]/;
/** Where nearly every cue has a capital, as in lyrics, "I" starts a sentence too. */
const MIN_LINE_BY_LINE_RATIO = 0.8;

function detectStyle(cues: SpeechCue[]) {
  const text = cues.map(cue => cue.text).join(' ');
  const terminatorCount = text.match(TERMINATORS)?.length ?? 0;
  const isPunctuated =
    terminatorCount * MAX_CHARACTERS_PER_TERMINATOR >= text.length;
  const capitalizedCount = cues.filter(cue =>
    SENTENCE_CASE.test(cue.text),
  ).length;
  return {
    ...(isPunctuated ? PUNCTUATED_LIMITS : UNPUNCTUATED_LIMITS),
    isLineByLine:
      terminatorCount < cues.length / 2 &&
      capitalizedCount >= cues.length * MIN_LINE_BY_LINE_RATIO,
  };
}

function isBoundary(
  previous: SpeechCue,
  cue: SpeechCue,
  {maxPauseMs, isLineByLine}: ReturnType<typeof detectStyle>,
): boolean {
  if (cue.boundary || cue.startMs - previous.endMs > maxPauseMs) {
    return true;
  }
  const ending = previous.text.slice(-8);
  return FINAL_TERMINATOR.test(ending)
    ? CAPITALIZED_START.test(cue.text)
    : UNPUNCTUATED_END.test(ending) &&
        (isLineByLine || SENTENCE_OPENER.test(cue.text));
}

function splitIntoWords({text, startMs, endMs}: SpeechCue): TimedWord[] {
  const msPerCharacter = (endMs - startMs) / text.length;
  let nextOffset = 0;
  return text.split(' ').map(word => {
    const offset = nextOffset;
    nextOffset += word.length + 1;
    return {
      text: word,
      startMs: Math.round(startMs + offset * msPerCharacter),
      endMs: Math.round(startMs + (offset + word.length) * msPerCharacter),
      isCueStart: offset === 0,
    };
  });
}

function joinTexts(items: {text: string}[]): string {
  return items.map(({text}) => text).join(' ');
}

function groupWordsBySentence(run: SpeechCue[]): TimedWord[][] {
  const text = joinTexts(run);
  const starts = new Set(
    splitSentences(text)
      .map(({start}) => start)
      .filter(
        start => !SEPARATOR_DOT.test(text.substring(start - 3, start + 1)),
      ),
  );
  const sentences: TimedWord[][] = [];
  let offset = 0;
  for (const word of run.flatMap(splitIntoWords)) {
    if (starts.has(offset)) {
      sentences.push([]);
    }
    sentences[sentences.length - 1]?.push(word);
    offset += word.text.length + 1;
  }
  return sentences;
}

/** Returns one sentence, unless `words` are so long that it exceeds `maxLength`. */
function joinWords(words: TimedWord[], maxLength: number): SpeechCue[] {
  const startMs = words[0]?.startMs ?? 0;
  const endMs = words[words.length - 1]?.endMs ?? 0;
  const sentence = normalizeText(
    joinTexts(words).replace(CONTINUATION_MARKS, ' '),
  );
  const texts = splitByLength(sentence, maxLength);
  return sequenceCues(texts.map(text => ({text, startMs, endMs})));
}

/** Joins and splits `cues`, which may be unordered and overlap, into one cue per sentence. */
export async function joinCues(
  cues: SpeechCue[],
  {
    maxSentenceLength,
    yieldIfDue,
  }: Pick<DocumentOptions, 'maxSentenceLength' | 'yieldIfDue'>,
): Promise<SpeechCue[]> {
  const style = detectStyle(cues);
  const runs: SpeechCue[][] = [];
  sequenceCues(cues).forEach((cue, index, sequence) => {
    const previous = sequence[index - 1];
    if (!previous || isBoundary(previous, cue, style)) {
      runs.push([]);
    }
    runs[runs.length - 1]?.push(cue);
  });

  const sentences: SpeechCue[] = [];
  for (const run of runs) {
    await yieldIfDue();
    const boundary = run[0]?.boundary;
    groupWordsBySentence(run)
      .flatMap(words => splitLongSpeech(words, style.maxWordCount))
      .flatMap(words => joinWords(words, maxSentenceLength))
      .forEach((sentence, index) =>
        sentences.push(index === 0 ? {...sentence, boundary} : sentence),
      );
  }
  return sentences;
}
