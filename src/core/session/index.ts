export {createSession} from './session';
export type {Session, SessionState, User, UserReference} from './types';
