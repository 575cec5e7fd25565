import { businessDayOf, wallClock } from '@delivery-ops/domain';
import { formatAge, nameDay } from '../src/features/time/format';

test.each([
  ['2027-01-08T23:05:00.000Z', 'Africa/Lagos', '2027-01-09', '00:05'],
  ['2027-03-28T00:59:00.000Z', 'Europe/London', '2027-03-28', '00:59'],
  ['2027-03-28T01:00:00.000Z', 'Europe/London', '2027-03-28', '02:00'],
  ['2027-01-01T03:00:00.000Z', 'America/Los_Angeles', '2026-12-31', '19:00'],
])('%s in %s is %s at %s', (at, zone, day, time) => {
  expect(wallClock(at, zone)).toEqual({ day, time });
});

test('the day that live lists filter by is found where, as in Hermes, Intl gives no offsets', () => {
  const { DateTimeFormat } = Intl;
  const hermes = jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options?.timeZoneName) throw new RangeError('Unsupported timeZoneName');
    return new DateTimeFormat(locale, options);
  });
  expect(businessDayOf('2027-01-08T21:30:00.000Z', 'Africa/Nairobi')).toBe('2027-01-09');
  hermes.mockRestore();
});

test.each([
  ['2027-01-08', 'Today'],
  ['2027-01-07', 'Yesterday'],
  ['2027-01-09', 'Tomorrow'],
  ['2027-01-10', 'Sun 10 Jan'],
  ['2026-12-31', '31 Dec 2026'],
])('on Friday 8 January, %s is called %s', (day, name) => {
  expect(nameDay(day, '2027-01-08')).toBe(name);
});

test.each([
  ['2027-01-08T12:03:00Z', 'Just now'],
  ['2027-01-08T11:59:01Z', 'Just now'],
  ['2027-01-08T11:49:00Z', '11 min ago'],
  ['2027-01-08T10:00:00Z', '2 h ago'],
  ['2027-01-08T09:55:00Z', '2 h 5 min ago'],
  ['2027-01-05T11:00:00Z', '3 d ago'],
])('at noon, %s is %s', (since, age) => {
  expect(formatAge(since, '2027-01-08T12:00:00Z')).toBe(age);
});
