export {ModelPickerHost} from './components/ModelPicker';
export {ModelSettingRow} from './components/ModelSettingRow';
export {TranscriptionBanner} from './components/TranscriptionBanner';
export {TranscriptionMark} from './components/TranscriptionMark';
export {TranscriptionPrompt} from './components/TranscriptionPrompt';
export {TranscriptionWakeLock} from './components/TranscriptionWakeLock';
export {offerTranscription, openModelPicker} from './logic/modelPicker';
export {hasTranscriptionMark} from './logic/useTranscriptionState';
