import type {ClockPicture} from '../../../types/pictures';
import {times} from '../../../utils/lists';
import {CANVAS_WIDTH, disc, label, type Drawing, type Stroke} from './drawing';

const HOURS = 9;
const RADIUS = 86;
const CENTRE = {x: CANVAS_WIDTH / 2, y: RADIUS + 2};

function towards(hour: number, distance: number) {
  const angle = (2 * Math.PI * hour) / HOURS;
  return {
    x: CENTRE.x + distance * Math.sin(angle),
    y: CENTRE.y - distance * Math.cos(angle),
  };
}

export function drawClock({hands}: ClockPicture): Drawing {
  return {
    height: 2 * RADIUS + 34,
    strokes: [
      disc(CENTRE, RADIUS, 'inkSoft', 0.06),
      ...times(HOURS, i =>
        label(i + 1, towards(i + 1, RADIUS - 17), 'ink', 18),
      ),
      ...hands.flatMap(({hour, label: text, ink}): Stroke[] => {
        const tip = towards(hour, RADIUS - 32);
        return [
          {path: `M${CENTRE.x} ${CENTRE.y}L${tip.x} ${tip.y}`, tone: ink},
          disc(towards(hour, RADIUS - 17), 13, ink, 0.16),
          label(text, towards(hour, RADIUS + 24), ink, 18),
        ];
      }),
      disc(CENTRE, 3, 'ink'),
    ],
  };
}
