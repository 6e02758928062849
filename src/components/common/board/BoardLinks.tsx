import Svg, {Path} from 'react-native-svg';
import {useLook} from '../../../hooks/useLook';
import type {Board} from '../../../types/board';
import {sortBy} from '../../../utils/lists';
import type {Box, Geometry} from './geometry';

interface BoardLinksProps {
  board: Board;
  geometry: Geometry;
}

function lineBetween(upper: Box, lower: Box): string {
  const foot = upper.y + upper.height / 2;
  return upper.y === lower.y
    ? `M${upper.x} ${foot}Q${(upper.x + lower.x) / 2} ${foot + upper.height * 0.9} ${lower.x} ${foot}`
    : `M${upper.x} ${foot}L${lower.x} ${lower.y - lower.height / 2}`;
}

export function BoardLinks({board, geometry}: BoardLinksProps) {
  const {palette} = useLook();
  const lines = board.links.map(link => {
    const ends = board.tiles
      .filter(({id}) => link.includes(id))
      .map(geometry.boxOf);
    const [upper, lower] = sortBy(ends, box => box.y);
    return upper && lower ? lineBetween(upper, lower) : '';
  });
  return (
    <Svg width={geometry.width} height={geometry.height}>
      <Path
        d={lines.join('')}
        fill="none"
        stroke={palette.good}
        strokeWidth={3.5}
        strokeLinecap="round"
      />
    </Svg>
  );
}
