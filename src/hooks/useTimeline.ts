import {useEffect, useMemo} from 'react';
import {Animated, Easing} from 'react-native';
import {useLook} from './useLook';
import {useServices} from './useServices';

/**
 * Runs from 0 to 1 once, and afresh whenever `cue` changes. It rests at 1 if
 * the cue is false or the reader has asked for less motion.
 */
export function useTimeline(duration: number, cue: unknown = true, delay = 0) {
  const {nativeDriver} = useServices();
  const {isStill} = useLook();
  const playing = isStill ? false : cue;
  const timeline = useMemo(
    () => new Animated.Value(playing ? 0 : 1),
    [playing],
  );

  useEffect(() => {
    if (!playing) {
      return undefined;
    }
    const animation = Animated.timing(timeline, {
      toValue: 1,
      duration,
      delay,
      easing: Easing.linear,
      useNativeDriver: nativeDriver,
    });
    animation.start();
    return () => animation.stop();
  }, [timeline, playing, duration, delay, nativeDriver]);

  return timeline;
}

/** A value that passes through each [moment, value] pair of a timeline. */
export function keyframes(
  timeline: Animated.Value,
  ...frames: [number, number][]
) {
  return timeline.interpolate({
    inputRange: frames.map(([moment]) => moment),
    outputRange: frames.map(([, value]) => value),
    extrapolate: 'clamp',
  });
}
