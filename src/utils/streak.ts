import type {DateKey, Streak} from '../types/records';
import {dayNumber} from './dates';

export const NO_STREAK: Streak = {current: 0, longest: 0, lastDate: null};

/** A lapsed streak shows as 0 but is not saved so: the clock may be wrong. */
export function shownStreak({current, lastDate}: Streak, today: DateKey) {
  return lastDate && dayNumber(today) - dayNumber(lastDate) <= 1 ? current : 0;
}

function daysInARow(date: DateKey, doneBefore: DateKey[]): number {
  const done = new Set(doneBefore.map(dayNumber));
  let count = 1;
  while (done.has(dayNumber(date) - count)) {
    count++;
  }
  return count;
}

/** The streak once the Daily Challenge of `date` has been completed. */
export function streakAfter(
  streak: Streak,
  date: DateKey,
  doneBefore: DateKey[],
): Streak {
  const reach = (current: number): Streak => ({
    current,
    longest: Math.max(streak.longest, current),
    lastDate: date,
  });
  if (streak.lastDate === null) {
    return reach(1);
  }
  const daysOn = dayNumber(date) - dayNumber(streak.lastDate);
  if (daysOn > 0) {
    return reach(daysOn === 1 ? streak.current + 1 : 1);
  }
  if (daysOn === 0 || doneBefore.includes(date)) {
    return streak;
  }
  // Either the clock is behind now or it was ahead before. Neither may cost
  // the streak, nor freeze it until the later date comes round.
  const counted = daysInARow(date, doneBefore);
  return counted > streak.current ? reach(counted) : streak;
}

/** Replays the dates in the order in which they were first completed. */
export function streakFrom(dates: DateKey[]): Streak {
  return dates.reduce(
    (streak, date, i) => streakAfter(streak, date, dates.slice(0, i)),
    NO_STREAK,
  );
}
