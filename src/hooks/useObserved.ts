import {useSyncExternalStore} from 'react';
import type {Observable} from '../utils/observable';

/** Re-renders only when the selected part changes. */
export function useObserved<T, Part>(
  source: Observable<T>,
  select: (value: T) => Part,
): Part {
  return useSyncExternalStore(source.subscribe, () => select(source.get()));
}
