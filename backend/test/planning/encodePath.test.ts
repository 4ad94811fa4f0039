import { encodePolyline } from '@spanwise/core';
import { beforeAll, describe, expect, it } from 'vitest';
import { encodePath } from '../../src/planning/encodePath.ts';
import { importDrawnMap } from '../support/drawnMap.ts';
import { createLeg, drawLine } from '../support/restrictedMap.ts';

let map;
beforeAll(async () => {
  map = await importDrawnMap({
    drawing: `
      A---B   E---F---G
          C---D`,
    ways: { AB: {}, EDCB: {}, EF: {}, FG: {} },
  });
});

describe('encodePath', () => {
  it.each(['ABCDEFG', 'GFEDCBA', 'EFG', 'AB'])('writes each node of %s once', nodeNames => {
    expect(encodePath(map.graph, [createLeg(map, nodeNames)])).toBe(drawLine(map, nodeNames));
  });

  it('writes a via point on a node once', () => {
    const path = [createLeg(map, 'ABCDE'), createLeg(map, 'EDCBA')];
    expect(encodePath(map.graph, path)).toBe(drawLine(map, 'ABCDEDCBA'));
  });

  it('repeats the point of a path with no length', () => {
    const path = [{ ...createLeg(map, 'AB'), endM: 0 }];
    expect(encodePath(map.graph, path)).toBe(encodePolyline([map.points.A, map.points.A]));
  });
});
