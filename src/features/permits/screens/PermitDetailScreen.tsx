import type { Permit } from '@spanwise/core';
import { useTranslation } from 'react-i18next';
import { Button, Column, FormScreen, Notice } from '../../../shared/components';
import { FieldRow } from '../../../shared/forms';
import { useToday } from '../../../shared/hooks/useToday';
import { useAppNavigation, type ScreenProps } from '../../../shared/navigation/stack';
import { ConfirmEditButton, MissingRecordScreen, RecordHeading } from '../../../shared/records';
import { useFleetData, useIsManager, useRecord } from '../../../store/hooks';
import { WaitingBadge } from '../../offline/components/WaitingBadge';
import { NoLinesNotice } from '../components/NoLinesNotice';
import { PermitCorridors } from '../components/PermitCorridors';
import { PermitStructures, PermitSummary } from '../components/PermitFacts';
import { ValidityBadge } from '../components/ValidityBadge';
import { useHasNetworkLines } from '../hooks/useHasNetworkLines';
import { useNextStep } from '../hooks/useNextStep';

function DeletePermitButton({ permit }: { permit: Permit }) {
  const { t } = useTranslation('permits', { keyPrefix: 'delete' });
  const navigation = useAppNavigation();
  const deleteRecord = useFleetData(state => state.deleteRecord);
  return (
    <ConfirmEditButton
      icon="delete-outline"
      label={t('label')}
      title={t('title')}
      message={t('message', { reference: permit.reference })}
      confirmLabel={t('confirm')}
      savedMessage={t('done')}
      saveEdit={() => deleteRecord('permits', permit)}
      onSaved={() => navigation.goBack()}
    />
  );
}

interface PermitDetailProps {
  permit: Permit;
  uncopiedCorridorCount: number;
}

function PermitDetail({ permit, uncopiedCorridorCount }: PermitDetailProps) {
  const { t } = useTranslation(['permits', 'forms']);
  const navigation = useAppNavigation();
  const isManager = useIsManager();
  const hasEnded = permit.validTo < useToday();
  const isArchived = useRecord('vehicles', permit.vehicleId)?.archived === true;
  const hasLines = useHasNetworkLines(permit);
  const isUsable = !hasEnded && !isArchived;
  const nextStep = useNextStep(permit, isUsable && !hasLines);

  return (
    <FormScreen footer={nextStep && <Button {...nextStep} />}>
      <Column $gap="md">
        <RecordHeading title={permit.reference}>
          <ValidityBadge permit={permit} />
          <WaitingBadge recordId={permit.id} />
        </RecordHeading>
        {uncopiedCorridorCount > 0 && (
          <Notice tone="danger" message={t('renew.uncopied', { count: uncopiedCorridorCount })} />
        )}
        {isArchived && <Notice tone="caution" message={t('archivedVehicle')} />}
        {isUsable && !hasLines && <NoLinesNotice />}
        <PermitSummary permit={permit} />
        {isManager && (
          <FieldRow>
            <Button
              variant="secondary"
              icon="pencil-outline"
              label={t('forms:edit')}
              onPress={() => navigation.navigate('PermitForm', { permitId: permit.id })}
            />
            <Button
              variant={hasEnded ? 'primary' : 'secondary'}
              icon="autorenew"
              label={t('renew.label')}
              onPress={() => navigation.navigate('PermitForm', { renewalOfId: permit.id })}
            />
          </FieldRow>
        )}
      </Column>
      <PermitStructures permit={permit} />
      <PermitCorridors permit={permit} canAdd={isManager && isUsable && hasLines} />
      {isManager && <DeletePermitButton permit={permit} />}
    </FormScreen>
  );
}

export function PermitDetailScreen({ route }: ScreenProps<'PermitDetail'>) {
  const { permitId, uncopiedCorridorCount = 0 } = route.params;
  const permit = useRecord('permits', permitId);
  return permit ? (
    <PermitDetail permit={permit} uncopiedCorridorCount={uncopiedCorridorCount} />
  ) : (
    <MissingRecordScreen />
  );
}
