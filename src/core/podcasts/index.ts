export {getEpisodeKey, matchEpisodes} from './identity';
export {createPodcasts, type Podcasts} from './podcasts';
export {
  getPodcast,
  listEpisodes,
  listEpisodeSources,
  listPodcasts,
  type Podcast,
} from './queries';
export {createEpisodeSearch} from './search';
export {listTranscriptRequests} from './transcripts';
