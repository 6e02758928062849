import {TECHNIQUE_IDS, type TechniqueId} from '../types/curriculum';

/** From 1. */
export function orderOf(id: TechniqueId): number {
  return TECHNIQUE_IDS.indexOf(id) + 1;
}

export function techniqueAfter(id: TechniqueId): TechniqueId | undefined {
  return TECHNIQUE_IDS[orderOf(id)];
}
