import {createStore} from 'zustand/vanilla';

import type {SourceSummary} from '@core/corpus';
import type {Connectivity} from '@core/platform';
import type {Settings} from '@core/settings';

export const LARGE_FILE_BYTES = 20 * 1024 ** 2;

export interface DataPolicy {
  isMetered: boolean;
  uploadsOnMobileData: boolean;
  /** The Sources that the learner has allowed to use mobile data, until the next start. */
  allowedSourceIds: string[];
}

/** Applies to the transfers that start by themselves. */
export function isWaitingForWifi(
  {isMetered, uploadsOnMobileData, allowedSourceIds}: DataPolicy,
  {id, file}: {id: string; file: {size: number} | null},
): boolean {
  return (
    isMetered &&
    !uploadsOnMobileData &&
    (file?.size ?? 0) > LARGE_FILE_BYTES &&
    !allowedSourceIds.includes(id)
  );
}

export function createDataPolicy(
  connectivity: Connectivity,
  settings: Settings,
) {
  const store = createStore<DataPolicy>(() => ({
    isMetered: false,
    uploadsOnMobileData: settings.store.getState().uploadsOnMobileData,
    allowedSourceIds: [],
  }));

  function setFlag(name: 'isMetered' | 'uploadsOnMobileData', value: boolean) {
    if (store.getState()[name] !== value) {
      store.setState({[name]: value});
    }
  }

  const subscriptions = [
    connectivity.subscribeToMetering(value => setFlag('isMetered', value)),
    settings.store.subscribe(values =>
      setFlag('uploadsOnMobileData', values.uploadsOnMobileData),
    ),
  ];
  return {
    store,
    isAllowed: (source: SourceSummary) =>
      !isWaitingForWifi(store.getState(), source),
    allowSource: (sourceId: string) =>
      store.setState(({allowedSourceIds}) => ({
        allowedSourceIds: [...allowedSourceIds, sourceId],
      })),
    close: () => subscriptions.forEach(unsubscribe => unsubscribe()),
  };
}
