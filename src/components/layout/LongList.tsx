import type {ReactElement} from 'react';
import {SPACE} from '../../config/scales';
import {useLook} from '../../hooks/useLook';
import {Later} from './Later';

/** In one pane, a list starts under the screen's own cards. */
const SHARE_OF_ONE_PANE = 0.6;

interface LongListProps {
  children: ReactElement[];
}

/** The rows that fit in the window come first, and the others just after. */
export function LongList({children}: LongListProps) {
  const {height, isWide, target, gap} = useLook();
  const room = height * (isWide ? 1 : SHARE_OF_ONE_PANE);
  const inView = Math.ceil(room / (target + SPACE.xl + gap));
  return (
    <>
      {children.slice(0, inView)}
      <Later>{children.slice(inView)}</Later>
    </>
  );
}
