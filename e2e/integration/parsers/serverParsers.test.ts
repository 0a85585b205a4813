import {describeSamples} from './describeSamples';
import {FFMPEG_SAMPLES, SERVER_SAMPLES} from './serverSamples';

describeSamples('serverWorker.ts', [...SERVER_SAMPLES, ...FFMPEG_SAMPLES]);
