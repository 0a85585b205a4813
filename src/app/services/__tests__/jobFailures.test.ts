import {createTestPlatform} from '@dev/testing/platform';

import {createAppServices} from '../createAppServices';
import {openAccountServices} from '../openAccountServices';

let services;
let account;
let jobFailures;

beforeEach(async () => {
  services = createAppServices(createTestPlatform());
  account = await openAccountServices(services, null);
  jobFailures = services.platform.crashReporter.jobFailures;
});

afterEach(() => account.close());

test('a failed sync is recorded', () => {
  account.syncEngine.store.setState({phase: 'failed'});

  expect(jobFailures).toEqual([{job: 'sync', cause: 'failed'}]);
});

test('a failed lexicon download is recorded', () => {
  services.coreLexicon.store.setState({status: 'failed'});

  expect(jobFailures).toEqual([{job: 'lexiconDownload', cause: 'failed'}]);
});

test("a failed dictionary import is recorded without its files' names", () => {
  const failure = {code: 'missingMdx', missingFiles: ['Idioms.mdx']};

  account.dictionaries.taskStore.setState({tasks: [{name: 'Idioms', failure}]});

  expect(jobFailures).toEqual([{job: 'dictionary', cause: 'missingMdx'}]);
});
