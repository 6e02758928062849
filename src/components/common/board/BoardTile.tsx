import {useTranslation} from 'react-i18next';
import {Animated, StyleSheet} from 'react-native';
import type {Palette} from '../../../config/palettes';
import {BORDER} from '../../../config/scales';
import {useLook} from '../../../hooks/useLook';
import {keyframes} from '../../../hooks/useTimeline';
import {shapes} from '../surfaces';
import {Text} from '../Text';
import {typeset} from '../typeset';
import type {Actor, Period} from './choreography';
import type {Geometry} from './geometry';

interface BoardTileProps {
  actor: Actor;
  geometry: Geometry;
  timeline: Animated.Value;
}

/** Slow, quick, slow. The native driver takes no easing inside an interpolation. */
const GLIDE = [1, 0.9, 0.65, 0.35, 0.1, 0];

function glide(
  timeline: Animated.Value,
  [start, end]: Period,
  distance: number,
) {
  const beat = (end - start) / (GLIDE.length - 1);
  return keyframes(
    timeline,
    ...GLIDE.map((left, i): [number, number] => [
      start + i * beat,
      left * distance,
    ]),
  );
}

function coloursOf({tile, isLit}: Actor, palette: Palette) {
  const ink = palette[tile.ink];
  switch (tile.look) {
    case 'mark':
      return styles.mark;
    case 'slot':
      return [styles.slot, {borderColor: palette.edge}];
    case 'number':
      return {
        backgroundColor: palette.well,
        borderColor: isLit ? ink : palette.edge,
      };
    default:
      return {backgroundColor: ink, borderColor: ink};
  }
}

export function BoardTile({actor, geometry, timeline}: BoardTileProps) {
  const {t} = useTranslation();
  const {palette} = useLook();
  const {tile, journey, appears, leaves} = actor;
  const {x, y, width, height, fontSize} = geometry.boxOf(tile);
  const start = geometry.boxOf(journey?.from ?? tile);
  const fade = appears ?? leaves;
  const isSolid = tile.look === 'badge' || tile.look === 'answer';

  return (
    <Animated.View
      style={[
        styles.tile,
        shapes.centred,
        coloursOf(actor, palette),
        {
          left: x - width / 2,
          top: y - height / 2,
          width,
          height,
          borderRadius: height * 0.27,
        },
        fade && {
          opacity: keyframes(
            timeline,
            [fade[0], leaves ? 1 : 0],
            [fade[1], leaves ? 0 : 1],
          ),
        },
        journey && {
          transform: [
            {translateX: glide(timeline, journey.during, start.x - x)},
            {translateY: glide(timeline, journey.during, start.y - y)},
          ],
        },
      ]}>
      {tile.look !== 'slot' && (
        <Text
          size={fontSize}
          weight="bold"
          numberOfLines={1}
          tone={isSolid ? 'card' : tile.look === 'mark' ? 'inkSoft' : tile.ink}>
          {typeset(t, tile.text)}
        </Text>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  tile: {position: 'absolute', borderWidth: BORDER},
  mark: {borderWidth: 0},
  slot: {borderStyle: 'dashed'},
});
