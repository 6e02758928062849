import type {NavigationState} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {createAdvertPacer} from '../utils/advertPacer';
import {changeSettings} from '../utils/learner';
import {useForeground} from './useForeground';
import {useServices} from './useServices';

/**
 * The one place that asks for an interstitial: on leaving Result for Technique
 * or Home. Call the result with each new navigation state.
 */
export function useInterstitials() {
  const {ads, now, store} = useServices();
  const [pacer] = useState(() =>
    createAdvertPacer({
      ads,
      now,
      lastAdAt: () => store.get().learner.settings.lastAdAt,
      setLastAdAt: lastAdAt => store.update(changeSettings({lastAdAt})),
    }),
  );
  const previous = useRef<string>(undefined);
  useForeground(pacer.cancel);

  return (state?: NavigationState) => {
    const screen = state?.routes[state.index]?.name;
    pacer.cancel();
    if (
      previous.current === 'Result' &&
      (screen === 'Technique' || screen === 'Home')
    ) {
      pacer.offer();
    }
    previous.current = screen;
  };
}
