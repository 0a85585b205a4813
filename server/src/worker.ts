import {createTaskHandler} from './jobs/workerTask';

export default createTaskHandler({});
