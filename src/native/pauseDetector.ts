/**
 * Distinguishes an external pause or resume (lock screen, headset, call) from
 * the effect of the app's own command. react-native-video reports both alike.
 */
export function createPauseDetector() {
  let isPauseRequested = true;
  let isPauseReported = true;
  let isCommandPending = false;

  return {
    recordCommand(isPaused: boolean): void {
      isPauseRequested = isPaused;
      isCommandPending ||= isPaused !== isPauseReported;
    },

    /** iOS pauses for the duration of a seek or a load. */
    recordSeek(): void {
      isCommandPending ||= !isPauseRequested;
    },

    /** Returns the cause of the state that the player reports. */
    recordState(isPaused: boolean): 'command' | 'external' {
      isPauseReported = isPaused;
      if (isPaused === isPauseRequested) {
        isCommandPending = false;
        return 'command';
      }
      return isCommandPending ? 'command' : 'external';
    },
  };
}
