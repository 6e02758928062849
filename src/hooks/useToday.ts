import {NavigationContext} from '@react-navigation/native';
import {useCallback, useContext, useSyncExternalStore} from 'react';
import type {DateKey} from '../types/records';
import {dateKeyAt, msUntilMidnight} from '../utils/dates';
import {useServices} from './useServices';

/** The local date, looked at again on focus, on foreground and at midnight. */
export function useToday(): DateKey {
  const {now, onForegroundChange} = useServices();
  const screen = useContext(NavigationContext);
  const subscribe = useCallback(
    (notify: () => void) => {
      let midnight = setTimeout(refresh, msUntilMidnight(now()));
      function refresh() {
        clearTimeout(midnight);
        midnight = setTimeout(refresh, msUntilMidnight(now()));
        notify();
      }
      const stops = [
        onForegroundChange(refresh),
        screen?.addListener('focus', refresh),
        () => clearTimeout(midnight),
      ];
      return () => stops.forEach(stop => stop?.());
    },
    [now, onForegroundChange, screen],
  );
  return useSyncExternalStore(subscribe, () => dateKeyAt(now()));
}
