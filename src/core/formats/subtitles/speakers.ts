import type {SpeechCue, TimedText} from '@phrasetrail/text';

import type {CleanCue} from './cleanCue';

const TURN_MARKER = /^(?:>>+|[-–—](?![-\d])) ?/;
const INLINE_TURN = / (?=>>)|(?<=[.!?…]) (?=- ?[A-Z]|[A-Z]{3,20}: )/;
const LABEL = /^([A-Z][A-Za-z.'’-]*(?: [A-Z#\d][\w.'’-]*){0,2}):(?: |$)/;
const SPOKEN_LABEL =
  /^(?:note|remember|question|answer|example|warning|tip|step|rule|number|lesson|chapter|part|unit|first|second|third|one|two|three|finally|listen|look|ok|okay|so|and|but|now)\b/i;
/** A name, and not a verb that introduces a quotation. */
const CHINESE_LABEL = /^[\u4E00-\u9FFF]{2,4}(?<![说說是问問道如意住])：(?=\S)/;

function findLabel(text: string): string | undefined {
  const label = LABEL.exec(text)?.[1];
  return label && !SPOKEN_LABEL.test(label) ? label : undefined;
}

/** "Paris: a city" looks like a speaker, so names count only in a file that labels several lines. */
function hasNamedSpeakers(cues: CleanCue[]): boolean {
  const labeledCues = cues.filter(({lines}) =>
    lines.some(({text}) => findLabel(text.replace(TURN_MARKER, ''))),
  );
  return labeledCues.length > 1;
}

function parseTurn(turn: string, acceptsNames: boolean) {
  const text = turn.replace(TURN_MARKER, '');
  const hasMarker = text !== turn;
  const label = findLabel(text);
  return label && (acceptsNames || label === label.toUpperCase())
    ? {text: text.slice(label.length + ': '.length), hasMarker, label}
    : {text, hasMarker};
}

/** Replaces speaker labels and dialogue dashes with paragraph boundaries. */
export function createSpeechCues(cues: CleanCue[]): SpeechCue[] {
  const acceptsNames = hasNamedSpeakers(cues);
  const speech: SpeechCue[] = [];
  let currentSpeaker: string | undefined;
  let boundary: SpeechCue['boundary'];
  for (const {startMs, endMs, lines} of cues) {
    for (const line of lines) {
      boundary ??= line.startsSentence ? 'sentence' : undefined;
      const timedText = line.words?.map(word => word.text).join(' ');
      for (const turn of line.text.split(INLINE_TURN)) {
        const {text, hasMarker, label} = parseTurn(turn, acceptsNames);
        const speaker = label || line.speaker || currentSpeaker;
        if (hasMarker || speaker !== currentSpeaker) {
          boundary = 'paragraph';
        }
        currentSpeaker = speaker;
        // The timed parts can be syllables, or include text that was removed since.
        const parts =
          line.words && timedText === text
            ? line.words
            : [{text, startMs, endMs}];
        for (const part of text === '' ? [] : parts) {
          speech.push({...part, boundary});
          boundary = undefined;
        }
      }
      boundary ??= line.endsSentence ? 'sentence' : undefined;
    }
  }
  return speech;
}

/** Removes the labels that start more than one line. */
export function removeChineseLabels(lines: TimedText[]): TimedText[] {
  const labels = lines.map(({text}) => CHINESE_LABEL.exec(text)?.[0] ?? '');
  const counts = new Map<string, number>();
  labels.forEach(label => counts.set(label, (counts.get(label) ?? 0) + 1));
  return lines.map((line, index) => {
    const label = labels[index] ?? '';
    return label === '' || counts.get(label) === 1
      ? line
      : {...line, text: line.text.slice(label.length)};
  });
}
