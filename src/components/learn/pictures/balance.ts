import type {BalancePicture, Patch} from '../../../types/pictures';
import {CANVAS_WIDTH, tile, type Drawing, type Stroke} from './drawing';

const MIDDLE = CANVAS_WIDTH / 2;
const ARM = 84;
const PAN = 148;
const PAN_TOP = 56;
const BEAM = 84;

function drawPan(weights: Patch[], x: number): Stroke[] {
  const pitch = Math.min(48, PAN / weights.length);
  const left = x - (weights.length * pitch) / 2;
  return [
    {
      path: `M${x - PAN / 2} ${PAN_TOP}h${PAN}M${x} ${PAN_TOP}V${BEAM}H${MIDDLE}`,
      tone: 'inkSoft',
    },
    ...weights.flatMap((weight, i) =>
      tile(weight, {
        x: left + i * pitch + 2,
        y: PAN_TOP - 44,
        width: pitch - 4,
        height: 40,
      }),
    ),
  ];
}

export function drawBalance({pans: [left, right]}: BalancePicture): Drawing {
  return {
    height: BEAM + 44,
    strokes: [
      {path: `M${MIDDLE} ${BEAM}l24 38h-48z`, tone: 'inkSoft'},
      ...drawPan(left, MIDDLE - ARM),
      ...drawPan(right, MIDDLE + ARM),
    ],
  };
}
