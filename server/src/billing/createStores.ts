import type {Dependencies} from '../dependencies';
import {createAppleStore} from './apple/appleStore';
import {createGoogleStore} from './google/googleStore';
import type {Stores} from './types';

export function createStores(
  dependencies: Pick<Dependencies, 'config' | 'logger' | 'getTime'>,
): Stores {
  const {appStore, googlePlay} = dependencies.config;
  const stores: Stores = {};
  if (appStore) {
    stores.apple = createAppleStore(appStore);
  }
  if (googlePlay) {
    stores.google = createGoogleStore(googlePlay, dependencies, fetch);
  }
  return stores;
}
