export {describeError} from './describeError';
export {createErrorLogger, reportJobError} from './reportJobError';
export {watchSourceFailures} from './sourceFailures';
