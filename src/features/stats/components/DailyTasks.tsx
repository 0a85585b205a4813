import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Check from 'lucide-react-native/icons/check';
import Headphones from 'lucide-react-native/icons/headphones';
import Layers from 'lucide-react-native/icons/layers';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  ErrorState,
  Icon,
  IconBadge,
  ListGroup,
  ProgressBar,
  SectionTitle,
  Text,
  Touchable,
} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {DailyTask} from '@core/activity';

import {useDailyTasksQuery} from '../logic/queries';
import {useOpenTask} from '../logic/useOpenTask';

const BADGES = {
  review: {icon: Layers, tone: 'accent'},
  study: {icon: Headphones, tone: 'coral'},
  save: {icon: BookmarkPlus, tone: 'yellow'},
} as const;

function getStatus({doneCount, targetCount}: DailyTask) {
  if (targetCount === 0) {
    return 'nothingDue';
  }
  return doneCount >= targetCount ? 'done' : 'progress';
}

function TaskRow({task}: {task: DailyTask}) {
  const {tw} = useTheme();
  const {t} = useTranslation('stats');
  const openTask = useOpenTask();
  const {name, doneCount, targetCount} = task;
  const isDone = getStatus(task) === 'done';
  const title = t(`tasks.${name}`, {targetCount});
  const status = t(`tasks.${getStatus(task)}`, {doneCount, targetCount});
  return (
    <Touchable
      testID={`task-${name}`}
      role="button"
      aria-label={t('tasks.label', {title, status})}
      style={tw`flex-row items-center gap-3 px-3.5 py-3`}
      onPress={() => openTask(task)}
    >
      <IconBadge {...BADGES[name]} size="medium" />
      <View aria-hidden style={tw`flex-1 gap-1.5`}>
        <View
          style={tw`flex-row flex-wrap items-center justify-between gap-x-3`}
        >
          <Text variant="label" style={tw`shrink`}>
            {title}
          </Text>
          <View style={tw`flex-row items-center gap-1`}>
            {isDone && <Icon icon={Check} size={14} color="primary" />}
            <Text variant="caption" color={isDone ? 'primary' : 'text-muted'}>
              {status}
            </Text>
          </View>
        </View>
        <ProgressBar
          label={title}
          progress={doneCount / Math.max(targetCount, 1)}
        />
      </View>
    </Touchable>
  );
}

export function DailyTasks() {
  const {tw} = useTheme();
  const {t} = useTranslation('stats');
  const {data: tasks, isError, refetch} = useDailyTasksQuery();
  if (!tasks) {
    return isError ? <ErrorState onRetry={refetch} /> : null;
  }
  return (
    <View style={tw`gap-2`}>
      <SectionTitle title={t('tasks.title')} />
      <ListGroup>
        {tasks.map(task => (
          <TaskRow key={task.name} task={task} />
        ))}
      </ListGroup>
    </View>
  );
}
