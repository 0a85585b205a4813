import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {AppState} from 'react-native';

import {useServices} from '@core/services';

const QUERY_KEY = ['reminder', 'permission'];

/** Reads the permission, and again on each return to the app, as from the system's Settings. */
export function useNotificationPermission(isEnabled: boolean) {
  const {reminders} = useServices().platform;
  const query = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => reminders.getPermission(),
    enabled: isEnabled,
  });
  const {refetch} = query;

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        void refetch();
      }
    });
    return () => subscription.remove();
  }, [isEnabled, refetch]);

  return query;
}

export function usePermissionRequest() {
  const {reminders} = useServices().platform;
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => reminders.requestPermission(),
    onSettled: () => queryClient.resetQueries({queryKey: QUERY_KEY}),
  });
}
