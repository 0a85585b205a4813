export {expect} from '@playwright/test';

export {
  getWebView,
  goOffline,
  goOnline,
  pickFile,
  pressAndroidBack,
} from './device';
export {test, type Translate} from './fixtures';
export {performLongPress, performSwipe} from './gestures';
export {readSignInCode, signIn} from './signIn';
export {getUtterances} from './speech';
