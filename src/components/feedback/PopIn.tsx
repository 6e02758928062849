import type {ReactNode} from 'react';
import {Animated} from 'react-native';
import {DURATIONS} from '../../config/motion';
import {keyframes, useTimeline} from '../../hooks/useTimeline';

interface PopInProps {
  delay?: number;
  /** How large it is when it first appears. */
  from: number;
  children: ReactNode;
}

export function PopIn({delay, from, children}: PopInProps) {
  const timeline = useTimeline(DURATIONS.pop, true, delay);
  const overshoot = 1 + (1 - from) * 0.1;
  const pose = {
    opacity: keyframes(timeline, [0, 0], [0.4, 1]),
    transform: [
      {scale: keyframes(timeline, [0, from], [0.6, overshoot], [1, 1])},
    ],
  };
  return <Animated.View style={pose}>{children}</Animated.View>;
}
