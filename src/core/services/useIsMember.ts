import {getEntitlement} from '@core/billing';

import {useSessionState} from './hooks';

/** Whether the stored user is a member at the time of the render. It needs no connection. */
export function useIsMember(): boolean {
  return getEntitlement(useSessionState(), Date.now()).active;
}
