import fc from 'fast-check';
import {addDays, dateKeyAt, msUntilMidnight} from '../../src/utils/dates';
import {times} from '../../src/utils/lists';
import {streakFrom} from '../../src/utils/streak';

const currentAfter = days =>
  streakFrom(days.map(day => addDays('2027-03-20', day))).current;
const TEN_DAYS = times(10, i => i + 1);

test.each([
  ['back a day, corrected next day', [9, 11], 11],
  ['back 30 days, corrected next day', [-20, 11], 11],
  [
    'forward a year, corrected, 20 more days',
    [375, ...times(20, i => 11 + i)],
    30,
  ],
  ['flipping between yesterday and today', times(10, i => 9 + (i % 2)), 10],
  ['a date repeated at the date line', [10, 11], 11],
  ['a date skipped at the date line', [12], 1],
])('after ten days, %s', (_, days, current) => {
  expect(currentAfter([...TEN_DAYS, ...days])).toBe(current);
});

test('an earlier date never lowers the streak, which never exceeds the dates played', () => {
  const days = fc.array(fc.integer({min: 0, max: 12}), {
    minLength: 1,
    maxLength: 25,
  });
  fc.assert(
    fc.property(days, fc.nat(12), (played, back) => {
      const dates = played.map(day => addDays('2027-03-20', day));
      const before = streakFrom(dates);
      const all = [...dates, addDays(before.lastDate, -back)];
      expect(streakFrom(all).current).toBeGreaterThanOrEqual(before.current);
      expect(streakFrom(all).longest).toBeLessThanOrEqual(new Set(all).size);
    }),
    {seed: 3, numRuns: 500},
  );
});

test('dates are local, and days need not be 24 hours long', () => {
  expect(dateKeyAt('2027-06-01T23:30:00Z')).toBe('2027-06-02');
  expect(msUntilMidnight(Date.parse('2027-03-28T00:00'))).toBe(23 * 3_600_000);
  expect(msUntilMidnight(Date.parse('2027-10-31T00:00'))).toBe(25 * 3_600_000);
});
