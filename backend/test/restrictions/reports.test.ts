import { describe, expect, it } from 'vitest';
import {
  compareBindings,
  formatBindingReport,
  formatMatchReport,
  measureNetworkMatch,
} from '../../src/restrictions/index.ts';
import { importDrawnMap } from '../support/drawnMap.ts';
import {
  createSegment,
  createNetworkData,
  createStructure,
  DECK,
} from '../support/restrictedMap.ts';

describe('the report of a network import', () => {
  async function formatReport(features) {
    const drawing = `
      A---------B    1
      2    3`;
    const map = await importDrawnMap({ drawing, cellM: [100, 500], ways: { AB: {} } });
    return formatMatchReport(measureNetworkMatch(map.graph, createNetworkData(map, { features })));
  }

  it('states how much matched', async () => {
    const report = await formatReport([{ along: 'AB' }, { along: 'A1' }, { along: '23' }]);
    expect(report).toContain('Matched 2.0 km of 3.0 km');
    expect(report).toContain('1 matched in full, 1 in part, 1 not at all');
  });

  it('names each ban that is on no road', async () => {
    const report = await formatReport([
      { along: 'B', name: 'Kiln Bridge', access: 'prohibited' },
      { along: '3', name: 'Quarry Bridge', access: 'prohibited' },
    ]);
    expect(report).toContain('Quarry Bridge');
    expect(report).not.toContain('Kiln Bridge');
  });
});

describe('the report of a road import', () => {
  const drawing = `
    A---B1C---D
    E---F-G---H



    I---------J`;

  async function compareWithWays(ways) {
    const before = await importDrawnMap({ drawing, cellM: [40, 30], ways: { AD: {} } });
    const after = await importDrawnMap({ drawing, cellM: [40, 30], ways });
    return compareBindings(before.graph, after.graph, {
      structures: [createStructure(before, { at: 1, name: 'Kiln Bridge' })],
      segments: [createSegment(before, { along: 'AD' })],
    });
  }

  it('lists nothing when a way is only split', async () => {
    const report = await compareWithWays({ IJ: {}, AB: {}, BD: {} });
    expect(formatBindingReport(report)).toBe('No structure or corridor moved or was lost.');
  });

  it('lists a structure that now binds another road', async () => {
    const report = await compareWithWays({ AD: {}, EF: {}, FG: DECK, GH: {} });
    expect(formatBindingReport(report)).toMatch(/moved to other roads \(1\):\n {2}"Kiln Bridge"/);
  });

  it('lists the structures and corridors of a road that is gone', async () => {
    expect(await compareWithWays({ IJ: {} })).toMatchObject({
      unboundStructureIds: ['1'],
      unmatchedSegmentIds: ['AD'],
      lostStructures: [{ id: '1' }],
      lostSegments: [{ id: 'AD' }],
    });
  });
});
