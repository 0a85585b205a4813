import {parseTimestamp, type RawCue, TIMESTAMP} from './cue';

export const ASS_SIGNATURE =
  /^[ \t]*(?:\[Script Info\]|Dialogue: ?(?:Marked=)?\d+, ?\d+:\d\d:)/im;

const DEFAULT_FORMAT =
  'Layer,Start,End,Style,Name,MarginL,MarginR,MarginV,Effect,Text';
const EVENT_FORMAT = /^[ \t]*Format:(.*\bText)[ \t]*$/im;
const DIALOGUE = /^[ \t]*Dialogue:(.*)/gim;
const WHOLE_TIMESTAMP = new RegExp(`^${TIMESTAMP}$`);
/** In drawing mode, the text is vector commands. */
const DRAWING_TAG = /\\p[1-9]/;
/** Override tags or a comment, and the text that they apply to. */
const OVERRIDE_BLOCK = /\{([^{}]*)\}([^{]*)/g;
const NON_SPEECH_STYLE =
  /^(?:signs?|staff|title|logo|credits?|notes?|declare)(?![a-z])|注释|标题|屏幕字/i;

function removeOverrides(text: string): string {
  return text.replace(
    OVERRIDE_BLOCK,
    (_block, tags: string, content: string) =>
      DRAWING_TAG.test(tags) ? '' : content,
  );
}

/** Reads ASS and SSA, without the events whose style marks them as signs or credits. */
export function readAssCues(content: string): RawCue[] {
  const fieldNames = (EVENT_FORMAT.exec(content)?.[1] ?? DEFAULT_FORMAT)
    .split(',')
    .map(name => name.trim().toLowerCase());
  const fieldIndexes = ['start', 'end', 'style', 'name'].map(name =>
    fieldNames.indexOf(name),
  );
  const speech: RawCue[] = [];
  const signs: RawCue[] = [];
  for (const [, event = ''] of content.matchAll(DIALOGUE)) {
    const fields = event.split(',');
    const [start = '', end = '', style = '', speaker] = fieldIndexes.map(
      index => fields[index]?.trim(),
    );
    if (WHOLE_TIMESTAMP.test(start) && WHOLE_TIMESTAMP.test(end)) {
      (NON_SPEECH_STYLE.test(style) ? signs : speech).push({
        startMs: parseTimestamp(start),
        endMs: parseTimestamp(end),
        text: removeOverrides(fields.slice(fieldNames.length - 1).join(',')),
        speaker,
      });
    }
  }
  // Styles that hold most of the events are the dialogue, whatever their names.
  return signs.length > speech.length ? [...signs, ...speech] : speech;
}
