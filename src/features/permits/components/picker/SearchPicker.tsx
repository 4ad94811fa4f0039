import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, EmptyState, SearchField } from '../../../../shared/components';
import { useDebouncedRequest } from '../../../../shared/hooks/useDebouncedRequest';
import { useAppNavigation } from '../../../../shared/navigation/stack';
import { useSearch } from '../../../../shared/search/useSearch';
import { getStructureText } from '../../utils/describeStructure';
import { removeDuplicates } from '../../utils/resolveList';
import { MapFailureNotice } from './MapFailureNotice';
import { PickerList } from './PickerList';
import { MAP_REQUEST_DELAY_MS, type PickerProps } from './pickerProps';
import { StructureOption } from './StructureOption';

const MIN_MAP_QUERY_LENGTH = 2;

export function SearchPicker({ fleetStructures, searchMap, selection }: PickerProps) {
  const { t } = useTranslation(['permits', 'forms']);
  const navigation = useAppNavigation();
  const [query, setQuery] = useState('');
  // Structures chosen on the map or from a list come first, and stay in position when unticked.
  const [initiallySelected] = useState(selection.structures);
  const mapQuery = query.trim();

  const request = useMemo(
    () => (mapQuery.length >= MIN_MAP_QUERY_LENGTH ? () => searchMap({ query: mapQuery }) : null),
    [searchMap, mapQuery],
  );
  const { data, error, isLoading, retryRequest } = useDebouncedRequest(
    request,
    MAP_REQUEST_DELAY_MS,
  );
  const mapMatches = request && error === undefined ? data : undefined;
  const knownStructures = useMemo(
    () => [...initiallySelected, ...fleetStructures],
    [initiallySelected, fleetStructures],
  );
  const knownMatches = useSearch(knownStructures, getStructureText, query);
  const matches = useMemo(
    () => removeDuplicates([...knownMatches, ...(mapMatches ?? [])]),
    [knownMatches, mapMatches],
  );

  const emptyState = request ? (
    <EmptyState
      icon="magnify"
      title={t('forms:list.noMatch')}
      message={t('picker.noMatchHint')}
      action={{
        label: t('picker.addStructure'),
        onPress: () => navigation.navigate('StructureForm'),
      }}
    />
  ) : (
    <EmptyState icon="bridge" title={t('picker.emptyTitle')} message={t('picker.emptyMessage')} />
  );

  return (
    <PickerList
      data={matches}
      keyExtractor={structure => structure.id}
      renderItem={({ item }) => <StructureOption structure={item} selection={selection} />}
      ListHeaderComponent={
        <Column>
          <SearchField
            accessibilityLabel={t('picker.search')}
            value={query}
            onChangeText={setQuery}
            isLoading={isLoading}
          />
          {error !== undefined && <MapFailureNotice onRetry={retryRequest} />}
        </Column>
      }
      ListEmptyComponent={isLoading ? null : emptyState}
    />
  );
}
