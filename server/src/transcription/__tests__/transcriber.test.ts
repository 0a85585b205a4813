import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {synthesizeSpeech} from '../../../dev/testing/speechFiles';
import {createTranscriber} from '../transcriber';

const DAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Sunday'];

test('the real model continues from a checkpoint without losing or repeating words', async () => {
  const directory = mkdtempSync(join(tmpdir(), 'phrasetrail-speech-'));
  const transcriber = createTranscriber();
  onTestFinished(() => rmSync(directory, {recursive: true}));
  const text = DAYS.map(
    day =>
      `We walked to the old house on ${day} morning. Then we went home for lunch.`,
  );
  const path = synthesizeSpeech(text.join(' '), join(directory, 'speech.mp3'));
  const input = {path, durationMs: 60_000};
  const {signal} = new AbortController();
  const onCheckpoint = vi.fn();
  const controls = {signal, onStart: vi.fn(), onCheckpoint};

  await transcriber.transcribeFile(input, controls);
  const [state] = onCheckpoint.mock.calls[0];
  const remainder = await transcriber.transcribeFile(
    {...input, checkpoint: state.checkpoint},
    controls,
  );

  const transcript = [...state.sentences, ...remainder]
    .map(sentence => sentence.text)
    .join(' ');
  expect(transcript.match(/\w+day/g)).toEqual(DAYS);
});
