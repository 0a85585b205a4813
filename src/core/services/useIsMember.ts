import {isMember} from '@phrasetrail/corpus';

import {useSessionState} from './hooks';

/** Whether the stored user is a member at the time of the render. It needs no connection. */
export function useIsMember(): boolean {
  const session = useSessionState();
  return session.status === 'signedIn' && isMember(session.user, Date.now());
}
