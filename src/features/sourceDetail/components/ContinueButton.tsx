import BookOpen from 'lucide-react-native/icons/book-open';
import Play from 'lucide-react-native/icons/play';
import {useTranslation} from 'react-i18next';

import {getActivity, useSourceNavigation} from '@features/library';
import {Button} from '@ui/components';
import {formatTimestamp} from '@core/audio';
import type {Source} from '@core/corpus';

export function ContinueButton({source}: {source: Source}) {
  const {t} = useTranslation(['sourceDetail', 'library']);
  const {openContent} = useSourceNavigation(source);
  const activity = getActivity(source.type);
  const {position, progress} = source;

  function getLabel(): string {
    if (!position || progress === 1) {
      return t(`start.${activity}`);
    }
    return position.timeMs
      ? t('resumeAt', {time: formatTimestamp(position.timeMs)})
      : t(`library:activity.${activity}.continue`);
  }

  return (
    <Button
      testID="continue-button"
      icon={activity === 'reading' ? BookOpen : Play}
      label={getLabel()}
      onPress={openContent}
    />
  );
}
