import {createApp} from './app';
import type {Config} from './config';
import {
  createDependencies,
  type Dependencies,
  type DependencyOverrides,
} from './dependencies';
import {type HttpServer, startHttpServer} from './http/httpServer';

export interface RunningServer extends HttpServer {
  dependencies: Dependencies;
}

/** Starts the server for production, development and tests alike. */
export async function startServer(
  config: Config,
  overrides: DependencyOverrides = {},
): Promise<RunningServer> {
  const dependencies = createDependencies(config, overrides);
  const httpServer = await startHttpServer(createApp(dependencies), config);
  return {
    url: httpServer.url,
    dependencies,
    async close() {
      await httpServer.close();
      dependencies.database.close();
    },
  };
}
