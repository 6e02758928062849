import {useDeferredValue, type ReactNode} from 'react';

interface LaterProps {
  children: ReactNode;
}

/** Draws what starts out of sight just after the rest of a screen has appeared. */
export function Later({children}: LaterProps) {
  return useDeferredValue(children, null);
}
