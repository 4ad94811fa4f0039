import { describe, expect, it } from 'vitest';
import { buildManeuvers } from '../../src/directions/index.ts';
import { importDrawnMap } from '../support/drawnMap.ts';
import { createLeg } from './support.ts';

function listDirections(map, nodeNames) {
  const maneuvers = buildManeuvers(map.graph, [createLeg(map, nodeNames)]);
  return maneuvers.slice(1, -1).map(maneuver => maneuver.direction);
}

describe('a junction that needed no instruction on an earlier route', () => {
  it('has one for a route that leaves by another road', async () => {
    const map = await importDrawnMap({
      drawing: `
        A---B---C

            D`,
      ways: { ABC: {}, BD: {} },
    });
    expect([listDirections(map, 'ABC'), listDirections(map, 'ABD')]).toEqual([[], ['right']]);
  });

  it('has one for a route that turns beyond an edge too short for a bearing', async () => {
    const drawnMap = {
      drawing: `
                            F

        A-------------------BC-------------------D

                             E`,
      cellM: [2, 20],
      ways: { ABCD: {}, BF: {}, CE: {} },
    };
    const [usedMap, freshMap] = [await importDrawnMap(drawnMap), await importDrawnMap(drawnMap)];
    expect(listDirections(usedMap, 'ABCD')).toEqual([]);
    expect(buildManeuvers(usedMap.graph, [createLeg(usedMap, 'ABCE')])).toEqual(
      buildManeuvers(freshMap.graph, [createLeg(freshMap, 'ABCE')]),
    );
  });
});
