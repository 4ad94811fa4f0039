import { randomInt, randomLcg } from 'd3-random';
import { buildHierarchy } from '../../src/roads/hierarchy/hierarchy.ts';

/** A grid with missing, doubled and long links, so it has dead ends, islands and parallel edges. */
export function createRandomGraph(seed: number, sideLength = 14) {
  const random = randomLcg(seed);
  const nodeCount = sideLength ** 2;
  const pickNode = randomInt.source(random)(nodeCount);
  const edgeHead = [];
  for (let node = 0; node < nodeCount; node++) {
    const links = [
      [node + 1, 0.7],
      [node + sideLength, 0.7],
      [node + 1, 0.05],
      [pickNode(), 0.03],
    ];
    for (const [neighbor, probability] of links) {
      if (neighbor < nodeCount && neighbor !== node && random() < probability) {
        edgeHead.push(neighbor, node);
      }
    }
  }
  const nodeLat = Array.from({ length: nodeCount }, (_, node) => Math.floor(node / sideLength));
  const nodeLon = Array.from({ length: nodeCount }, (_, node) => node % sideLength);
  const hierarchy = buildHierarchy({ nodeLat, nodeLon, edgeHead });
  return { graph: { nodeCount, headNode: new Uint32Array(edgeHead), hierarchy }, random, pickNode };
}
