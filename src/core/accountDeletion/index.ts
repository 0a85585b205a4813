export {type AccountDeletion, createAccountDeletion} from './accountDeletion';
