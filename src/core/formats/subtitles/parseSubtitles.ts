import {
  buildTranscript,
  type SpeechCue,
  type TimedText,
} from '@phrasetrail/text';

import {createTimeSlicer} from '@core/async';

import {ImportError} from '../importError';
import {assertTextSize} from '../limits';
import {buildWithinLimits, type ParsedDocument} from '../parsedDocument';
import {assertPlainText} from '../plainText/assertPlainText';
import {removeTerminalCodes} from '../plainText/terminalCodes';
import {chooseTitle} from '../plainText/title';
import {type CleanCue, cleanCue} from './cleanCue';
import {findGlosses, separateLanguages} from './languages';
import {removeRepeats} from './repeats';
import {createSpeechCues, removeChineseLabels} from './speakers';
import {readCues} from './subtitleFormat';

/** A Chinese track has a few Latin cues, such as "OK" and names. */
const MIN_ENGLISH_CUE_RATIO = 0.15;
/** Pasted subtitles have no file name, so their first words are the title. */
const TITLE_CUE_COUNT = 10;

/** Subtitles without English. Their `cues` can still translate an existing transcript. */
export class ChineseOnlyError extends ImportError {
  readonly cues: TimedText[];

  constructor(cues: TimedText[]) {
    super(
      'chineseOnly',
      `The subtitles have ${cues.length} Chinese lines and no English track.`,
    );
    this.cues = cues;
  }
}

/** Parses the decoded text of any subtitle format. Rejects with an `ImportError` for bad input. */
export async function parseSubtitles(
  content: string,
  {fileName, signal}: {fileName?: string; signal?: AbortSignal} = {},
): Promise<ParsedDocument> {
  const yieldIfDue = createTimeSlicer(signal);
  assertTextSize(content.length);
  const text = removeTerminalCodes(content);
  assertPlainText(text);

  const cleanCues: CleanCue[] = [];
  for (const cue of readCues(text)) {
    cleanCues.push(cleanCue(cue));
    await yieldIfDue();
  }
  const cues = removeRepeats(cleanCues.filter(({lines}) => lines.length > 0));
  await yieldIfDue();
  const {english, chinese: labeledChinese} = separateLanguages(cues);
  const chinese = removeChineseLabels(labeledChinese);
  if (english.length < chinese.length * MIN_ENGLISH_CUE_RATIO) {
    throw new ChineseOnlyError(chinese);
  }
  await yieldIfDue();
  const englishSpeech = createSpeechCues(english);
  const glosses = findGlosses(englishSpeech, chinese);
  const speech = englishSpeech.concat(
    glosses.map((gloss): SpeechCue => ({...gloss, boundary: 'sentence'})),
  );
  const glossSet = new Set(glosses);
  const translation = chinese.filter(cue => !glossSet.has(cue));
  await yieldIfDue();
  const title = chooseTitle(
    [
      {
        kind: 'paragraph',
        text: speech
          .slice(0, TITLE_CUE_COUNT)
          .map(cue => cue.text)
          .join(' '),
      },
    ],
    fileName,
  );
  return buildWithinLimits(title, speech, yieldIfDue, options =>
    buildTranscript(speech, translation, options),
  );
}
