import {selectTracks} from '../selectTracks';

function createTrack(
  type,
  codec,
  {language = '', title = '', pixelFormat = 'yuv420p', ...disposition} = {},
) {
  return {
    codec_type: type,
    codec_name: codec,
    pix_fmt: pixelFormat,
    tags: {language, title},
    disposition,
  };
}

function selectFrom(...tracks) {
  return selectTracks(tracks.map((track, index) => ({...track, index})));
}

function listSubtitleIndexes(...details) {
  const tracks = details.map(fields =>
    createTrack('subtitle', 'subrip', fields),
  );
  return selectFrom(...tracks, createTrack('audio', 'aac')).subtitles.map(
    ({index}) => index,
  );
}

test('prefers English dialogue to a default dub and a commentary', () => {
  const {audio} = selectFrom(
    createTrack('audio', 'aac', {language: 'chi', default: 1}),
    createTrack('audio', 'aac', {language: 'eng', title: 'Commentary'}),
    createTrack('audio', 'dts', {language: 'eng'}),
  );
  expect(audio.index).toBe(2);
});

test('prefers full English subtitles to forced and SDH ones', () => {
  expect(
    listSubtitleIndexes(
      {language: 'eng', forced: 1},
      {language: 'eng', title: 'SDH'},
      {language: 'fre'},
      {language: 'eng'},
    ),
  ).toEqual([3]);
});

test('adds Simplified Chinese after English', () => {
  expect(
    listSubtitleIndexes(
      {language: 'chi', title: '繁體'},
      {language: 'chi', title: '简体'},
      {language: 'eng'},
    ),
  ).toEqual([2, 1]);
});

test('recognizes a Chinese track that is tagged as English', () => {
  expect(
    listSubtitleIndexes(
      {language: 'eng', title: '简体中文'},
      {language: 'eng'},
    ),
  ).toEqual([1, 0]);
});

test('selects a bilingual track once', () => {
  expect(listSubtitleIndexes({language: 'chi', title: '中英双语'})).toEqual([
    0,
  ]);
});

test('ignores subtitles that are pictures', () => {
  const pictures = createTrack('subtitle', 'hdmv_pgs_subtitle', {
    language: 'eng',
  });
  expect(selectFrom(createTrack('video', 'h264'), pictures).subtitles).toEqual(
    [],
  );
});

test('does not take cover art for video', () => {
  const cover = createTrack('video', 'mjpeg', {attached_pic: 1});
  expect(selectFrom(cover, createTrack('audio', 'flac')).video).toBeUndefined();
});

test('refuses 10-bit H.264', () => {
  expect(() =>
    selectFrom(createTrack('video', 'h264', {pixelFormat: 'yuv420p10le'})),
  ).toThrow('yuv420p10le');
});
