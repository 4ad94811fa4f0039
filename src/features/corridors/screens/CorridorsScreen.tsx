import type { NetworkSegment } from '@spanwise/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, EmptyState, MenuRow } from '../../../shared/components';
import { useToday } from '../../../shared/hooks/useToday';
import type { ScreenProps } from '../../../shared/navigation/stack';
import { RecordListScreen, sortByName } from '../../../shared/records';
import { SearchableRows } from '../../../shared/search/SearchableRows';
import { useSearch } from '../../../shared/search/useSearch';
import { useIsManager, useRecords } from '../../../store/hooks';
import {
  getPermitItemText,
  listPermitsByFilter,
  type PermitListItem,
} from '../../permits/utils/permitList';
import { useSortedVehicles } from '../../vehicles/hooks/useSortedVehicles';
import { CorridorCard } from '../components/CorridorCard';

function getCorridorName(corridor: NetworkSegment): string {
  return corridor.source;
}

/** Current and future permits of vehicles in service. */
function useUsablePermits(): PermitListItem[] {
  const permits = useRecords('permits');
  const vehicles = useSortedVehicles();
  const today = useToday();
  return useMemo(() => {
    const { all } = listPermitsByFilter(permits, vehicles, today);
    return all.filter(({ permit, vehicle }) => permit.validTo >= today && !vehicle.archived);
  }, [permits, vehicles, today]);
}

export function CorridorsScreen({ navigation }: ScreenProps<'Corridors'>) {
  const { t } = useTranslation('corridors');
  const isManager = useIsManager();
  const segments = useRecords('networkSegments');
  const permitItems = useUsablePermits();
  const [query, setQuery] = useState('');
  const [isChoosingPermit, setIsChoosingPermit] = useState(false);
  const corridors = useMemo(() => sortByName(segments, getCorridorName), [segments]);
  const matches = useSearch(corridors, getCorridorName, query);

  function openEditor(permitId: string): void {
    setIsChoosingPermit(false);
    navigation.navigate('CorridorEditor', { permitId });
  }

  function addCorridor(): void {
    if (permitItems.length === 1) {
      openEditor(permitItems[0].id);
    } else {
      setIsChoosingPermit(true);
    }
  }

  const hasPermit = permitItems.length > 0;
  const managerMessage = t(hasPermit ? 'empty.manager' : 'empty.noPermit');
  return (
    <>
      <RecordListScreen
        items={matches}
        totalCount={corridors.length}
        renderItem={({ item }) => <CorridorCard corridor={item} />}
        search={{ label: t('search'), query, onChange: setQuery }}
        emptyState={
          <EmptyState
            icon="map-marker-path"
            title={t('empty.title')}
            message={isManager ? managerMessage : t('empty.driver')}
          />
        }
        addAction={
          hasPermit
            ? { label: t('add'), onPress: addCorridor }
            : {
                label: t('openPermits'),
                icon: 'file-document-outline',
                onPress: () => navigation.navigate('Permits'),
              }
        }
      />
      <BottomSheet
        isVisible={isChoosingPermit}
        title={t('choosePermit.title')}
        subtitle={t('choosePermit.hint')}
        onClose={() => setIsChoosingPermit(false)}
      >
        <SearchableRows
          items={permitItems}
          getText={getPermitItemText}
          renderItem={({ id, permit, vehicle }) => (
            <MenuRow
              key={id}
              icon="file-document-outline"
              title={permit.reference}
              subtitle={vehicle.label}
              onPress={() => openEditor(id)}
            />
          )}
        />
      </BottomSheet>
    </>
  );
}
