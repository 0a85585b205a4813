import type {CardMode} from '@phrasetrail/corpus';
import {useMutation} from '@tanstack/react-query';

import {useServices, useSetting} from '@core/services';

export function useReviewMode() {
  const {settings} = useServices();
  const reviewMode = useSetting('reviewMode');
  const {mutate: selectMode} = useMutation({
    mutationFn: (mode: CardMode) => settings.update({reviewMode: mode}),
  });
  const otherMode: CardMode = reviewMode === 'cloze' ? 'recall' : 'cloze';
  return {reviewMode, otherMode, selectMode};
}
