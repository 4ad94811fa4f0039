import type { Structure } from '@spanwise/core';
import { useMemo, useState } from 'react';
import type { StructureFilter } from '../../../shared/navigation/stack';
import { useSearch } from '../../../shared/search/useSearch';
import { getStructureText } from '../../permits/utils/describeStructure';

function groupByFilter(
  structures: readonly Structure[],
): Record<StructureFilter, readonly Structure[]> {
  return {
    all: structures,
    unbound: structures.filter(structure => structure.unbound),
    restricted: structures.filter(structure => structure.restricted),
    highRisk: structures.filter(structure => structure.riskLevel === 'high'),
  };
}

/** The search runs before the filter, so that changing the filter does not index the names again. */
export function useStructureList(
  structures: readonly Structure[],
  initial: { filter: StructureFilter; query: string } = { filter: 'all', query: '' },
) {
  const [query, setQuery] = useState(initial.query);
  const [selectedFilter, setFilter] = useState(initial.filter);
  const searchMatches = useSearch(structures, getStructureText, query);
  const matchesByFilter = useMemo(() => groupByFilter(searchMatches), [searchMatches]);
  // A filter empties when its last structure is edited or deleted.
  const isExhausted = query === '' && matchesByFilter[selectedFilter].length === 0;
  const filter = isExhausted ? 'all' : selectedFilter;
  return { query, setQuery, filter, setFilter, matchesByFilter, matches: matchesByFilter[filter] };
}

export type StructureList = ReturnType<typeof useStructureList>;
