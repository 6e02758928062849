import type {ReactNode} from 'react';
import {
  Animated,
  Easing,
  Pressable,
  useAnimatedValue,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {DURATIONS} from '../../config/motion';
import {useLook} from '../../hooks/useLook';
import {useServices} from '../../hooks/useServices';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface SpringyProps extends Omit<
  PressableProps,
  'style' | 'children'
> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The one pressable: it gives under the thumb and springs back. */
export function Springy({style, ...rest}: SpringyProps) {
  const {nativeDriver} = useServices();
  const {isStill} = useLook();
  const give = useAnimatedValue(1);
  const settleAt = (toValue: number, duration: number) =>
    Animated.timing(give, {
      toValue,
      duration,
      easing: Easing.out(Easing.back(2)),
      useNativeDriver: nativeDriver,
    }).start();

  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => settleAt(isStill ? 0.7 : 0.96, DURATIONS.press)}
      onPressOut={() => settleAt(1, DURATIONS.release)}
      style={[style, isStill ? {opacity: give} : {transform: [{scale: give}]}]}
      {...rest}
    />
  );
}
