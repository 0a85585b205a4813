import {readdirSync} from 'node:fs';

import {createDictionaryClient} from '../../../dev/testing/dictionaryClient';
import {startTestServer} from '../../../dev/testing/startTestServer';

export async function startDictionaryServer(options = {}) {
  const server = await startTestServer({startJobs: false, ...options});
  onTestFinished(server.close);
  const {config, jobQueue} = server.dependencies;
  const signIn = async email =>
    createDictionaryClient(
      server.url,
      (await server.signIn(email)).accessToken,
    );

  return {
    ...(await signIn('mei@example.com')),
    signIn,
    dependencies: server.dependencies,
    runJobs() {
      jobQueue.start();
      return jobQueue.waitUntilIdle();
    },
    /** Lists the names of the stored and the partial files. */
    listFiles: () =>
      readdirSync(config.dataDirectory, {recursive: true, withFileTypes: true})
        .filter(
          entry => entry.isFile() && !entry.name.startsWith('phrasetrail'),
        )
        .map(entry => entry.name),
  };
}
