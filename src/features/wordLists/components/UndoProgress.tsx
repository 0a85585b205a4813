import Undo2 from 'lucide-react-native/icons/undo-2';
import {useTranslation} from 'react-i18next';

import {
  EmptyState,
  IconBadge,
  ScreenScrollView,
  TaskProgress,
} from '@ui/components';

export function UndoProgress({progress}: {progress: number}) {
  const {t} = useTranslation('wordLists');
  return (
    <ScreenScrollView>
      <EmptyState
        illustration={<IconBadge icon={Undo2} tone="coral" size="large" />}
        title={t('undo.running')}
        message={t('undo.runningMessage')}
      >
        <TaskProgress progress={progress} label={t('undo.running')} />
      </EmptyState>
    </ScreenScrollView>
  );
}
