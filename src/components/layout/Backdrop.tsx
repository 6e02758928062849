import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useLook} from '../../hooks/useLook';
import {useServices} from '../../hooks/useServices';

// Faint ×, +, = and ÷ signs, scattered over a 400 by 860 sky.
const SIGNS = [
  'M14 178l24 18M35 174l-18 26',
  'M352 356l30-6M364 338l6 30',
  'M178 800l26-6M181 813l26-6',
  'M20 520l32 6M38 510v1M34 535v1',
  'M344 640l24 22M367 639l-22 24',
].join('');

export const Backdrop = memo(function Sky() {
  const {Gradient} = useServices();
  const {palette} = useLook();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Gradient
        top={palette.skyTop}
        bottom={palette.skyBottom}
        style={StyleSheet.absoluteFill}
      />
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 400 860"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}>
        <Path
          d={SIGNS}
          stroke={palette.ink}
          strokeOpacity={0.06}
          strokeWidth={7}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
});
