import {useIsFocused} from '@react-navigation/native';

import {
  ACTIVITY_TABLES,
  getDailyTasks,
  getStats,
  getStreak,
} from '@core/activity';
import type {Database} from '@core/db';
import {useDatabaseQuery} from '@core/query';
import {getLocalTime, getStudyDay, type LocalTime} from '@core/scheduler';
import {useSetting, useStudyDay} from '@core/services';

/** A covered screen does not refetch, because each page turn and each grade would make it. */
function useActivityQuery<Result>(
  name: string,
  read: (
    database: Database,
    time: LocalTime,
    dailyNewLimit: number,
  ) => Promise<Result>,
) {
  const dailyNewLimit = useSetting('dailyNewLimit');
  const studyDay = useStudyDay();
  return useDatabaseQuery({
    queryKey: ['stats', name, studyDay, dailyNewLimit],
    tables: ACTIVITY_TABLES,
    enabled: useIsFocused(),
    keepsPreviousData: true,
    read: database => read(database, getLocalTime(Date.now()), dailyNewLimit),
  });
}

export function useDailyTasksQuery() {
  return useActivityQuery('dailyTasks', getDailyTasks);
}

export function useStatsQuery() {
  return useActivityQuery('history', getStats);
}

export function useStreakQuery() {
  return useActivityQuery('streak', (database, time) =>
    getStreak(database, getStudyDay(time)),
  );
}
