import {pairFiles} from '../pairFiles';

function pairNames(...names: string[]) {
  const {groups, unpairedSubtitles} = pairFiles(names.map(name => ({name})));
  return {
    groups: groups.map(({file, subtitles}) =>
      [file, ...subtitles].map(({name}) => name),
    ),
    unpaired: unpairedSubtitles.map(({name}) => name),
  };
}

test.each([
  'Dawn.srt',
  'dawn.EN-us.vtt',
  'Dawn.chs&eng.ass',
  'Dawn（简体）.ssa',
  'Dawn_English.lrc',
  'Dawn.mp4.srt',
])('pairs %s with Dawn.mp4', name => {
  expect(pairNames('Dusk.mp4', name, 'Dawn.mp4').groups).toEqual([
    ['Dusk.mp4'],
    ['Dawn.mp4', name],
  ]);
});

test('does not take a longer number for a suffix', () => {
  expect(
    pairNames('Unit 1.mp3', 'Unit 2.mp3', 'Unit 10.lrc', 'Unit 1.5.lrc')
      .unpaired,
  ).toEqual(['Unit 10.lrc', 'Unit 1.5.lrc']);
});

test('prefers the media file with the longest matching name', () => {
  expect(
    pairNames('Dawn.mp4', 'Dawn.Extras.mp4', 'Dawn.Extras.en.srt').groups,
  ).toEqual([['Dawn.mp4'], ['Dawn.Extras.mp4', 'Dawn.Extras.en.srt']]);
});

test('pairs different releases by season and episode', () => {
  expect(
    pairNames('A.S01E01.mkv', 'A.S01E02.mkv', 'b.s1e2.720p.srt').groups,
  ).toEqual([['A.S01E01.mkv'], ['A.S01E02.mkv', 'b.s1e2.720p.srt']]);
});

test('pairs the only media file with subtitles of any name', () => {
  expect(pairNames('IMG_0042.mov', '字幕.srt').groups).toEqual([
    ['IMG_0042.mov', '字幕.srt'],
  ]);
});

test("does not pair the only media file with another episode's subtitles", () => {
  expect(pairNames('A.S01E01.mkv', 'A.S01E02.srt').unpaired).toEqual([
    'A.S01E02.srt',
  ]);
});

test('does not pair other subtitles with a media file that has its own', () => {
  expect(pairNames('Dawn.mp4', 'Dawn.srt', 'Dusk.en.srt')).toEqual({
    groups: [['Dawn.mp4', 'Dawn.srt']],
    unpaired: ['Dusk.en.srt'],
  });
});

test('attaches English and then Simplified Chinese, and no other language', () => {
  expect(
    pairNames('a.cht.srt', 'a.chs.srt', 'a.fr.srt', 'a.en.srt', 'a.mp4').groups,
  ).toEqual([['a.mp4', 'a.en.srt', 'a.chs.srt']]);
});

test('makes each subtitle file a group if there is no media', () => {
  expect(pairNames('a.srt', 'a.epub').groups).toEqual([['a.srt'], ['a.epub']]);
});
