export {ExportRow} from './components/ExportRow';
export {ExportScreen} from './screens/ExportScreen';
