import type {Patch, Picture, Strip} from '../../types/pictures';

/**
 * A rectangle (side + p) by (side + q). Its q strip moves beside its p strip,
 * which leaves one easy rectangle and a p by q corner.
 */
export function movedStrip(side: number, p: number, q: number): Picture {
  const wide: Strip = {size: 3, label: `${side}`};
  const thin = (n: number): Strip => ({size: 1, label: `${n}`});
  const fixed: Patch = {ink: 'first'};
  const moved: Patch = {ink: 'second', label: '•'};
  const corner: Patch = {ink: 'carry', label: `${p * q}`};
  const rows = [wide, thin(q)];
  return {
    kind: 'area',
    caption: `${side + p} × ${side + q} = ${side} × ${side + p + q} + ${p * q}`,
    grids: [
      {
        rows,
        columns: [wide, thin(p)],
        patches: [
          [fixed, fixed],
          [moved, corner],
        ],
      },
      {
        rows,
        columns: [wide, thin(p), thin(q)],
        patches: [
          [fixed, fixed, moved],
          [null, corner, null],
        ],
      },
    ],
  };
}
