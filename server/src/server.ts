import {createApp} from './app';
import type {Config} from './config';
import {
  createDependencies,
  type Dependencies,
  type DependencyOverrides,
} from './dependencies';
import {deleteAbandonedImports} from './dictionaries/service';
import {startExpiry} from './expiry';
import {reconcileStorage} from './files/storage';
import {type HttpServer, startHttpServer} from './http/httpServer';
import {createMessageClasses} from './http/messageClasses';

export interface RunningServer extends HttpServer {
  dependencies: Dependencies;
}

export interface ServerOptions extends DependencyOverrides {
  /** If false, jobs stay queued until `jobQueue.start` is called. */
  startJobs?: boolean;
}

/** Starts the server for production, development and tests alike. */
export async function startServer(
  config: Config,
  {startJobs = true, ...overrides}: ServerOptions = {},
): Promise<RunningServer> {
  const dependencies = createDependencies(config, overrides);
  await reconcileStorage(dependencies);
  await deleteAbandonedImports(dependencies);
  const app = createApp(dependencies);
  const httpServer = await startHttpServer(
    app,
    config,
    createMessageClasses(app),
  );
  dependencies.accountCleaner.start();
  const stopExpiry = startExpiry(dependencies);
  if (startJobs) {
    dependencies.jobQueue.start();
  }
  return {
    url: httpServer.url,
    dependencies,
    async close() {
      // First, so that requests that wait for the model end at once.
      dependencies.languageModel.close();
      stopExpiry();
      await httpServer.close();
      await dependencies.accountCleaner.close();
      await dependencies.jobQueue.close();
      await dependencies.transcriber.close?.();
      await dependencies.phraseIndex.close();
      dependencies.embeddings.close();
      dependencies.lexicon.close();
      dependencies.database.close();
    },
  };
}
