/** Resolves on the first SIGINT or SIGTERM. Later ones are ignored, because npm forwards a duplicate. */
export function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise(resolve => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}
