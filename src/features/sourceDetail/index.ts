export {SourceDetailScreen} from './screens/SourceDetailScreen';
