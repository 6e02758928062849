import {useCallback, useEffect, useState} from 'react';
import type {Clip} from '../types/services';
import {useForeground} from './useForeground';
import {useServices} from './useServices';
import {useSetting} from './useSetting';

export function useClips(): (clip: Clip) => void {
  const {sounds, store} = useServices();
  return useCallback(
    clip => {
      if (store.get().learner.settings.soundOn) {
        sounds.play(clip);
      }
    },
    [sounds, store],
  );
}

/** iOS replays a loaded clip after a phone call, so idle clips are let go. */
export function useLoadedClips() {
  const {sounds} = useServices();
  const [soundOn] = useSetting('soundOn');
  const [inForeground, setInForeground] = useState(true);
  useForeground(setInForeground);
  useEffect(() => {
    if (!soundOn || !inForeground) {
      return undefined;
    }
    sounds.load();
    return () => sounds.release();
  }, [sounds, soundOn, inForeground]);
}
