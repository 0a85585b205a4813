import {parseDate, parseDescription, parseDuration} from '../values';

test.each([
  'Tue, 03 Mar 2026 12:00:00 GMT',
  'Tue, 3 Mar 2026 08:30:00 -0330',
  'Tuesday, 03 March 2026 7:00 EST',
  '03 Mar 26 20:00:00 +08:00',
  '2026-03-03T13:00:00+01:00',
  '2026-03-03 12:00:00',
])('parses the date %j', text => {
  expect(parseDate(text)).toBe(Date.UTC(2026, 2, 3, 12));
});

test.each(['', 'last week', '0000-00-00'])('%j is no date', text => {
  expect(parseDate(text)).toBeNull();
});

test.each([
  ['3725', 3725],
  ['62:05', 3725],
  ['01:02:04.8', 3725],
  ['00:00', null],
  ['unknown', null],
])('the duration %j is %s seconds', (text, expected) => {
  expect(parseDuration(text)).toBe(expected);
});

test('a long description ends in an ellipsis', () => {
  const html = '<style>p {margin: 0}</style>' + '<p>High tide</p>'.repeat(50);
  expect(parseDescription(html, 22)).toBe('High tide High tide…');
});
