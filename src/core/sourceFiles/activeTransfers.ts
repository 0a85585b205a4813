import {createStore} from 'zustand/vanilla';

import type {SourceSummary} from '@core/corpus';

import type {TransferControls} from './types';

/** By Source id, the transferred fraction of each running upload or download. */
export type TransferProgress = Record<string, number | undefined>;

export type ActiveTransfers = ReturnType<typeof createActiveTransfers>;

export function createActiveTransfers() {
  const progressStore = createStore<TransferProgress>(() => ({}));
  const transfers = new Map<
    string,
    {controller: AbortController; result: Promise<void>}
  >();

  /** A Source has at most one transfer, so a second call joins the first. */
  function runTransfer(
    {id, file}: SourceSummary,
    work: (controls: TransferControls) => Promise<void>,
  ): Promise<void> {
    const runningTransfer = transfers.get(id);
    if (runningTransfer) {
      return runningTransfer.result;
    }
    const controller = new AbortController();
    progressStore.setState({[id]: 0});
    const result = work({
      signal: controller.signal,
      onProgress(transferredBytes, totalBytes) {
        // A native progress event can arrive after its transfer has ended.
        if (transfers.get(id)?.controller === controller) {
          const size = totalBytes || file?.size || Infinity;
          progressStore.setState({[id]: Math.min(transferredBytes / size, 1)});
        }
      },
    }).finally(() => {
      transfers.delete(id);
      progressStore.setState({[id]: undefined});
    });
    transfers.set(id, {controller, result});
    return result;
  }

  /** Resolves when the transfer has ended. Its error goes to the caller of `runTransfer`. */
  async function abortTransfer(sourceId: string): Promise<void> {
    const transfer = transfers.get(sourceId);
    transfer?.controller.abort();
    await transfer?.result.catch(() => undefined);
  }

  return {
    progressStore,
    runTransfer,
    abortTransfer,
    listSourceIds: () => [...transfers.keys()],
  };
}
