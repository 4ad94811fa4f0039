import type { RoadLimit } from '../graph/limits.ts';
import { createBan } from './accessValue.ts';
import { splitValues, type Tags } from './tags.ts';

const GATES = [
  ...['gate', 'lift_gate', 'swing_gate', 'sliding_gate', 'sliding_beam', 'bump_gate'],
  ...['hampshire_gate', 'toll_booth', 'border_control', 'checkpoint', 'sally_port'],
];
const OPENINGS = [
  ...['no', 'none', 'entrance', 'cattle_grid', 'toll_gantry', 'height_restrictor', 'arch'],
  ...['coupure', 'kerb'],
];

function getBarrierTypes(tags: Tags): string[] {
  return tags.barrier ? splitValues(tags.barrier) : [];
}

export function isGate(tags: Tags): boolean {
  return getBarrierTypes(tags).some(type => GATES.includes(type));
}

/** The limits of a node with no access tag. A barrier of an unknown type blocks. */
export function getBarrierDefaultLimits(tags: Tags): RoadLimit[] {
  const types = getBarrierTypes(tags);
  const isRaisedKerb = types.includes('kerb') && tags.kerb === 'raised';
  if (isRaisedKerb || types.some(type => !GATES.includes(type) && !OPENINGS.includes(type))) {
    return [createBan('barrier')];
  }
  return isGate(tags) && tags.locked === 'yes' ? [createBan('local_access_only')] : [];
}

/** A height bar exists to stop trucks, so one with no height tag is taken to be too low. */
export function addImpliedBarrierHeight(tags: Tags): Tags {
  const isUnmeasuredBar =
    getBarrierTypes(tags).includes('height_restrictor') &&
    !Object.keys(tags).some(key => key.startsWith('maxheight') && key !== 'maxheight:signed');
  return isUnmeasuredBar ? { ...tags, maxheight: 'below_default' } : tags;
}
