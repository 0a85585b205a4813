import Config from 'react-native-config';

import {getOperator} from '../operator';

jest.mock('react-native-config', () => ({}));

beforeEach(() => {
  global.__DEV__ = false;
  Object.assign(Config, {
    OPERATOR_NAME: 'Example Ltd',
    OPERATOR_EMAIL: 'help@example.com',
  });
});

test('the operator comes from the settings', () => {
  expect(getOperator()).toEqual({
    name: 'Example Ltd',
    email: 'help@example.com',
  });
});

test('a release build names a missing setting', () => {
  Config.OPERATOR_EMAIL = '';

  expect(getOperator).toThrow('OPERATOR_EMAIL');
});
