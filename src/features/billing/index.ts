export {MembershipCard} from './components/MembershipCard';
export {PaywallHost} from './components/PaywallHost';
export {useResumeAfterSignIn} from './logic/signInCheckpoint';
export {useManageSubscription} from './logic/useSubscription';
export {PaywallScreen} from './screens/PaywallScreen';
