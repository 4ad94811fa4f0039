import { describe, expect, it } from 'vitest';
import { createRandom } from '../../../../test/standIns/random.ts';
import { buildTurns } from '../../../src/roads/import/buildTurns.ts';
import { getNextTurnState, getTurnBanMask, TURN_BANNED } from '../../../src/roads/index.ts';
import { importDrawnMap } from '../../support/drawnMap.ts';
import { TRUCK } from '../tags/support.ts';

const drawing = `
      P   Q   R
      |   |   |
  A---B---C---D---E
      |
      S`;
const SPLIT_WAYS = { AB: {}, BC: {}, CD: {}, DE: {}, BP: {}, BS: {}, CQ: {}, DR: {} };

function isSequenceAllowed(graph, [first, ...others], vehicle = {}) {
  const banMask = getTurnBanMask(graph, { ...TRUCK, ...vehicle });
  let state = first;
  for (const directedEdge of others) {
    state = getNextTurnState(graph, state, directedEdge, banMask);
    if (state === TURN_BANNED) {
      return false;
    }
  }
  return true;
}

/** Returns a function that tells whether a drive such as "ABP" breaks no turn ban. */
async function importTurns(turnRestrictions, ways = SPLIT_WAYS) {
  const { graph, getDirectedEdge } = await importDrawnMap({ drawing, ways, turnRestrictions });
  return (nodeNames, vehicle) => {
    const edges = [...nodeNames]
      .slice(1)
      .map((name, index) => getDirectedEdge(nodeNames[index] + name));
    return isSequenceAllowed(graph, edges, vehicle);
  };
}

const createLeftTurn = tags => ({ from: 'AB', via: 'B', to: 'BP', tags });

describe('turn bans through a node', () => {
  it('bans the named turn and no other', async () => {
    const isAllowed = await importTurns([createLeftTurn({ restriction: 'no_left_turn' })]);
    expect(['ABP', 'ABC', 'ABS', 'CBP'].filter(drive => !isAllowed(drive))).toEqual(['ABP']);
  });

  it('bans every turn but a mandatory one', async () => {
    const isAllowed = await importTurns([createLeftTurn({ restriction: 'only_left_turn' })]);
    expect(['ABP', 'ABC', 'ABS', 'ABA'].filter(drive => isAllowed(drive))).toEqual(['ABP']);
  });

  it.each([
    { 'restriction:hgv': 'no_left_turn' },
    { type: 'restriction:hgv', restriction: 'no_left_turn' },
    { restriction: 'no_left_turn', except: 'psv;bicycle' },
    { 'restriction:conditional': 'no_left_turn @ (Mo-Fr 16:00-18:00)' },
    { 'restriction:conditional': 'no_left_turn @ (length>12)' },
  ])('binds a truck under %j', async tags => {
    expect((await importTurns([createLeftTurn(tags)]))('ABP')).toBe(false);
  });

  it.each([
    { 'restriction:bicycle': 'no_left_turn' },
    { type: 'restriction:bus', restriction: 'no_left_turn' },
    { restriction: 'no_left_turn', except: 'psv; hgv' },
    { restriction: 'no_left_turn_on_red' },
    { 'restriction:conditional': 'no_left_turn @ (length>25)' },
  ])('spares a truck under %j', async tags => {
    expect((await importTurns([createLeftTurn(tags)]))('ABP')).toBe(true);
  });

  it('binds only dangerous goods under restriction:hazmat', async () => {
    const isAllowed = await importTurns([createLeftTurn({ 'restriction:hazmat': 'no_left_turn' })]);
    expect([isAllowed('ABP'), isAllowed('ABP', { dgClass: '3' })]).toEqual([true, false]);
  });

  it('finds the named turn when the way that it enters is not split', async () => {
    const restriction = { from: 'AB', via: 'B', to: 'PBS', tags: { restriction: 'no_right_turn' } };
    const isAllowed = await importTurns([restriction], { AB: {}, PBS: {} });
    expect([isAllowed('ABP'), isAllowed('ABS')]).toEqual([true, false]);
  });

  it('counts a restriction whose ways do not meet', async () => {
    const turnRestrictions = [
      { from: 'AB', via: 'D', to: 'DR', tags: { restriction: 'no_left_turn' } },
    ];
    const { summary } = await importDrawnMap({ drawing, ways: SPLIT_WAYS, turnRestrictions });
    expect(summary).toMatchObject({ turnRestrictionCount: 0, unresolvedTurnRestrictionCount: 1 });
  });
});

describe('turn bans through ways', () => {
  const longBan = { from: 'PB', via: ['BC', 'CD'], to: 'DR', tags: { restriction: 'no_u_turn' } };
  const ways = { AB: {}, PB: {}, BC: {}, CD: {}, DE: {}, CQ: {}, DR: {} };

  it('bans the whole sequence and no part of it', async () => {
    const isAllowed = await importTurns([longBan], ways);
    expect(['PBCDR', 'PBCDE', 'ABCDR', 'QCDR'].filter(drive => !isAllowed(drive))).toEqual([
      'PBCDR',
    ]);
  });

  it('follows a via way across its own junctions', async () => {
    const isAllowed = await importTurns([{ ...longBan, via: ['DCB'] }], {
      PB: {},
      DCB: {},
      CQ: {},
      DR: {},
    });
    expect(isAllowed('PBCDR')).toBe(false);
  });

  it('keeps a ban that begins inside another', async () => {
    const innerBan = { from: 'BC', via: ['CD'], to: 'DE', tags: { restriction: 'no_straight_on' } };
    const isAllowed = await importTurns([longBan, innerBan], ways);
    expect(['PBCDR', 'PBCDE', 'ABCDR'].filter(drive => isAllowed(drive))).toEqual(['ABCDR']);
  });

  it('bans leaving a mandatory sequence at any point', async () => {
    const isAllowed = await importTurns(
      [{ ...longBan, tags: { restriction: 'only_u_turn' } }],
      ways,
    );
    expect(['PBA', 'PBCQ', 'PBCDE', 'PBCDR'].filter(drive => isAllowed(drive))).toEqual(['PBCDR']);
  });
});

describe('buildTurns', () => {
  it('rejects exactly the drives that contain a banned sequence', () => {
    const edgeCount = 2;
    const random = createRandom(6);
    const createSequence = length =>
      Array.from({ length }, () => Math.floor(random() * 2 * edgeCount));
    for (let round = 0; round < 300; round++) {
      const bans = [2, 3, 3, 4, 4, 5].map(length => ({
        directedEdges: createSequence(length),
        conditions: [],
      }));
      const graph = { edgeCount, turns: buildTurns(bans, edgeCount) };
      const drives = Array.from({ length: 20 }, () => createSequence(8));
      const expected = drives.map(
        drive => !bans.some(ban => drive.join('').includes(ban.directedEdges.join(''))),
      );
      expect(drives.map(drive => isSequenceAllowed(graph, drive))).toEqual(expected);
    }
  });

  it('loses no ban when there are more conditions than mask bits', () => {
    const bans = Array.from({ length: 40 }, (_, index) => ({
      directedEdges: [index, index + 1],
      conditions: [{ property: 'grossMassT', operator: '>', value: index + 1 }],
    }));
    const graph = { edgeCount: 30, turns: buildTurns(bans, 30) };
    expect(bans.filter(ban => isSequenceAllowed(graph, ban.directedEdges))).toEqual([]);
  });
});
