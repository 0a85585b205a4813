export {AccountScreen} from './screens/AccountScreen';
export {DeleteAccountScreen} from './screens/DeleteAccountScreen';
export {LevelQuestionScreen} from './screens/LevelQuestionScreen';
export {SettingsScreen} from './screens/SettingsScreen';
export {StorageScreen} from './screens/StorageScreen';
