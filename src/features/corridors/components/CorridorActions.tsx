import { REGION_RULES, type NetworkSegment } from '@spanwise/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation/stack';
import { ConfirmEditButton } from '../../../shared/records';
import { useFleetData, useRecord } from '../../../store/hooks';
import { CorridorSheet } from './CorridorSheet';

export function CorridorActions({ corridor }: { corridor: NetworkSegment }) {
  const { t } = useTranslation('corridors');
  const navigation = useAppNavigation();
  const updateRecord = useFleetData(state => state.updateRecord);
  const deleteRecord = useFleetData(state => state.deleteRecord);
  // The version that the open sheet edits.
  const [original, setOriginal] = useState<NetworkSegment | null>(null);
  const permit = useRecord('permits', original?.permitId);
  const closeSheet = () => setOriginal(null);

  return (
    <Column>
      <Button
        variant="secondary"
        icon="pencil-outline"
        label={t('edit')}
        onPress={() => setOriginal(corridor)}
      />
      <ConfirmEditButton
        icon="delete-outline"
        label={t('delete.label')}
        title={t('delete.title')}
        message={t('delete.message', { name: corridor.source })}
        confirmLabel={t('delete.confirm')}
        savedMessage={t('delete.done')}
        saveEdit={() => deleteRecord('networkSegments', corridor)}
        onSaved={() => navigation.goBack()}
      />
      {original && (
        <CorridorSheet
          title={t('edit')}
          initialValues={original}
          permit={permit}
          networks={permit?.networks ?? REGION_RULES[original.region].networks}
          saveValues={fields => updateRecord('networkSegments', original, fields)}
          onSaved={closeSheet}
          onClose={closeSheet}
        />
      )}
    </Column>
  );
}
