export {ReviewScreen} from './screens/ReviewScreen';
export {ReviewSessionScreen} from './screens/ReviewSessionScreen';
