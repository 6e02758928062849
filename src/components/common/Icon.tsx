import {createIconSet} from '@react-native-vector-icons/common';
import {GLYPHS, type IconName} from '../../config/icons';
import type {Tone} from '../../config/palettes';
import {useLook} from '../../hooks/useLook';

const Glyph = createIconSet(GLYPHS, {
  postScriptName: 'MaterialDesignIcons',
  fontFileName: 'MaterialDesignIcons.ttf',
});

interface IconProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function Icon({name, tone = 'action', size = 24}: IconProps) {
  const {palette, zoom} = useLook();
  return (
    <Glyph aria-hidden name={name} size={size * zoom} color={palette[tone]} />
  );
}
