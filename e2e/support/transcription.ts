import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {expect, type Page} from '@playwright/test';

import {synthesizeSpeech} from '../../server/dev/testing/speechFiles';

export function createSpeechFile(name: string, text: string) {
  const directory = mkdtempSync(join(tmpdir(), 'phrasetrail-speech-'));
  const content = readFileSync(synthesizeSpeech(text, join(directory, name)));
  rmSync(directory, {recursive: true});
  return {name, content};
}

/** Starts a transcription from the open model picker. */
export async function chooseModel(page: Page, model: 'local' | 'cloud') {
  await page.getByTestId(`model-option-${model}`).tap();
  await page.getByTestId('start-transcription-button').tap();
  await expect(page.getByTestId('model-picker')).toBeHidden();
}

export async function postponeTranscription(page: Page) {
  await page.getByTestId('transcribe-later-button').tap();
  await expect(page.getByTestId('model-picker')).toBeHidden();
}
