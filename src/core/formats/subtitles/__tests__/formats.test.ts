import {createMultibyteEncoder} from '@exodus/bytes/multi-byte.js';

import {parseFile, parseText} from '@core/formats';
import {buildSrt, parseSentences, parseTexts} from '@dev/testing/subtitles';

import {detectSubtitleFormat} from '../subtitleFormat';

function buildEvent(text, style = 'Default') {
  return `Dialogue: 0,0:00:01.50,0:00:03.00,${style},,0,0,0,,${text}\n`;
}

describe('SRT and WebVTT', () => {
  test('a final line of digits is text, whatever the cue numbers', async () => {
    const content =
      '\uFEFF7\n00:00:01,000 --> 00:00:02,000\nWait.\n\n7\n00:00:02,000 --> 00:00:03,000\nWhat year?\n\n42\n00:00:03,000 --> 00:00:04,000\n1999';
    expect(await parseTexts(content.replaceAll('\n', '\r\n'))).toEqual([
      'Wait.',
      'What year?',
      '1999',
    ]);
  });

  test.each([
    ['GBK', createMultibyteEncoder('gbk')],
    ['UTF-16LE', text => Buffer.from(`\uFEFF${text}`, 'utf16le')],
    ['UTF-8', text => Buffer.from(text)],
  ])('reads %s', async (_name, encode) => {
    const bytes = encode(buildSrt(['别放弃，我们快到了。\nHang in there.']));
    expect(await parseSentences(bytes)).toMatchObject([
      {text: 'Hang in there.', translation: '别放弃，我们快到了。'},
    ]);
  });

  test.each([
    ['CR line ends', text => text.replaceAll('\n', '\r')],
    ['no blank lines', text => text.replaceAll('\n\n', '\n')],
    ['double spacing', text => text.replaceAll('\n', '\n\n')],
    ['no cue numbers', text => text.replace(/^\d\n/gm, '')],
    [
      'periods and one-digit hours',
      text => text.replace(/0(0:\d\d:\d\d),/g, '$1.'),
    ],
    [
      'cues in reverse order',
      text => text.trim().split('\n\n').reverse().join('\n\n'),
    ],
  ])('reads the same with %s', async (_name, transform) => {
    const content = buildSrt(['Which room?', '101', 'That one is\ntaken.']);
    expect(await parseSentences(transform(content))).toEqual(
      await parseSentences(content),
    );
  });

  test.each([
    ['a negative start', text => text.replace('00:00:00,000', '-00:00:00,500')],
    ['an unreadable timing line', text => text.replace('02,000', '0x,000')],
    ['a file that ends after a cue number', text => `${text}\n3\n`],
    ['a file that ends inside a timing line', text => `${text}\n3\n00:00:0`],
  ])('keeps only the speech of %s', async (_name, transform) => {
    const texts = ['Come in.', 'Sit down.'];
    expect(await parseTexts(transform(buildSrt(texts)))).toEqual(texts);
  });

  test('skips WebVTT identifiers, notes and settings', async () => {
    const content =
      'WEBVTT\n\nintro\n00:01.000 --> 00:02.000 align:start\nCome in.\n\nNOTE check\nthis\n\nsecond\n00:02.000 --> 00:03.000\nSit down.\n\nthird\n00:03.000 --> 00:04.000\nThanks.';
    expect(await parseTexts(content)).toEqual([
      'Come in.',
      'Sit down.',
      'Thanks.',
    ]);
  });

  test('a cue that ends before it starts gets a duration', async () => {
    const [sentence] = await parseSentences(buildSrt([[5000, 0, 'Come in.']]));
    expect(sentence.endMs).toBeGreaterThan(5000);
  });
});

