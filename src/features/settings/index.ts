export {LevelQuestionScreen} from './screens/LevelQuestionScreen';
export {SettingsScreen} from './screens/SettingsScreen';
export {StorageScreen} from './screens/StorageScreen';
