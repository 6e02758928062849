import {AppState} from 'react-native';
import uuid from 'react-native-uuid';
import type {Services} from '../types/services';
import {MAX_SEED} from '../utils/random';

export const systemServices: Pick<
  Services,
  'now' | 'newId' | 'newSeed' | 'onForegroundChange'
> = {
  now: () => Date.now(),
  newId: () => uuid.v4(),
  newSeed: () => Math.floor(Math.random() * (MAX_SEED + 1)),
  onForegroundChange(listener) {
    const subscription = AppState.addEventListener('change', state =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
