export {createLatchedEvent} from './latchedEvent';
export {createSerialQueue} from './serialQueue';
export {throwIfAborted} from './throwIfAborted';
export {createTimeSlicer} from './timeSlicer';
