import {ConversionError} from './conversionError';
import type {Track} from './probe';

/** The pixel formats of each codec that an iPhone decodes. 10-bit H.264 is not one. */
const PLAYABLE_PIXEL_FORMATS: Record<string, string[] | undefined> = {
  h264: ['yuv420p', 'yuvj420p'],
  hevc: ['yuv420p', 'yuvj420p', 'yuv420p10le'],
};
const TEXT_SUBTITLE_CODECS = ['subrip', 'ass', 'ssa', 'webvtt', 'text'];

const BILINGUAL_TITLE = /[中简繁簡]英|英[中简繁簡]|双语|雙語/;
const PARTIAL_TITLE = /forced|signs|songs|commentary/i;

function isEnglish({tags}: Track): boolean {
  return (
    /^eng?\b/i.test(tags.language) ||
    /\beng(lish)?\b|英[文语語]/i.test(tags.title)
  );
}

function isChinese({tags}: Track): boolean {
  return (
    /^(chi|zho?)\b/i.test(tags.language) ||
    /chinese|\bch[st]\b|[中简繁簡]/i.test(tags.title)
  );
}

function hasNoLanguage({tags}: Track): boolean {
  return ['', 'und'].includes(tags.language);
}

function hasFullDialogue({tags, disposition}: Track): boolean {
  return (
    !disposition.forced &&
    !disposition.comment &&
    !PARTIAL_TITLE.test(tags.title)
  );
}

/** Applies each preference, in order, unless no track would remain. */
function findPreferred(
  tracks: Track[],
  preferences: ((track: Track) => boolean)[],
): Track | undefined {
  let candidates = tracks;
  for (const isPreferred of preferences) {
    if (candidates.some(isPreferred)) {
      candidates = candidates.filter(isPreferred);
    }
  }
  return candidates[0];
}

function selectVideo(tracks: Track[]): Track | undefined {
  const video = tracks.find(
    track => track.codec_type === 'video' && !track.disposition.attached_pic,
  );
  if (
    video &&
    !PLAYABLE_PIXEL_FORMATS[video.codec_name]?.includes(video.pix_fmt)
  ) {
    throw new ConversionError(
      'unsupportedVideo',
      `The video is ${video.codec_name} with the pixel format ${video.pix_fmt}`,
    );
  }
  return video;
}

/** Returns the track with the English text, followed by a Chinese one if it is another. */
function selectSubtitles(tracks: Track[]): Track[] {
  const textTracks = tracks.filter(track =>
    TEXT_SUBTITLE_CODECS.includes(track.codec_name),
  );
  const english = findPreferred(
    textTracks.filter(
      track =>
        isEnglish(track) ||
        hasNoLanguage(track) ||
        BILINGUAL_TITLE.test(track.tags.title),
    ),
    [
      hasFullDialogue,
      // Matroska's default language is English, so a Chinese track often has that tag.
      track => !isChinese(track),
      isEnglish,
      track =>
        !track.disposition.hearing_impaired &&
        !/\bsdh\b/i.test(track.tags.title),
    ],
  );
  const chinese = findPreferred(textTracks.filter(isChinese), [
    hasFullDialogue,
    track => !/繁|traditional|\bcht\b/i.test(track.tags.title),
    track => !BILINGUAL_TITLE.test(track.tags.title),
  ]);
  return [...new Set([english, chinese])].filter(track => track !== undefined);
}

export function selectTracks(tracks: Track[]) {
  const video = selectVideo(tracks);
  const audio = findPreferred(
    tracks.filter(track => track.codec_type === 'audio'),
    [hasFullDialogue, isEnglish, track => track.disposition.default === 1],
  );
  if (!video && !audio) {
    throw new ConversionError(
      'damaged',
      'The file has no video or audio track',
    );
  }
  return {video, audio, subtitles: selectSubtitles(tracks)};
}
