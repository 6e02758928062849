import type {TFunction} from 'i18next';
import type {DateKey} from '../types/records';

const NO_FIGURE = '–';

// The names come from the locale files: Hermes builds an Intl formatter through
// the system, which is slow enough to be seen at launch.
const nameAt = (names: string, index: number) => names.split(' ')[index]!;

export function weekdayLetter(t: TFunction, date: DateKey): string {
  return nameAt(t('formats.weekdayLetters'), new Date(date).getUTCDay());
}

export function dayAndMonth(t: TFunction, date: DateKey): string {
  const day = new Date(date).getUTCDate();
  const month = nameAt(t('formats.months'), new Date(date).getUTCMonth());
  return t('formats.dayAndMonth', {day, month});
}

export function secondsText(t: TFunction, ms: number | null): string {
  if (ms === null) {
    return NO_FIGURE;
  }
  const n = (Math.round(ms / 100) / 10).toFixed(1);
  return t('formats.seconds', {n: n.replace('.', t('formats.decimalMark'))});
}

export function percentText(t: TFunction, n: number | null): string {
  return n === null ? NO_FIGURE : t('formats.percent', {n});
}
