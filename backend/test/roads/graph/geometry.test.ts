import { getDistanceM } from '@spanwise/core';
import { describe, expect, it } from 'vitest';
import { findEdgesNear, getEdge, sliceEdge } from '../../../src/roads/index.ts';
import { importDrawnMap } from '../../support/drawnMap.ts';

const MAP = {
  drawing: `
    ABCDEFGHIJKLMNOPQRSTU
                     1

    X-------------------Y`,
  cellM: [100, 20],
  ways: { ABCDEFGHIJKLMNOPQRSTU: {}, XY: {} },
};

describe('findEdgesNear', () => {
  it('gives the nearest point of each edge, nearest first', async () => {
    const { graph, points, getDirectedEdge } = await importDrawnMap(MAP);
    expect(findEdgesNear(graph, points[1], 300)).toMatchObject([
      {
        edge: getEdge(getDirectedEdge('AU')),
        distanceM: expect.closeTo(20, 0),
        offsetM: expect.closeTo(1700, -1),
      },
      { edge: getEdge(getDirectedEdge('XY')), distanceM: expect.closeTo(40, 0), bearingDeg: 90 },
    ]);
  });

  it('leaves out an edge beyond the radius', async () => {
    const { graph, points } = await importDrawnMap(MAP);
    expect(findEdgesNear(graph, points[1], 30)).toHaveLength(1);
  });
});

describe('sliceEdge', () => {
  it('runs backward when the first offset is the greater', async () => {
    const { graph, points, getDirectedEdge } = await importDrawnMap(MAP);
    const slice = sliceEdge(graph, getEdge(getDirectedEdge('AU')), 250, 50);
    const offsetsM = slice.map(point => 10 * Math.round(getDistanceM(points.A, point) / 10));
    expect(offsetsM).toEqual([250, 200, 100, 50]);
  });
});
