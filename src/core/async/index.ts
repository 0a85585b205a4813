export {throwIfAborted} from './throwIfAborted';
export {createTimeSlicer} from './timeSlicer';
