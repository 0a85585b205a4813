export {SourceReviewEntry} from './components/ScopeRow';
export {ReviewScopesScreen} from './screens/ReviewScopesScreen';
export {ReviewScreen} from './screens/ReviewScreen';
export {ReviewSessionScreen} from './screens/ReviewSessionScreen';
export {SuspendedCardsScreen} from './screens/SuspendedCardsScreen';
