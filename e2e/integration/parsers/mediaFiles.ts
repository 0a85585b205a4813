import {
  createAudioFile,
  createMatroskaFile,
  createVideoFile,
} from '../../../server/dev/testing/mediaFiles';

function encodeAudio(seconds: number, options: string): Buffer {
  return createAudioFile('', seconds, `-fflags +bitexact ${options}`).content;
}

/** Short, so that many mutations fall in the headers. */
export const MEDIA_FILES = {
  'audio.mp3': encodeAudio(0.6, '-ar 16000 -b:a 8k -f mp3'),
  'audio.m4a': encodeAudio(0.1, '-b:a 16k -f ipod'),
  'audio.wav': encodeAudio(0.005, '-f wav'),
  'audio.flac': encodeAudio(0.02, '-metadata_header_padding 0 -f flac'),
  'audio.ogg': encodeAudio(0.1, '-c:a libopus -b:a 8k -f ogg'),
  'video.mp4': createVideoFile('', 0.2).content,
  'video.mkv': createMatroskaFile('', {
    seconds: 0.2,
    videoOptions: '-c:v libx264 -pix_fmt yuv420p -s 16x16 -fflags +bitexact',
    subtitles: [{language: 'eng', text: 'The tide came in.'}],
  }).content,
};
