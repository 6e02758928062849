import {useNavigation} from '@react-navigation/native';
import {useDeferredValue, type ReactNode} from 'react';
import {LookContext, useLook} from '../../hooks/useLook';

interface CoveredLookProps {
  children: ReactNode;
}

/** A new theme or size reaches the top screen first, and those under it just after. */
export function CoveredLook({children}: CoveredLookProps) {
  const look = useLook();
  const lateLook = useDeferredValue(look);
  const isOnTop = useNavigation().isFocused();
  return (
    <LookContext value={isOnTop ? look : lateLook}>{children}</LookContext>
  );
}
