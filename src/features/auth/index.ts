export {SignInScreen} from './screens/SignInScreen';
export {VerifyCodeScreen} from './screens/VerifyCodeScreen';
