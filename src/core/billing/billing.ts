import {type ApiClient, SignInRequiredError} from '@core/api';
import type {Platform} from '@core/platform';
import type {Session, User} from '@core/session';
import {subscribeToReconnection} from '@core/sourceFiles';
import {createTaskLoop, type SyncEngine} from '@core/sync';

import {BillingError} from './billingError';
import {type Entitlement, getEntitlement} from './entitlement';
import {fetchPlans, type Plan} from './plans';
import {createStoreCalls} from './storeCalls';
import {createVerifier} from './verifier';

/** `inactive` means that the store has a subscription which gives no membership now. */
export type PurchaseOutcome = 'active' | 'inactive' | 'cancelled' | 'pending';

/** `getPlans`, `purchase` and `restore` reject with a `BillingError`. */
export interface Billing {
  /** Resolves with at least one plan, the yearly one first. */
  getPlans(): Promise<Plan[]>;
  purchase(planId: string): Promise<PurchaseOutcome>;
  restore(): Promise<Entitlement>;
  /** Reads the server's last answer, so it needs neither a connection nor the store. */
  getEntitlement(): Entitlement;
  /** Verifies the unfinished purchases, and retries in the background. It never rejects. */
  resumePurchases(): Promise<void>;
  close(): Promise<void>;
}

interface Options {
  platform: Pick<Platform, 'connectivity' | 'storeClient'>;
  /** Null for a guest, who can only read the plans. */
  userId: string | null;
  api: ApiClient;
  session: Pick<Session, 'store' | 'updateUser'>;
  syncEngine: Pick<SyncEngine, 'syncNow'>;
  getTime(): number;
}

export function createBilling(options: Options): Billing {
  const {userId, session, syncEngine, getTime} = options;
  const {storeClient, connectivity} = options.platform;
  const api = userId === null ? options.api : options.api.forUser(userId);
  const controller = new AbortController();
  const {signal} = controller;
  const store = createStoreCalls(storeClient, signal);
  const verifyPurchases = createVerifier({
    api,
    store,
    storeName: storeClient.name,
    signal,
    saveUser,
  });

  function readEntitlement(): Entitlement {
    return getEntitlement(session.store.getState(), getTime());
  }

  async function saveUser(user: User): Promise<void> {
    // A sync in flight still carries the old user. This also sends the refused Sources.
    await syncEngine.syncNow();
    await session.updateUser(user);
  }

  /** Rejects only if a paid purchase needs another attempt. */
  async function verifyUnfinishedPurchases(): Promise<void> {
    try {
      await verifyPurchases(await store.listUnfinishedPurchases());
    } catch (error) {
      if (error instanceof BillingError && error.code === 'unverified') {
        throw error;
      }
    }
  }

  /** Keeps the learner from paying twice, or for a purchase that the server cannot verify. */
  async function preparePurchase(): Promise<{isPaid: boolean}> {
    const [{stores}, user] = await Promise.all([
      api.request('get', '/billing/stores', {signal}),
      api.request('get', '/me', {signal}),
    ]).catch(error => {
      throw new BillingError('serverUnavailable', error);
    });
    if (user.isMember) {
      await saveUser(user);
      return {isPaid: true};
    }
    if (!stores.includes(storeClient.name)) {
      throw new BillingError('storeNotConfigured');
    }
    await verifyUnfinishedPurchases();
    return {isPaid: readEntitlement().active};
  }

  function getOutcome(): PurchaseOutcome {
    return readEntitlement().active ? 'active' : 'inactive';
  }

  async function restore(): Promise<Entitlement> {
    const purchases = await store.restorePurchases();
    // The membership may come from the other store.
    await syncEngine.syncNow();
    await verifyPurchases(purchases).catch(error => {
      if (!readEntitlement().active) {
        throw error;
      }
    });
    return readEntitlement();
  }

  async function purchase(planId: string): Promise<PurchaseOutcome> {
    if (userId === null) {
      throw new SignInRequiredError();
    }
    const {isPaid} = await preparePurchase();
    if (isPaid) {
      return getOutcome();
    }
    const result = await store.requestPurchase(planId, userId);
    if (result.status === 'purchased') {
      await verifyPurchases([result.purchase]);
    } else if (result.status === 'alreadyOwned') {
      await restore();
    } else {
      return result.status;
    }
    return getOutcome();
  }

  const loop = createTaskLoop(async () => {
    if (userId !== null) {
      await verifyUnfinishedPurchases();
    }
  });
  loop.start();
  const subscriptions = [
    storeClient.subscribeToPurchases(loop.resume),
    subscribeToReconnection(connectivity, loop.resume),
  ];

  return {
    getPlans: () => fetchPlans(store),
    purchase,
    restore,
    getEntitlement: readEntitlement,
    resumePurchases: loop.runNow,
    close() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      controller.abort();
      return loop.stop();
    },
  };
}
