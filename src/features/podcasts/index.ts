export {PodcastScreen} from './screens/PodcastScreen';
export {PodcastsScreen} from './screens/PodcastsScreen';
