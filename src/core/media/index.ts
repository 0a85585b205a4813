export {importMediaLink} from './importMediaLink';
export {importVideoLink} from './importVideoLink';
