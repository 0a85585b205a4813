import serviceWorkerUrl from './fileServiceWorker?worker&url';

export async function registerFileServiceWorker(): Promise<void> {
  await navigator.serviceWorker.register(serviceWorkerUrl, {
    scope: '/',
    type: 'module',
  });
  await navigator.serviceWorker.ready;
}
