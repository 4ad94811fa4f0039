import { describe, expect, it } from 'vitest';
import { isLineUnmatched } from '../../../src/restrictions/index.ts';
import { createRestrictedMap, drawLine, ONE_WAY } from '../../support/restrictedMap.ts';
import { drawDividedRoad, drawFlyover, drawRoad } from '../maps.ts';

function matchLines(drawnMap, ...lines) {
  return createRestrictedMap(drawnMap, { segments: lines.map(along => ({ along })) });
}

function banLine(drawnMap, along) {
  return createRestrictedMap(drawnMap, { segments: [{ along, prohibited: true }] });
}

function drawOffsetLine(offsetM) {
  const drawing = `
    1---------2
    A---------B`;
  return { drawing, cellM: [100, offsetM], ways: { AB: {} } };
}

describe('an approved line', () => {
  it.each(['12', '21'])('matches both directions of a road 23 m away when drawn %s', async line => {
    const map = await matchLines(drawOffsetLine(23), line);
    expect([map.measureOffNetworkM('AB'), map.measureOffNetworkM('BA')]).toEqual([0, 0]);
  });

  it('does not match a road 28 m away', async () => {
    const map = await matchLines(drawOffsetLine(28), '12');
    expect(map.measureOffNetworkM('AB')).toBe(1000);
  });

  it.each([
    [23, false],
    [28, true],
  ])('%i m from the road is flagged: %s', async (offsetM, expected) => {
    const map = await matchLines(drawOffsetLine(offsetM));
    expect(isLineUnmatched(map.graph, drawLine(map, '12'))).toBe(expected);
  });

  it('covers only its own part of an edge', async () => {
    const map = await matchLines({ ...drawRoad(), ways: { AD: {} } }, '21');
    expect(map.drivePath('DA').offNetworkSpans).toEqual([
      { name: 'AD Road', startM: 0, endM: expect.closeTo(450, -1) },
      { name: 'AD Road', startM: expect.closeTo(800, -1), endM: expect.closeTo(900, -1) },
    ]);
  });

  it('measures the off-network part of a partly driven edge', async () => {
    const map = await matchLines({ ...drawRoad(), ways: { AD: {} } }, '21');
    expect(map.getRules().getOffNetworkM(map.getDirectedEdge('DA'), 400, 700)).toBeCloseTo(50, -1);
  });

  it('joins the line that continues it on the same edge', async () => {
    const map = await matchLines({ ...drawRoad(), ways: { AD: {} } }, 'A1', 'D1');
    expect(map.drivePath('AD').offNetworkSpans).toEqual([]);
  });

  it('stays on the through road where a side road is briefly nearer', async () => {
    const drawing = `
      A-----B-----------C-----D

      1           3           2
               E-----F`;
    const ways = { ABCD: {}, EF: { highway: 'residential' } };
    const map = await matchLines({ drawing, cellM: [20, 6], ways }, '132');
    expect([map.measureOffNetworkM('ABCD'), map.measureOffNetworkM('EF')]).toEqual([0, 120]);
  });

  it('does not approve a service lane beside its road', async () => {
    const drawing = `
      A--B--------C--D
         E--------F`;
    const ways = { ABCD: {}, BEFC: { highway: 'service' } };
    const map = await matchLines({ drawing, cellM: [50, 8], ways }, 'AD');
    expect([map.measureOffNetworkM('ABCD'), map.measureOffNetworkM('EF')]).toEqual([0, 450]);
  });

  it('follows a turn without approving the other arms of the junction', async () => {
    const drawing = `
           N
      W----X----E
           S`;
    const map = await matchLines({ drawing, cellM: [40, 200], ways: { WXE: {}, NXS: {} } }, 'WXS');
    expect([map.measureOffNetworkM('WXS'), map.measureOffNetworkM('NXE')]).toEqual([0, 400]);
  });

  it.each(['45', 'AD'])('covers both carriageways when drawn along %s', async line => {
    const map = await matchLines(drawDividedRoad(10), line);
    expect([map.measureOffNetworkM('ABCD'), map.measureOffNetworkM('EFGH')]).toEqual([0, 0]);
  });

  it('does not take an opposed frontage road for the other carriageway', async () => {
    const ways = { ABCD: ONE_WAY, EFGH: { ...ONE_WAY, highway: 'residential' } };
    const map = await matchLines({ ...drawDividedRoad(10), ways }, 'AD');
    expect(map.measureOffNetworkM('EFGH')).toBe(560);
  });

  it('covers both sides of a roundabout that it is drawn straight through', async () => {
    const drawing = `
            N
      A----W E----B
            S`;
    const ways = { AW: {}, EB: {}, WNESW: { junction: 'roundabout' } };
    const map = await matchLines({ drawing, cellM: [30, 35], ways }, 'AB');
    expect([map.measureOffNetworkM('AWNEB'), map.measureOffNetworkM('BESWA')]).toEqual([0, 0]);
  });
});

describe('a banned line', () => {
  it('does not close the road that it passes over', async () => {
    const map = await banLine(drawFlyover(), 'NQ');
    expect([map.isOpen('NOPQ'), map.isOpen('WE')]).toEqual([false, true]);
  });

  it('does not close the next road by overshooting a junction', async () => {
    const drawing = `
      A------------B1------------C
                   D`;
    const map = await banLine({ drawing, cellM: [3, 100], ways: { ABC: {}, BD: {} } }, 'AB1');
    expect([map.isOpen('AB'), map.isOpen('DBC')]).toEqual([false, true]);
  });

  it('closes its road when it is only a few meters long and spans a node', async () => {
    const drawing = 'A------------1B2------------C';
    const map = await banLine({ drawing, cellM: [3, 100], ways: { AB: {}, BC: {} } }, '1B2');
    expect(map.isOpen('ABC')).toBe(false);
  });

  it('closes a short last way that has no vertex of the line before it', async () => {
    const drawing = `
      A------------BC----D
                   E`;
    const ways = { AB: {}, BC: {}, CD: {}, BE: {} };
    const map = await banLine({ drawing, cellM: [12, 100], ways }, 'AC');
    expect([map.isOpen('EBC'), map.isOpen('CD')]).toEqual([false, true]);
  });

  it('does not close a main road that an unmapped road forks from', async () => {
    const drawing = `
      A----B--------C
                  1`;
    const map = await banLine({ drawing, cellM: [50, 200], ways: { ABC: {} } }, 'B1');
    expect(map.isOpen('ABC')).toBe(true);
  });

  it('closes both copies of a way that the map has twice', async () => {
    const map = await banLine({ drawing: 'A----B', ways: { AB: {}, BA: {} } }, 'AB');
    expect([...map.getRules().flags]).not.toContain(0);
  });
});
