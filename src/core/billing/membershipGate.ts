import {createStore, type StoreApi} from 'zustand/vanilla';

import type {Session} from '@core/session';

import {findUser, getEntitlement} from './entitlement';

/** Why the Paywall opens. `title` names the Source that waits for the purchase. */
export type PaywallReason =
  | {kind: 'sourceLimit' | 'refusedSource' | 'cloudMinutes'; title: string}
  | {kind: 'network' | 'pdfExport' | 'upgrade'};

interface MembershipRequest {
  reason: PaywallReason;
  userId: string | undefined;
  resolve(isMember: boolean): void;
}

export interface MembershipGate {
  /** The Paywall is open while there are requests, and shows the first one's reason. */
  store: StoreApi<{requests: MembershipRequest[]}>;
  /**
   * Resolves with true for a member. For anyone else it opens the Paywall, and
   * resolves when that closes, with whether the same account is now a member.
   */
  requireMembership(reason: PaywallReason): Promise<boolean>;
  /** The Paywall calls this when it closes. */
  settleRequests(): void;
}

export function createMembershipGate(
  session: Pick<Session, 'store'>,
  getTime: () => number,
): MembershipGate {
  const store = createStore<{requests: MembershipRequest[]}>(() => ({
    requests: [],
  }));
  const getUserId = () => findUser(session.store.getState())?.id;
  const isMember = () =>
    getEntitlement(session.store.getState(), getTime()).active;

  return {
    store,
    async requireMembership(reason) {
      if (isMember()) {
        return true;
      }
      return new Promise(resolve =>
        store.setState(({requests}) => ({
          requests: [...requests, {reason, userId: getUserId(), resolve}],
        })),
      );
    },
    settleRequests() {
      const {requests} = store.getState();
      store.setState({requests: []});
      for (const {userId, resolve} of requests) {
        resolve(userId === getUserId() && isMember());
      }
    },
  };
}
