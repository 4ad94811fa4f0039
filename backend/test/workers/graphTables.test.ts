import { expect, test } from 'vitest';
import { getGraphTables, setGraphTables } from '../../src/workers/graphTables.ts';
import { importGridGraph } from '../routing/gridGraph.ts';

test('posted tables equal those that a worker would compute', async () => {
  const graph = await importGridGraph();
  expect(structuredClone(getGraphTables(graph))).toEqual(getGraphTables(structuredClone(graph)));
});

test('a worker computes none of the tables that it was sent', async () => {
  const graph = await importGridGraph();
  const sentTables = getGraphTables(graph);
  const workerGraph = structuredClone(graph);
  setGraphTables(workerGraph, sentTables);
  const recomputedTables = Object.entries(getGraphTables(workerGraph)).filter(
    ([name, table]) => table !== sentTables[name],
  );
  expect(recomputedTables).toEqual([]);
});
