import moment from 'moment';
import type {DateKey} from '../types/records';

const KEY_FORMAT = 'YYYY-MM-DD';

// Keys are always written in English: another locale may change the digits.
const keyOf = (date: moment.Moment) => date.locale('en').format(KEY_FORMAT);

/** The local date at an instant, given in milliseconds or as an ISO string. */
export function dateKeyAt(instant: number | string): DateKey {
  return keyOf(moment(new Date(instant)));
}

export function addDays(date: DateKey, days: number): DateKey {
  return keyOf(moment.utc(Date.parse(date)).add(days, 'days'));
}

/** Days since 1 January 1970. */
export function dayNumber(date: DateKey): number {
  return moment.duration(Date.parse(date)).asDays();
}

export function msUntilMidnight(now: number): number {
  return moment(now).add(1, 'day').startOf('day').diff(now);
}
