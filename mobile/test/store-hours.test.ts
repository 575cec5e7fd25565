import { asTimeOfDay } from '../src/features/stores/hours';

test.each([
  ['08:30', '08:30'],
  [' 8.30 ', '08:30'],
  ['830', '08:30'],
  ['2215', '22:15'],
  ['10 PM', '22:00'],
  ['12am', '00:00'],
  ['12:15pm', '12:15'],
  ['24:00', '00:00'],
  ['8', '8'],
  ['10', '10'],
  ['13pm', '13pm'],
  ['25:00', '25:00'],
])('the time %j is read as %j', (typed, read) => {
  expect(asTimeOfDay(typed)).toBe(read);
});
