import {useNavigation} from '@react-navigation/native';
import {useCallback, useSyncExternalStore} from 'react';
import type {Learner} from '../types/records';
import {useServices} from './useServices';

/** A screen under the top one sits still, and catches up when it is uncovered. */
export function useLearner(): Learner {
  const {store} = useServices();
  const navigation = useNavigation();
  const subscribe = useCallback(
    (notify: () => void) => {
      const stops = [
        store.subscribe(() => navigation.isFocused() && notify()),
        navigation.addListener('focus', notify),
      ];
      return () => stops.forEach(stop => stop());
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, () => store.get().learner);
}
