import type {Settings} from '../types/records';
import {changeSettings} from '../utils/learner';
import {useObserved} from './useObserved';
import {useServices} from './useServices';

export function useSetting<Name extends keyof Settings>(name: Name) {
  const {store} = useServices();
  const value = useObserved(store, state => state.learner.settings[name]);
  const set = (chosen: Settings[Name]) =>
    store.update(changeSettings({[name]: chosen}));
  return [value, set] as const;
}
