import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Share from 'lucide-react-native/icons/share';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  Button,
  Notice,
  ProgressBar,
  Text,
  useAnnouncement,
} from '@ui/components';
import {useTheme} from '@ui/theme';

import type {ExportTask} from '../logic/useExport';

interface Props {
  task: ExportTask;
  count: number;
  onStart(): void;
}

export function ExportControls({task, count, onStart}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation(['export', 'common']);
  useAnnouncement(task.isError ? t('failed') : undefined);

  if (task.isPending) {
    const label = t('progress', {percent: Math.round(task.progress * 100)});
    return (
      <View
        testID="export-progress"
        style={tw`flex-row items-center gap-4 pl-1`}
      >
        <View style={tw`flex-1 gap-2`}>
          <Text variant="label">{label}</Text>
          <ProgressBar
            progress={task.progress}
            label={label}
            style={tw`bg-divider`}
          />
        </View>
        <Button
          variant="secondary"
          label={t('common:cancel')}
          onPress={task.cancel}
        />
      </View>
    );
  }
  return (
    <>
      {task.isError && (
        <Notice tone="coral" icon={CircleAlert} message={t('failed')} />
      )}
      <Button
        testID="export-button"
        icon={Share}
        label={task.isError ? t('common:retry') : t('start', {count})}
        onPress={onStart}
      />
    </>
  );
}
