import './src/native/polyfills';

import {AppRegistry} from 'react-native';

import {App} from '@app/App';

import {name as appName} from './app.json';
import {createNativePlatform} from './src/native';

const platform = createNativePlatform();

function Root() {
  return <App platform={platform} />;
}

AppRegistry.registerComponent(appName, () => Root);
