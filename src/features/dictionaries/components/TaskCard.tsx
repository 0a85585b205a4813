import {
  MAX_DICTIONARIES_PER_USER,
  MAX_DICTIONARY_FILES,
} from '@phrasetrail/corpus';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  Button,
  ErrorText,
  Icon,
  ProgressBar,
  RoundButton,
  Text,
} from '@ui/components';
import {useTheme} from '@ui/theme';
import {
  type DictionaryFailure,
  type DictionaryTask,
  isRetryableFailure,
} from '@core/dictionaries';
import {useAccount} from '@core/services';

import {useApplyChange} from '../logic/useDictionaries';

interface Props {
  task: DictionaryTask;
  onCancel(): void;
}

function RunningTask({task: {name, phase, progress}, onCancel}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation(['dictionaries', 'common']);
  const label = t(`phase.${phase}`, {percent: Math.floor(progress * 100)});
  return (
    <View
      testID="dictionary-progress"
      style={tw`flex-row items-center gap-1 rounded-md bg-accent-soft py-3 pl-4 pr-1`}
    >
      <View style={tw`flex-1 gap-1.5`}>
        <Text variant="label" numberOfLines={1} ellipsizeMode="middle">
          {name}
        </Text>
        <ProgressBar label={label} progress={progress} style={tw`bg-surface`} />
        <Text variant="caption" color="text-secondary">
          {label}
        </Text>
      </View>
      <Button variant="text" label={t('common:cancel')} onPress={onCancel} />
    </View>
  );
}

/** A task that continues by itself when the network allows it. */
function PausedTask({
  task: {id, name},
  cause,
  onCancel,
}: Props & {cause: 'network' | 'waitingForWifi'}) {
  const {tw} = useTheme();
  const {t} = useTranslation(['dictionaries', 'common']);
  const {dictionaries} = useAccount();
  const action =
    cause === 'network'
      ? {label: t('common:retry'), onPress: () => dictionaries.retryTask(id)}
      : {
          label: t('useMobileData'),
          onPress: () => dictionaries.allowMobileData(id),
        };
  return (
    <View
      testID="dictionary-paused"
      style={tw`rounded-md bg-yellow-soft px-4 pt-3`}
    >
      <Text
        variant="label"
        color="yellow-text"
        numberOfLines={1}
        ellipsizeMode="middle"
      >
        {name}
      </Text>
      <Text role="status" variant="caption" color="yellow-text">
        {t(`failure.${cause}`)}
      </Text>
      <View style={tw`-mr-3 flex-row flex-wrap justify-end`}>
        <Button variant="text" {...action} />
        <Button variant="text" label={t('common:cancel')} onPress={onCancel} />
      </View>
    </View>
  );
}

function FailedTask({
  task: {id, name},
  failure,
  onCancel,
}: Props & {failure: DictionaryFailure}) {
  const {tw} = useTheme();
  const {t} = useTranslation(['dictionaries', 'common']);
  const {dictionaries} = useAccount();
  const message = t(`failure.${failure.code}`, {
    // Only the server sees the names inside a ZIP.
    context: failure.missingFiles.length === 0 ? 'archive' : undefined,
    files: failure.missingFiles.join(t('listSeparator')),
    fileLimit: MAX_DICTIONARY_FILES,
    dictionaryLimit: MAX_DICTIONARIES_PER_USER,
  });
  return (
    <View
      testID="dictionary-failure"
      style={tw`flex-row rounded-md bg-coral-soft pl-3.5`}
    >
      <View style={tw`pr-1.5 pt-3.5`}>
        <Icon icon={CircleAlert} color="coral-text" />
      </View>
      <View style={tw`flex-1 gap-0.5 py-3`}>
        <Text
          variant="label"
          color="coral-text"
          numberOfLines={2}
          style={tw`px-1`}
        >
          {name}
        </Text>
        <ErrorText message={message} />
        {isRetryableFailure(failure) && (
          <Button
            variant="secondary"
            label={t('common:retry')}
            style={tw`mt-2 min-w-28 self-start bg-surface`}
            onPress={() => dictionaries.retryTask(id)}
          />
        )}
      </View>
      <RoundButton
        icon={X}
        iconColor="coral-text"
        label={t('common:close')}
        onPress={onCancel}
      />
    </View>
  );
}

export function TaskCard({task}: {task: DictionaryTask}) {
  const {dictionaries} = useAccount();
  const applyChange = useApplyChange();
  const cancelTask = () => applyChange(() => dictionaries.cancelTask(task.id));
  const code = task.failure?.code;
  if (code === 'network' || code === 'waitingForWifi') {
    return <PausedTask task={task} cause={code} onCancel={cancelTask} />;
  }
  return task.failure ? (
    <FailedTask task={task} failure={task.failure} onCancel={cancelTask} />
  ) : (
    <RunningTask task={task} onCancel={cancelTask} />
  );
}
