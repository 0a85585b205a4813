import Share from 'lucide-react-native/icons/share';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button, ErrorNotice, ProgressBar, Text} from '@ui/components';
import {useTheme} from '@ui/theme';

import type {ExportTask} from '../logic/useExport';

interface Props {
  task: ExportTask;
  count: number;
  /** The chosen format needs a membership that the learner lacks. */
  isLocked: boolean;
  onStart(): void;
}

export function ExportControls({task, count, isLocked, onStart}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation(['export', 'common']);

  if (task.isPending) {
    const label = t('progress', {percent: Math.round(task.progress * 100)});
    return (
      <View
        testID="export-progress"
        style={tw`flex-row items-center gap-4 pl-1`}
      >
        <View style={tw`flex-1 gap-2`}>
          <Text variant="label">{label}</Text>
          <ProgressBar progress={task.progress} label={label} />
        </View>
        <Button
          variant="secondary"
          label={t('common:cancel')}
          onPress={task.cancel}
        />
      </View>
    );
  }
  const startLabel = isLocked ? t('locked.start') : t('start', {count});
  return (
    <>
      <ErrorNotice message={task.isError ? t('failed') : undefined} />
      <Button
        testID="export-button"
        icon={Share}
        label={task.isError ? t('common:retry') : startLabel}
        onPress={onStart}
      />
    </>
  );
}
