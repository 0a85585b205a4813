import {parseFile} from '@core/formats';

export type CueSeed = [startMs: number, endMs: number, text: string];

function formatTime(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(11, 23).replace('.', ',');
}

/** A cue that is only a text starts 2 s after the previous one and lasts 1.9 s. */
export function buildSrt(cues: (string | CueSeed)[]): string {
  return cues
    .map((cue, index) => {
      const [startMs, endMs, text] =
        typeof cue === 'string'
          ? [index * 2000, index * 2000 + 1900, cue]
          : cue;
      return `${index + 1}\n${formatTime(startMs)} --> ${formatTime(endMs)}\n${text}\n`;
    })
    .join('\n');
}

export async function parseSentences(content: string | Uint8Array) {
  const bytes =
    typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return (await parseFile('episode.srt', bytes)).sentences;
}

export async function parseTexts(content: string): Promise<string[]> {
  return (await parseSentences(content)).map(({text}) => text);
}
