import {useMutation} from '@tanstack/react-query';

import {useAccount, useServices} from '@core/services';
import type {DeviceSettings, StudySettings} from '@core/settings';

export function useUpdateDeviceSettings() {
  const {settings} = useServices();
  return useMutation({
    mutationFn: (changes: Partial<DeviceSettings>) => settings.update(changes),
  });
}

export function useUpdateStudySettings() {
  const {settings} = useServices();
  const {requestQueue} = useAccount();
  return useMutation({
    // Both start in one tick: without the pending request, a sync would restore the old values.
    mutationFn: (changes: Partial<StudySettings>) =>
      Promise.all([
        requestQueue.enqueue('updateUser', changes),
        settings.update(changes),
      ]),
  });
}

export function useSyncNow() {
  const {requestQueue, syncEngine} = useAccount();
  return useMutation({
    mutationFn: () => Promise.all([requestQueue.flush(), syncEngine.syncNow()]),
  });
}
