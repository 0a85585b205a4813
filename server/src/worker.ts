import {workerData} from 'node:worker_threads';

import {createExtractionFunctions} from './extraction/jobFunctions';
import {createTaskHandler} from './jobs/workerTask';
import {openLexicon} from './lexicon/openLexicon';

const lexicon = openLexicon(workerData.lexiconDirectory);

export default createTaskHandler(createExtractionFunctions(lexicon));
