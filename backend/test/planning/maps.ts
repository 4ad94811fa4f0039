import { ONE_WAY } from '../support/restrictedMap.ts';

export const LONG_COMBINATION = { handling: 'long_combination' };

/** The direct way is PQRS, whose middle has `tags`. The bypass PUVS is 400 m longer. */
export function drawBypass(tags = {}, nodes = {}) {
  return {
    drawing: `
      O-1-P--Q--3-m-R--S-2-T
          |            |
          U-----4------V`,
    cellM: [100, 200],
    ways: { OPQ: {}, QmR: tags, RST: {}, PUVS: {} },
    nodes,
  };
}
export const DIRECT_PATH = 'PQmRS';
export const BYPASS_PATH = 'PUVS';

/** One road, whose middle, QR, has `tags`. */
export function drawOnlyRoad(tags = {}) {
  return { drawing: 'P-1--Q--3--R--2-S', cellM: [100, 100], ways: { PQ: {}, QR: tags, RS: {} } };
}

/** Carriageways 20 m apart, with a gap in the median at QV and a wide loop at the far end. */
export const DIVIDED_ROAD = {
  drawing: `
                      S



    P-1-3-Q-----R
    W-2---V-----U



                      T`,
  cellM: [60, 20],
  ways: { PQR: ONE_WAY, RSTU: ONE_WAY, UVW: ONE_WAY, QV: {} },
};

export function banTurn(from, via, to, tags = { restriction: 'no_right_turn' }) {
  return { from, via, to, tags };
}
