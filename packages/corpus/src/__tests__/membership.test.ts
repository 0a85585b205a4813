import {isMember} from '../membership';

test.each([
  [null, false],
  [999, false],
  [1000, false],
  [1001, true],
])('with memberUntil %s, isMember at 1000 is %s', (memberUntil, expected) => {
  expect(isMember({memberUntil}, 1000)).toBe(expected);
});
