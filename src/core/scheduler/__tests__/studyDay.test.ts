import {parseLocalTime} from '@dev/testing/corpus';

import {getLocalTime, getStudyDay} from '..';

function getStudyDate(isoTime) {
  const studyDay = getStudyDay(parseLocalTime(isoTime));
  return new Date(studyDay * 86_400_000).toISOString().slice(0, 10);
}

test.each([
  ['in Shanghai', '2027-03-10', '+08:00', '2027-03-09'],
  ['in Los Angeles', '2027-03-10', '-08:00', '2027-03-09'],
  ['when daylight saving time begins', '2027-03-14', '-04:00', '2027-03-13'],
  ['when daylight saving time ends', '2027-11-07', '-05:00', '2027-11-06'],
])('the study day turns at 04:00 %s', (_name, date, offset, previousDate) => {
  expect(getStudyDate(`${date}T03:59${offset}`)).toBe(previousDate);
  expect(getStudyDate(`${date}T04:00${offset}`)).toBe(date);
});

test('the study day does not turn at midnight UTC', () => {
  expect(getStudyDate('2027-03-10T07:30+08:00')).toBe('2027-03-10');
  expect(getStudyDate('2027-03-10T08:30+08:00')).toBe('2027-03-10');
});

test("the device's offset is positive east of Greenwich", () => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValueOnce(-480);
  expect(getLocalTime(1000)).toEqual({now: 1000, utcOffsetMinutes: 480});
});
