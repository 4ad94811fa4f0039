import { DECK, ONE_WAY } from '../support/restrictedMap.ts';

/** A road of 900 m whose middle 100 m, BC, has `tags`. */
export function drawRoad(tags = {}) {
  return { drawing: 'A-2-----B1C-----3-D', ways: { AB: {}, BC: tags, CD: {} } };
}

/** The way NOPQ, with `upperTags`, passes over the road WE. */
export function drawFlyover(upperTags = {}) {
  return {
    drawing: `
            N

            O
            2
      W-----1-3---E

            P

            Q`,
    cellM: [15, 10],
    ways: { WE: {}, NO: upperTags, OP: { ...DECK, ...upperTags }, PQ: upperTags },
  };
}

/** ABCD runs east and EFGH west, two rows apart. */
export function drawDividedRoad(rowM, middleTags = {}) {
  const middle = { ...ONE_WAY, ...middleTags };
  return {
    drawing: `
      A-----B1C-----D
      4      2      5
      H-----G-F-----E`,
    cellM: [40, rowM],
    ways: { AB: ONE_WAY, BC: middle, CD: ONE_WAY, EF: ONE_WAY, FG: middle, GH: ONE_WAY },
  };
}
