import {createDailyLimitSchema} from '../logic/dailyLimitSchema';

const parseLimit = limit =>
  createDailyLimitSchema('invalid').safeParse({limit});

test.each([
  ['1', '1'],
  ['200', '200'],
  [' ３５ ', '35'],
])('accepts "%s"', (text, expected) => {
  expect(parseLimit(text).data).toEqual({limit: expected});
});

test.each(['', '0', '201', '-5', '2.5', '1e2', '0x10', 'ten'])(
  'rejects "%s"',
  text => {
    expect(parseLimit(text).error.issues).toMatchObject([{message: 'invalid'}]);
  },
);
