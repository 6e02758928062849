import {memo} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {DURATIONS} from '../../config/motion';
import {useLook} from '../../hooks/useLook';
import {keyframes, useTimeline} from '../../hooks/useTimeline';
import {times} from '../../utils/lists';
import {seededRandom} from '../../utils/random';

const TONES = ['action', 'first', 'second', 'star', 'good'] as const;

export const PaperShower = memo(function Scraps() {
  const {palette, height, isStill} = useLook();
  const timeline = useTimeline(DURATIONS.confetti);
  const random = seededRandom(1);

  function scrap(i: number) {
    const start = random.int(0, 25) / 100;
    const turn = `${random.int(-540, 540)}deg`;
    const pose = {
      left: `${random.int(3, 95)}%` as const,
      backgroundColor: palette[random.pick(TONES)],
      opacity: keyframes(timeline, [0.7, 1], [1, 0]),
      transform: [
        {
          translateY: keyframes(
            timeline,
            [start, 0],
            [1, (height * random.int(35, 70)) / 100],
          ),
        },
        {
          rotate: timeline.interpolate({
            inputRange: [0, 1],
            outputRange: ['0deg', turn],
          }),
        },
      ],
    };
    return <Animated.View key={i} style={[styles.scrap, pose]} />;
  }
  return (
    !isStill && (
      <View aria-hidden style={styles.air}>
        {times(20, scrap)}
      </View>
    )
  );
});

const styles = StyleSheet.create({
  air: {...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none'},
  scrap: {
    position: 'absolute',
    top: -20,
    width: 9,
    height: 14,
    borderRadius: 3,
  },
});
