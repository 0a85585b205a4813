export {type FileRefusal, importFileGroup} from './importFileGroup';
export {importMediaLink} from './importMediaLink';
export {importVideoLink} from './importVideoLink';
export {pairFiles} from './pairFiles';
