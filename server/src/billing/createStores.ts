import type {Dependencies} from '../dependencies';
import type {Store, Stores} from './types';

function createDeferredStore(store: Promise<Store>): Store {
  return {
    verifyReceipt: async receipt => (await store).verifyReceipt(receipt),
    verifyNotification: async request =>
      (await store).verifyNotification(request),
  };
}

/** Imports a store only if it is configured, because the two libraries take 0.3 s to load. */
export function createStores(
  dependencies: Pick<Dependencies, 'config' | 'logger' | 'getTime'>,
): Stores {
  const {appStore, googlePlay} = dependencies.config;
  const stores: Stores = {};
  if (appStore) {
    stores.apple = createDeferredStore(
      import('./apple/appleStore').then(({createAppleStore}) =>
        createAppleStore(appStore),
      ),
    );
  }
  if (googlePlay) {
    stores.google = createDeferredStore(
      import('./google/googleStore').then(({createGoogleStore}) =>
        createGoogleStore(googlePlay, dependencies, fetch),
      ),
    );
  }
  return stores;
}
