import type {MediaPlayer, PlaybackSession} from '@core/audio';

/** A player that can outlive its screen, in the mini player. */
export interface EpisodePlayer {
  sourceId: string;
  player: MediaPlayer;
}

const playersBySession = new WeakMap<PlaybackSession, EpisodePlayer>();

export function registerEpisodePlayer(episode: EpisodePlayer): void {
  playersBySession.set(episode.player.session, episode);
}

export function findEpisodePlayer(
  session: PlaybackSession | null,
): EpisodePlayer | undefined {
  return session ? playersBySession.get(session) : undefined;
}
