import Captions from 'lucide-react-native/icons/captions';
import FileX from 'lucide-react-native/icons/file-x';
import Replace from 'lucide-react-native/icons/replace';
import SearchX from 'lucide-react-native/icons/search-x';
import {useTranslation} from 'react-i18next';

import {EmptyState, IconBadge} from '@ui/components';

const ICONS = {
  noSearchText: Replace,
  noMatch: SearchX,
  noTranscript: Captions,
  missingSentence: FileX,
  missingSource: FileX,
};

export function StateMessage({state}: {state: keyof typeof ICONS}) {
  const {t} = useTranslation('transcript', {keyPrefix: 'states'});
  return (
    <EmptyState
      illustration={
        <IconBadge icon={ICONS[state]} tone="accent" size="large" />
      }
      title={t(`${state}.title`)}
      message={t(`${state}.message`)}
    />
  );
}
