import type {Position} from '@phrasetrail/corpus';

import type {MediaPlayer} from './mediaPlayer';

const CHECKPOINT_INTERVAL_MS = 15_000;

/**
 * Reports the position to store after it has moved: at once while `player` is
 * paused or closed, and at intervals while it plays. It lasts as long as `player`.
 */
export function subscribeToCheckpoints(
  player: MediaPlayer,
  onCheckpoint: (position: Omit<Position, 'movedAt'>) => void,
): void {
  let reportedPositionMs = player.statusStore.getState().positionMs;
  player.statusStore.subscribe(({isPlaying, positionMs, durationMs}) => {
    const distanceMs = Math.abs(positionMs - reportedPositionMs);
    if (isPlaying ? distanceMs >= CHECKPOINT_INTERVAL_MS : distanceMs > 0) {
      reportedPositionMs = positionMs;
      onCheckpoint({
        sentenceIndex: Math.max(
          player.listeningStore.getState().sentenceIndex,
          0,
        ),
        charOffset: 0,
        timeMs: positionMs,
        progress: durationMs ? positionMs / durationMs : 0,
      });
    }
  });
}
