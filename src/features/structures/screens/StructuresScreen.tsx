import type { Structure } from '@spanwise/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, EmptyState } from '../../../shared/components';
import { FieldRow } from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/navigation/stack';
import { RecordListScreen, sortByName } from '../../../shared/records';
import { useIsManager, useRecords } from '../../../store/hooks';
import { StructureCard } from '../components/StructureCard';
import { StructureFilters } from '../components/StructureFilters';
import { useStructureList } from '../hooks/useStructureList';

function renderCard({ item }: { item: Structure }) {
  return <StructureCard structure={item} />;
}

export function StructuresScreen({ navigation }: ScreenProps<'Structures'>) {
  const { t } = useTranslation('structures');
  const isManager = useIsManager();
  const records = useRecords('structures');
  const structures = useMemo(() => sortByName(records, record => record.name), [records]);
  const list = useStructureList(structures);
  const { filter, query } = list;

  const mapButton = (
    <Button
      variant="secondary"
      icon="map-outline"
      label={t('showMap')}
      onPress={() => navigation.navigate('StructureMap', { filter, query })}
    />
  );
  const importButton = (
    <Button
      variant="secondary"
      icon="file-import-outline"
      label={t('import')}
      onPress={() => navigation.navigate('StructureImport')}
    />
  );
  const listHeader = structures.length > 0 && (
    <Column>
      {isManager ? (
        <FieldRow>
          {mapButton}
          {importButton}
        </FieldRow>
      ) : (
        mapButton
      )}
      <StructureFilters list={list} />
    </Column>
  );

  return (
    <RecordListScreen
      items={list.matches}
      totalCount={structures.length}
      renderItem={renderCard}
      search={{ label: t('search'), query, onChange: list.setQuery }}
      listHeader={listHeader}
      emptyState={
        <EmptyState
          icon="bridge"
          title={t('empty.title')}
          message={t(isManager ? 'empty.manager' : 'empty.driver')}
        >
          {isManager && importButton}
        </EmptyState>
      }
      addAction={{ label: t('add'), onPress: () => navigation.navigate('StructureForm') }}
    />
  );
}
