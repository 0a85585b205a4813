import {expect, type Page} from '@playwright/test';

import {createWav} from '@dev/testing/audio';
import {buildEpub, type TestChapter} from '@dev/testing/epub';

import type {Translate} from './fixtures';
import {importFile} from './import';
import {getMarkedTexts, openSource} from './reader';

/** Longer than any step of a test, so that only a skip leaves such a Sentence. */
const LONG_DURATION_MS = 60_000;
const SHORT_DURATION_MS = 60;

/** Model-written, like the other text here. */
export const FIRST_SENTENCE = 'The ferry set off before the town was awake.';
export const SECOND_SENTENCE = 'Nora had run out of reasons to stay.';
export const LAST_SENTENCE = 'The island came into view at noon.';
const SHORT_SENTENCES = [
  'A gull kept pace with the boat for a mile or more.',
  'The captain drank his tea and said nothing at all.',
  'Behind them the harbor lights went out one by one.',
];

type TimedSentence = [text: string, durationMs: number];

function buildNarratedChapter(
  name: string,
  title: string,
  paragraphs: TimedSentence[][],
) {
  let positionMs = 0;
  let overlay = '';
  function narrateSentence([text, durationMs]: TimedSentence): string {
    const id = `s${positionMs}`;
    overlay += `<par><text src="${name}.xhtml#${id}"/><audio src="${name}.wav" clipBegin="${positionMs}ms" clipEnd="${positionMs + durationMs}ms"/></par>`;
    positionMs += durationMs;
    return `<span id="${id}">${text}</span>`;
  }
  const body = paragraphs
    .map(sentences => `<p>${sentences.map(narrateSentence).join(' ')}</p>`)
    .join('');
  const chapter: TestChapter = {
    title,
    body: `<h1>${title}</h1>${body}`,
    overlay,
  };
  // The file continues after its last Sentence.
  return {chapter, audio: createWav(positionMs + LONG_DURATION_MS)};
}

/** Chapters 2 and 4 have an audio file each, and chapter 2 has several pages. */
function buildAudiobook(): Uint8Array {
  const departure = buildNarratedChapter('chapter2', 'Departure', [
    [
      [FIRST_SENTENCE, LONG_DURATION_MS],
      [SECOND_SENTENCE, LONG_DURATION_MS],
    ],
    ...Array(10).fill(SHORT_SENTENCES.map(text => [text, SHORT_DURATION_MS])),
  ]);
  const arrival = buildNarratedChapter('chapter4', 'Arrival', [
    [[LAST_SENTENCE, LONG_DURATION_MS]],
  ]);
  return buildEpub({
    title: 'The Morning Ferry',
    chapters: [
      {title: 'Preface', body: '<h1>Preface</h1><p>This is a short tale.</p>'},
      departure.chapter,
      {title: 'Timetable', body: '<p>Boats leave twice a day.</p>'},
      arrival.chapter,
    ],
    files: {
      'OPS/chapter2.wav': departure.audio,
      'OPS/chapter4.wav': arrival.audio,
    },
  });
}

/** Imports the book and opens its first page, which has no audio. */
export async function openAudiobook(page: Page, t: Translate) {
  await importFile(page, t, {name: 'ferry.epub', content: buildAudiobook()});
  await openSource(page);
}

/** Reads the media element of the preview's player. */
function getMediaState(page: Page) {
  return page.locator('video').evaluate((video: HTMLVideoElement) => ({
    fileName: video.currentSrc.split('/').pop(),
    isPlaying: !video.paused && video.played.length > 0,
    rate: video.playbackRate,
  }));
}

export function waitForMediaState(page: Page, state: Record<string, unknown>) {
  return expect.poll(() => getMediaState(page)).toMatchObject(state);
}

export function waitForSpokenSentence(page: Page, text: string) {
  return expect.poll(() => getMarkedTexts(page, 'spoken')).toEqual([text]);
}
