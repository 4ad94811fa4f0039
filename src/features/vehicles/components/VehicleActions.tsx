import type { Vehicle } from '@spanwise/core';
import { useTranslation } from 'react-i18next';
import { Button, Column, Notice } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation/stack';
import { ConfirmEditButton, useRecordEdit } from '../../../shared/records';
import { useFleetData } from '../../../store/hooks';

export function RestoreButton({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation('vehicles');
  const updateRecord = useFleetData(state => state.updateRecord);
  const { runEdit, isPending, errorMessage } = useRecordEdit();
  const saveEdit = () => updateRecord('vehicles', vehicle, { archived: false });
  return (
    <>
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
      <Button
        icon="archive-arrow-up-outline"
        label={t('restore.label')}
        isLoading={isPending}
        onPress={() => runEdit({ saveEdit, savedMessage: t('restore.done') })}
      />
    </>
  );
}

/** A vehicle that has permits can be archived but not deleted. */
export function RemovalButtons({ vehicle, hasPermits }: { vehicle: Vehicle; hasPermits: boolean }) {
  const { t } = useTranslation('vehicles');
  const navigation = useAppNavigation();
  const updateRecord = useFleetData(state => state.updateRecord);
  const deleteRecord = useFleetData(state => state.deleteRecord);
  const { label } = vehicle;
  return (
    <Column>
      {!vehicle.archived && (
        <ConfirmEditButton
          icon="archive-outline"
          label={t('archive.label')}
          title={t('archive.title')}
          message={t('archive.message', { label })}
          confirmLabel={t('archive.confirm')}
          savedMessage={t('archive.done')}
          saveEdit={() => updateRecord('vehicles', vehicle, { archived: true })}
        />
      )}
      {!hasPermits && (
        <ConfirmEditButton
          icon="delete-outline"
          label={t('delete.label')}
          title={t('delete.title')}
          message={t('delete.message', { label })}
          confirmLabel={t('delete.confirm')}
          savedMessage={t('delete.done')}
          saveEdit={() => deleteRecord('vehicles', vehicle)}
          onSaved={() => navigation.goBack()}
        />
      )}
    </Column>
  );
}
