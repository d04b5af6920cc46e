import {isUsuallyClosed} from './seasons';

test.each([
  ['2026-10-31', false],
  ['2026-11-01', true],
  ['2027-01-15', true],
  ['2027-05-31', true],
  ['2027-06-01', false],
])('a closure from November through May applies on %s: %s', (date, expected) => {
  expect(isUsuallyClosed({closedFromMonth: 11, closedThroughMonth: 5}, date)).toBe(expected);
});

test.each([
  ['2026-05-31', false],
  ['2026-06-01', true],
  ['2026-09-30', true],
  ['2026-10-01', false],
])('a closure from June through September applies on %s: %s', (date, expected) => {
  expect(isUsuallyClosed({closedFromMonth: 6, closedThroughMonth: 9}, date)).toBe(expected);
});

test('a road without closure months is open in winter', () => {
  const road = {closedFromMonth: null, closedThroughMonth: null};

  expect(isUsuallyClosed(road, '2027-01-15')).toBe(false);
});
