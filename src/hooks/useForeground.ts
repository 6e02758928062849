import {useEffect, useEffectEvent} from 'react';
import {useServices} from './useServices';

export function useForeground(onChange: (inForeground: boolean) => void) {
  const {onForegroundChange} = useServices();
  const tell = useEffectEvent(onChange);
  useEffect(
    () => onForegroundChange(inForeground => tell(inForeground)),
    [onForegroundChange],
  );
}
