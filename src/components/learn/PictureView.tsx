import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Path, Rect, Text as SvgText} from 'react-native-svg';
import type {Palette} from '../../config/palettes';
import {FONTS} from '../../config/scales';
import {useLook} from '../../hooks/useLook';
import type {Picture} from '../../types/pictures';
import {CARD_INSET} from '../common/Card';
import {shapes} from '../common/surfaces';
import {drawArea} from './pictures/area';
import {drawBalance} from './pictures/balance';
import {drawClock} from './pictures/clock';
import {drawCounters} from './pictures/counters';
import {CANVAS_WIDTH, type Drawing, type Stroke} from './pictures/drawing';
import {drawNumberLine} from './pictures/numberLine';

interface PictureViewProps {
  picture: Picture;
}

function draw(picture: Picture): Drawing {
  switch (picture.kind) {
    case 'area':
      return drawArea(picture);
    case 'line':
      return drawNumberLine(picture);
    case 'counters':
      return drawCounters(picture);
    case 'balance':
      return drawBalance(picture);
    case 'clock':
      return drawClock(picture);
  }
}

function paint({tone, ...stroke}: Stroke, key: number, palette: Palette) {
  const colour = palette[tone];
  if ('path' in stroke) {
    const pen = {
      strokeWidth: 2.5,
      strokeLinecap: 'round',
      strokeLinejoin: 'round',
    } as const;
    return (
      <Path key={key} d={stroke.path} stroke={colour} fill="none" {...pen} />
    );
  }
  if ('text' in stroke) {
    const {text, x, y, fontSize} = stroke;
    const font = {
      fontSize,
      fontFamily: FONTS.bold,
      textAnchor: 'middle',
    } as const;
    return (
      <SvgText key={key} x={x} y={y + fontSize * 0.35} fill={colour} {...font}>
        {text}
      </SvgText>
    );
  }
  return (
    <Rect key={key} fill={colour} stroke={colour} strokeWidth={2} {...stroke} />
  );
}

export function PictureView({picture}: PictureViewProps) {
  const {t} = useTranslation();
  const {palette, paneWidth, height: room} = useLook();
  const {height, strokes} = draw(picture);
  const scale = Math.min(
    (paneWidth - CARD_INSET) / CANVAS_WIDTH,
    (room * 0.55) / height,
  );
  return (
    <View
      accessible
      role="img"
      aria-label={t(`why.pictures.${picture.kind}`)}
      style={shapes.centred}>
      <Svg
        width={CANVAS_WIDTH * scale}
        height={height * scale}
        viewBox={`0 0 ${CANVAS_WIDTH} ${height}`}>
        {strokes.map((stroke, i) => paint(stroke, i, palette))}
      </Svg>
    </View>
  );
}
