export {createSession} from './session';
export type {Session, SessionState, User} from './types';
