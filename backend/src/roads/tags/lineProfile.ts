import { GROUND_LEVEL, parseLevel } from './level.ts';
import { getText, isTagSet, type Tags } from './tags.ts';

/** A way that is not a road, but can pass over one or give its name to a road bridge. */
export interface LineProfile {
  kind: 'railway' | 'path' | 'waterway' | 'pipeline' | 'structure';
  name: string | null;
  level: number;
  /** A working railway that crosses a road at no shared node may be above it, whatever its tags. */
  isHeavyRail: boolean;
}

const HEAVY_RAILWAYS = ['rail', 'narrow_gauge', 'preserved'];
const PATHS = ['footway', 'cycleway', 'path', 'bridleway', 'pedestrian', 'steps', 'corridor'];
const WATERWAYS = ['river', 'stream', 'canal'];

function parseElevatedKind(tags: Tags): LineProfile['kind'] | null {
  if (tags.railway !== undefined) {
    return ['proposed', 'razed', 'dismantled'].includes(tags.railway) ? null : 'railway';
  }
  if (PATHS.includes(tags.highway ?? '')) {
    return 'path';
  }
  if (tags.man_made === 'pipeline') {
    return 'pipeline';
  }
  // `man_made=bridge` is the outline of a deck whose ways are mapped as well.
  if (tags.man_made === 'bridge' || tags.highway === 'proposed') {
    return null;
  }
  const isSpan =
    isTagSet(tags.bridge) || tags.building === 'bridge' || tags.man_made === 'goods_conveyor';
  return isSpan ? 'structure' : null;
}

function parseGroundKind(tags: Tags): LineProfile['kind'] | null {
  if (HEAVY_RAILWAYS.includes(tags.railway ?? '') || tags.railway === 'light_rail') {
    return 'railway';
  }
  if (PATHS.includes(tags.highway ?? '')) {
    return tags.footway === 'sidewalk' || tags.footway === 'crossing' ? null : 'path';
  }
  return WATERWAYS.includes(tags.waterway ?? '') && tags.name ? 'waterway' : null;
}

export function parseLineProfile(tags: Tags): LineProfile | null {
  const level = parseLevel(tags);
  const kind = level > GROUND_LEVEL ? parseElevatedKind(tags) : parseGroundKind(tags);
  if (kind === null || isTagSet(tags.tunnel)) {
    return null;
  }
  const name = kind === 'waterway' ? getText(tags.name) : null;
  return { kind, name, level, isHeavyRail: HEAVY_RAILWAYS.includes(tags.railway ?? '') };
}
