import {getMembershipStatus} from '../logic/membershipStatus';

test.each([
  ['renewing', {status: 'active', willRenew: true}, true],
  ['ending', {status: 'active', willRenew: false}, true],
  ['ending', null, true],
  ['gracePeriod', {status: 'gracePeriod', willRenew: true}, true],
  ['onHold', {status: 'onHold'}, false],
  ['paused', {status: 'paused'}, false],
  ['expired', {status: 'refunded'}, false],
  ['expired', {status: 'active', willRenew: true}, false],
])(
  'the status is %s for %j if isMember is %s',
  (expected, subscription, isMember) => {
    expect(getMembershipStatus({subscription, memberUntil: 1}, isMember)).toBe(
      expected,
    );
  },
);
