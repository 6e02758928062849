import {useDeferredValue, type ReactNode} from 'react';

interface LaterProps {
  children: ReactNode;
}

/** Draws its children just after the rest of a screen, which need not wait for them. */
export function Later({children}: LaterProps) {
  return useDeferredValue(children, null);
}
