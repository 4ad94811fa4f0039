import { expect, test } from 'vitest';
import { buildAdjacency } from '../../../src/roads/hierarchy/adjacency.ts';
import { groupRanksByNode } from '../../../src/roads/hierarchy/groupRanks.ts';
import { buildHierarchy } from '../../../src/roads/hierarchy/hierarchy.ts';
import { findBestVertexCut } from '../../../src/roads/hierarchy/vertexCut.ts';
import { createRandomGraph } from '../../support/randomGraph.ts';

test.each([1, 2, 3])('gives each node its own rank, with seed %i', seed => {
  const { nodeRank } = createRandomGraph(seed).graph.hierarchy;
  expect([...nodeRank.toSorted()]).toEqual([...nodeRank.keys()]);
});

test('keeps the arcs of a grid within a small multiple of its edges', () => {
  const { hierarchy, headNode } = createRandomGraph(4, 40).graph;
  expect(hierarchy.arcHead.length).toBeLessThan(3 * headNode.length);
});

test('orders a graph of one edge', () => {
  const { arcHead } = buildHierarchy({ nodeLat: [0, 0], nodeLon: [0, 1], edgeHead: [1, 0] });
  expect([...arcHead]).toEqual([1]);
});

test('cuts two triangles at the node that they share', () => {
  const adjacency = buildAdjacency(5, [0, 1, 0, 2, 1, 2, 2, 3, 2, 4, 3, 4]);
  expect(findBestVertexCut(adjacency, [{ sources: [0, 1], sinks: [3, 4] }])).toEqual([2]);
});

test('reroutes flow when the shortest path blocks two disjoint ones', () => {
  const shortestPath = [0, 2, 2, 3];
  const disjointPaths = [0, 5, 5, 6, 6, 4, 1, 7, 7, 8, 8, 3];
  const adjacency = buildAdjacency(9, [...shortestPath, ...disjointPaths]);
  expect(findBestVertexCut(adjacency, [{ sources: [0, 1], sinks: [3, 4] }])).toEqual([0, 1]);
});

test('groups ranks by node, and keeps each node below its parent', () => {
  const pathOfFive = buildAdjacency(5, [0, 1, 1, 2, 2, 3, 3, 4]);
  const endsFirst = Int32Array.of(0, 2, 4, 3, 1);
  expect([...groupRanksByNode(endsFirst, pathOfFive)]).toEqual([2, 3, 4, 1, 0]);
});