describe('ASS', () => {
  test('removes override tags and keeps commas', async () => {
    const event = buildEvent(
      "{\\fs20}好吧，我们走\\N{\\fs14\\c&H00FFFF&}Well,\\hlet's go.",
    );
    expect(await parseSentences(event)).toMatchObject([
      {
        text: "Well, let's go.",
        translation: '好吧，我们走',
        startMs: 1500,
        endMs: 3000,
      },
    ]);
  });

  test.each([
    ['a drawing', buildEvent('{\\p1}m 0 0 l 10 10{\\p0}')],
    ['a sign', buildEvent('No Parking', 'Sign')],
    ['a second layer', buildEvent('{\\blur3}Pay 1,000 now.')],
    ['a comment', buildEvent('Check this.').replace('Dialogue', 'Comment')],
  ])('skips %s', async (_name, event) => {
    expect(await parseTexts(buildEvent('Pay 1,000 now.') + event)).toEqual([
      'Pay 1,000 now.',
    ]);
  });

  test('follows the Format line', async () => {
    const content =
      '[Script Info]\n[Events]\nFormat: End, Start, Text\nDialogue: 0:00:02.00,0:00:01.00,Go, now.';
    expect(await parseSentences(content)).toMatchObject([
      {text: 'Go, now.', startMs: 1000, endMs: 2000},
    ]);
  });
});

describe('LRC', () => {
  test('a title stands alone, and a lowercase line continues its sentence', async () => {
    const content =
      '[ti:Boats]\n[00:01.0]Unit 2\n[00:03.00]Ann rowed\n[00:05.00]across the bay.';
    expect(await parseTexts(content)).toEqual([
      'Unit 2',
      'Ann rowed across the bay.',
    ]);
  });

  test('applies repeated timestamps, end marks and the offset', async () => {
    const content = '[offset:500]\n[00:01.00][00:09.00]Row on\n[00:02.00]';
    expect(await parseSentences(content)).toMatchObject([
      {startMs: 500, endMs: 1500},
      {startMs: 8500},
    ]);
  });

  test('a translation stamped with the next line belongs to the previous one', async () => {
    const content =
      '[00:01.00]Row on\n[00:03.00]继续划\n[00:03.00]Come home\n[00:05.00]回家吧';
    expect(await parseSentences(content)).toMatchObject([
      {translation: '继续划'},
      {translation: '回家吧'},
    ]);
  });
});

test('joins the words of a JSON transcript until the speaker changes', async () => {
  const segments = [
    {speaker: 'Ann', startTime: 0.5, endTime: 1, body: 'Hold'},
    {speaker: 'Ann', startTime: 1, endTime: 1.25, body: 'on'},
    {speaker: 'Bo', startTime: 1.25, endTime: 2, body: 'why'},
  ];
  expect(await parseSentences(JSON.stringify({segments}))).toMatchObject([
    {text: 'Hold on', startMs: 500, endMs: 1250},
    {text: 'why'},
  ]);
});

describe('recognition', () => {
  test('reads subtitles that are named as a text file', async () => {
    expect(
      await parseFile('Pilot.txt', Buffer.from(buildSrt(['Go.']))),
    ).toMatchObject({
      title: 'Pilot',
      sentences: [{text: 'Go.', startMs: 0}],
    });
  });

  test('reads pasted subtitles', async () => {
    expect(await parseText(buildSrt(['Come in.']))).toMatchObject({
      title: expect.stringContaining('Come in'),
      sentences: [{text: 'Come in.', startMs: 0}],
    });
  });

  test('prose that quotes a cue is not subtitles', () => {
    expect(
      detectSubtitleFormat('A line of prose.\n'.repeat(20) + buildSrt(['Go.'])),
    ).toBeNull();
  });

  test.each([
    ['an empty file', 'empty', ''],
    ['a header alone', 'empty', 'WEBVTT\n'],
    ['only sound descriptions', 'empty', buildSrt(['[music]'])],
    ['prose', 'notSubtitles', 'Nothing here is timed.'],
    ['truncated JSON', 'damaged', '{"segments": [{"startTime": 1'],
    [
      'a Chinese track',
      'chineseOnly',
      buildSrt(['我们走吧', '打开 Excel', '好的']),
    ],
  ])('rejects %s as %s', async (_name, code, content) => {
    await expect(parseSentences(content)).rejects.toMatchObject({code});
  });
});
