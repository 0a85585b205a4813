import {useMutation} from '@tanstack/react-query';

import {useServices, useSetting} from './hooks';

/** The remembered speed. `selectRate` also applies it to what is playing. */
export function usePlaybackRate() {
  const {playback, settings} = useServices();
  const {mutate: selectRate} = useMutation({
    mutationFn(playbackRate: number) {
      playback.setRate(playbackRate);
      return settings.update({playbackRate});
    },
  });
  return {rate: useSetting('playbackRate'), selectRate};
}
