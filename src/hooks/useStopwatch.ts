import {useRef} from 'react';
import {useForeground} from './useForeground';
import {useServices} from './useServices';

/** Times practice, leaving out any time that the app spends in the background. */
export function useStopwatch() {
  const {now} = useServices();
  const watch = useRef<{bankedMs: number; since: number | null}>({
    bankedMs: 0,
    since: now(),
  });

  function read(): number {
    const {bankedMs, since} = watch.current;
    return bankedMs + Math.max(0, now() - (since ?? Infinity));
  }
  useForeground(inForeground => {
    watch.current = {bankedMs: read(), since: inForeground ? now() : null};
  });

  return {
    read,
    restart() {
      watch.current = {bankedMs: 0, since: now()};
    },
  };
}
