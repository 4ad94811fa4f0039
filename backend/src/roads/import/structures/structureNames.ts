import type { CrossedObject } from '../findCrossings.ts';

const BRIDGE_WORD = /\b(bridge|viaduct|overpass|overbridge|flyover|causeway)$/i;
const TUNNEL_WORD = /\b(tunnel|underpass)$/i;

const UNNAMED_OBJECTS: Record<CrossedObject['kind'], string> = {
  waterway: 'a waterway',
  railway: 'the railway',
  road: 'a road bridge',
  path: 'a footbridge',
  pipeline: 'a pipeline',
  structure: 'an overhead structure',
};

/** "Mill Road ford", or "Ford" on a road with no name. */
export function nameAfterRoad(roadLabel: string | null, noun: string): string {
  return roadLabel ? `${roadLabel} ${noun}` : noun[0].toUpperCase() + noun.slice(1);
}

export function nameBridge(roadLabel: string | null, spannedObjects: CrossedObject[]): string {
  if (roadLabel && BRIDGE_WORD.test(roadLabel)) {
    return roadLabel;
  }
  const spanned =
    spannedObjects.find(({ kind }) => kind === 'waterway') ??
    spannedObjects.find(({ kind, name }) => kind === 'road' && name && name !== roadLabel) ??
    spannedObjects.find(({ kind }) => kind === 'railway');
  const name = nameAfterRoad(roadLabel, 'bridge');
  return spanned ? `${name} over ${spanned.name ?? UNNAMED_OBJECTS[spanned.kind]}` : name;
}

export function nameTunnel(roadLabel: string | null): string {
  return roadLabel && TUNNEL_WORD.test(roadLabel) ? roadLabel : nameAfterRoad(roadLabel, 'tunnel');
}

export function nameUnderpass(roadLabel: string | null, upperObjects: CrossedObject[]): string {
  const upper = upperObjects.find(({ name }) => name !== null) ?? upperObjects[0];
  return `${roadLabel ?? 'Road'} under ${upper.name ?? UNNAMED_OBJECTS[upper.kind]}`;
}
