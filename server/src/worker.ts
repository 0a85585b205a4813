import {workerData} from 'node:worker_threads';

import {createExtractionFunctions} from './extraction/jobFunctions';
import {createTaskHandler} from './jobs/workerTask';
import {openLexicon} from './lexicon/openLexicon';
import {tagSentence} from './lexicon/tagger';

const lexicon = openLexicon(workerData.lexiconDirectory);

// Loads the tagger's model now rather than during the first job.
tagSentence('Ready.');

export default createTaskHandler(createExtractionFunctions(lexicon));
