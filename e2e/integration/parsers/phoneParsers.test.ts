import {describeSamples} from './describeSamples';
import {PHONE_SAMPLES} from './phoneSamples';

describeSamples('phoneWorker.ts', PHONE_SAMPLES);
