import { parseCsvFile, resolveImport } from '../../src/index.ts';

export const POINT = '-37.787,175.279';

/** Imports `file` (text or bytes) into `stored`. `structures` is the fleet after the import. */
export function importCsv(file, { region = 'NZ', stored = [], ...request } = {}) {
  const rows = parseCsvFile(Buffer.from(file));
  const structuresById = new Map(stored.map(structure => [structure.id, structure]));
  let idCount = stored.length;
  const createId = () => `structure-${++idCount}`;
  const { records, result } = resolveImport({ region, rows, ...request }, stored, createId);
  records.forEach(({ id, fields }) => structuresById.set(id, { ...fields, id }));
  return { ...result, structures: [...structuresById.values()] };
}

/** Imports one row that has a position and `cells`, under `headers`. */
export function importRow(headers, cells, region = 'NZ') {
  const point = region === 'US' ? '39.28,-76.73' : POINT;
  const { structures, rejected } = importCsv(`lat,lon,${headers}\n${point},${cells}`, { region });
  return { ...structures[0], message: rejected[0]?.message };
}
