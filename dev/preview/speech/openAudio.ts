import {SAMPLE_RATE} from '@phrasetrail/speech';
import {
  ALL_FORMATS,
  type AudioSample,
  AudioSampleSink,
  BlobSource,
  Input,
  type InputAudioTrack,
} from 'mediabunny';

import type {AudioStream} from '@core/platform';

import {getFile} from '../files/opfs';
import {createResampler} from './resampler';

/** MP3 and AAC frames depend on earlier ones, so decoding starts this much early. */
const PREROLL_MS = 500;

function mixToMono(block: AudioSample): Float32Array {
  const mono = new Float32Array(block.numberOfFrames);
  const plane = new Float32Array(block.numberOfFrames);
  for (let planeIndex = 0; planeIndex < block.numberOfChannels; planeIndex++) {
    block.copyTo(plane, {planeIndex, format: 'f32-planar'});
    plane.forEach((sample, index) => {
      mono[index] = (mono[index] ?? 0) + sample / block.numberOfChannels;
    });
  }
  return mono;
}

async function createStream(
  track: InputAudioTrack,
  fromMs: number,
): Promise<AudioStream> {
  const blocks = new AudioSampleSink(track).samples(fromMs / 1000);
  const samples: number[] = [];
  const addSample = createResampler(sample => samples.push(sample));
  return {
    durationMs: (await track.computeDuration()) * 1000,
    async read() {
      let startMs: number | undefined;
      while (samples.length < SAMPLE_RATE) {
        const {value: block} = await blocks.next();
        if (!block) {
          break;
        }
        startMs ??= block.timestamp * 1000;
        mixToMono(block).forEach(sample => addSample(sample, block.sampleRate));
        block.close();
      }
      return startMs === undefined
        ? null
        : {startMs, samples: new Float32Array(samples.splice(0))};
    },
    async close() {
      await blocks.return();
      track.input.dispose();
    },
  };
}

/** Decodes with WebCodecs, as a phone does with its system codecs. */
export async function openAudio(
  path: string,
  startMs: number,
): Promise<AudioStream | null> {
  const source = new BlobSource(await getFile(path));
  const input = new Input({source, formats: ALL_FORMATS});
  const track = await input.getPrimaryAudioTrack();
  return track && createStream(track, Math.max(startMs - PREROLL_MS, 0));
}
