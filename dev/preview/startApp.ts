import {AppRegistry} from 'react-native';

import {App} from '@app/App';

import {registerFileServiceWorker} from './files/registerFileServiceWorker';
import {simulateFontScale} from './phone/fontScale';
import {installMissingApis} from './phone/missingApis';
import {createPreviewPlatform} from './platform';

export async function startApp() {
  installMissingApis();
  const query = new URLSearchParams(location.search);
  const fontScale = Number(query.get('fontScale'));
  if (fontScale > 0) {
    simulateFontScale(fontScale);
  }

  const platform = createPreviewPlatform();
  // For the browser's console and for tests of the stand-ins.
  Object.assign(window, {platform});
  await registerFileServiceWorker();
  // A phone has its fonts offline, and a browser would load each on first use.
  await Promise.allSettled([...document.fonts].map(font => font.load()));
  AppRegistry.registerComponent('Phrasetrail', () => App);
  AppRegistry.runApplication('Phrasetrail', {
    rootTag: document.getElementById('root'),
    initialProps: {platform},
  });
}
