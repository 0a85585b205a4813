export {refreshSchedules} from './review/cards';
export {purgeDeletedSources} from './sources/deletion';
