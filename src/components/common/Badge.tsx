import {View} from 'react-native';
import {TARGET} from '../../config/scales';
import {useLook} from '../../hooks/useLook';
import {shapes} from './surfaces';
import {Text} from './Text';

interface BadgeProps {
  text: string;
  size?: number;
}

/** A technique's round icon. */
export function Badge({text, size = TARGET}: BadgeProps) {
  const {palette, zoom} = useLook();
  const side = size * zoom;
  const disc = {
    width: side,
    height: side,
    backgroundColor: palette.well,
    borderColor: palette.action,
  };
  return (
    <View aria-hidden style={[shapes.round, shapes.centred, disc]}>
      <Text size={Math.round(side * 0.37)} weight="bold" tone="action">
        {text}
      </Text>
    </View>
  );
}
