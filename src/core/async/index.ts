export {createTimeSlicer} from './timeSlicer';
