import { useTranslation } from 'react-i18next';
import type { StructureFilter } from '../../../shared/navigation/stack';
import { FilterChips } from '../../../shared/records';
import type { StructureList } from '../hooks/useStructureList';

const FILTERS: StructureFilter[] = ['all', 'unbound', 'restricted', 'highRisk'];

/** Offers only the filters that have a match. */
export function StructureFilters({ list }: { list: StructureList }) {
  const { t } = useTranslation('structures');
  const { filter, matchesByFilter } = list;
  const options = FILTERS.filter(
    value => value === 'all' || value === filter || matchesByFilter[value].length > 0,
  ).map(value => ({
    value,
    label: t(`filters.${value}`, { count: matchesByFilter[value].length }),
  }));
  if (options.length === 1) {
    return null;
  }
  return <FilterChips options={options} value={filter} onChange={list.setFilter} />;
}
