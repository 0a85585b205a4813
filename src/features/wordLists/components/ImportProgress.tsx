import ListChecks from 'lucide-react-native/icons/list-checks';
import {useTranslation} from 'react-i18next';

import {
  Button,
  EmptyState,
  IconBadge,
  ScreenScrollView,
  TaskProgress,
} from '@ui/components';

interface Props {
  progress: number;
  onCancel(): void;
}

export function ImportProgress({progress, onCancel}: Props) {
  const {t} = useTranslation(['wordLists', 'common']);
  return (
    <ScreenScrollView>
      <EmptyState
        illustration={
          <IconBadge icon={ListChecks} tone="accent" size="large" />
        }
        title={t('progress.title')}
        message={t('progress.message')}
      >
        <TaskProgress progress={progress} label={t('progress.title')} />
        <Button
          testID="cancel-word-list-button"
          variant="secondary"
          label={t('common:cancel')}
          onPress={onCancel}
        />
      </EmptyState>
    </ScreenScrollView>
  );
}
