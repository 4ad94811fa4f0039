import type { Adjacency } from './adjacency.ts';

const UNASSIGNED = -1;
const REMOVED = -2;

/** A subgraph with its own dense node indexes. */
export interface Cell extends Adjacency {
  /** By local index: the node of the road graph. */
  nodes: Int32Array;
  /** For each projection axis, the local indexes sorted along it. */
  axisOrders: number[][];
}

interface Partition {
  /** By index in the parent cell. */
  componentIndexes: Int32Array;
  localIndexes: Int32Array;
}

function extractComponent(cell: Cell, partition: Partition, root: number, index: number): Cell {
  const { componentIndexes, localIndexes } = partition;
  const members = [root];
  const first = [0];
  const neighbors: number[] = [];
  componentIndexes[root] = index;
  for (const member of members) {
    for (let slot = cell.first[member]; slot < cell.first[member + 1]; slot++) {
      const neighbor = cell.neighbors[slot];
      if (componentIndexes[neighbor] === UNASSIGNED) {
        componentIndexes[neighbor] = index;
        localIndexes[neighbor] = members.length;
        members.push(neighbor);
      }
      if (componentIndexes[neighbor] !== REMOVED) {
        neighbors.push(localIndexes[neighbor]);
      }
    }
    first.push(neighbors.length);
  }
  return {
    first: new Int32Array(first),
    neighbors: new Int32Array(neighbors),
    nodes: new Int32Array(members.map(member => cell.nodes[member])),
    axisOrders: cell.axisOrders.map(() => []),
  };
}

/** The connected components of `cell` without the nodes at `removedIndexes`. */
export function splitCell(cell: Cell, removedIndexes: readonly number[]): Cell[] {
  const componentIndexes = new Int32Array(cell.nodes.length).fill(UNASSIGNED);
  const localIndexes = new Int32Array(cell.nodes.length);
  for (const index of removedIndexes) {
    componentIndexes[index] = REMOVED;
  }
  const partition = { componentIndexes, localIndexes };
  const components: Cell[] = [];
  for (let index = 0; index < cell.nodes.length; index++) {
    if (componentIndexes[index] === UNASSIGNED) {
      components.push(extractComponent(cell, partition, index, components.length));
    }
  }
  cell.axisOrders.forEach((order, axis) => {
    for (const index of order) {
      if (componentIndexes[index] !== REMOVED) {
        components[componentIndexes[index]].axisOrders[axis].push(localIndexes[index]);
      }
    }
  });
  return components;
}
