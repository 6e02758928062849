import Bar from 'react-native-progress/Bar';
import type {Tone} from '../../config/palettes';
import {useLook} from '../../hooks/useLook';

interface MeterProps {
  /** From 0 to 1. */
  progress: number;
  width: number;
  height: number;
  tone?: Tone;
}

export function Meter({tone = 'action', ...rest}: MeterProps) {
  const {palette} = useLook();
  return (
    <Bar
      animated={false}
      borderWidth={0}
      borderRadius={rest.height / 2}
      color={palette[tone]}
      unfilledColor={palette.edge}
      {...rest}
    />
  );
}
