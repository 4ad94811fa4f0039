import type { Permit, Structure } from '@spanwise/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, Text } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation/stack';
import { ConfirmEditDialog } from '../../../shared/records';
import { useFleetData } from '../../../store/hooks';
import { PermitRows } from './PermitRows';

interface DeleteStructureButtonProps {
  structure: Structure;
  /** The permits that name `structure`. While there are any, it cannot be deleted. */
  permits: readonly Permit[];
}

export function DeleteStructureButton({ structure, permits }: DeleteStructureButtonProps) {
  const { t } = useTranslation('structures', { keyPrefix: 'delete' });
  const navigation = useAppNavigation();
  const deleteRecord = useFleetData(state => state.deleteRecord);
  const [dialog, setDialog] = useState<'confirm' | 'inUse' | null>(null);
  const closeDialog = () => setDialog(null);

  function openPermit(permitId: string): void {
    closeDialog();
    navigation.navigate('PermitDetail', { permitId });
  }

  return (
    <>
      <Button
        variant="danger"
        icon="delete-outline"
        label={t('label')}
        onPress={() => setDialog(permits.length > 0 ? 'inUse' : 'confirm')}
      />
      {dialog === 'confirm' && (
        <ConfirmEditDialog
          title={t('title')}
          message={t('message', { name: structure.name })}
          confirmLabel={t('confirm')}
          savedMessage={t('done')}
          saveEdit={() => deleteRecord('structures', structure)}
          onSaved={() => navigation.goBack()}
          onClose={closeDialog}
        />
      )}
      <BottomSheet isVisible={dialog === 'inUse'} title={t('inUseTitle')} onClose={closeDialog}>
        <Text color="secondary">{t('inUseMessage')}</Text>
        <PermitRows structureId={structure.id} permits={permits} onOpen={openPermit} />
      </BottomSheet>
    </>
  );
}
