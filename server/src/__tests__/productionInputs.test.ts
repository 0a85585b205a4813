import {assertProductionInputs} from '../../scripts/productionInputs';

test.each([
  'dev/fakes/store.ts',
  '../dev/shared/downloadFile.ts',
  'src/billing/__tests__/orderFixture.ts',
  'node_modules/supertest/index.js',
])('the build refuses %s', path => {
  expect(() => assertProductionInputs(['src/main.ts', path])).toThrow(path);
});
