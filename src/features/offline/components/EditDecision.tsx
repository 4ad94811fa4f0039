import { useTranslation } from 'react-i18next';
import { Button, Column, Notice, Text } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation/stack';
import { formatError } from '../../../shared/wording';
import { findMergeTarget } from '../../../store/edits/decisions';
import { isVersionConflict, toApiError, type RefusedEdit } from '../../../store/edits/edit';
import { useFleetData } from '../../../store/hooks';
import { useStorageErrorToast } from '../hooks/useStorageErrorToast';

/** Returns a function that opens the form of a record whose creation was refused. */
function useCorrection({ operation, refusal }: RefusedEdit): (() => void) | null {
  const navigation = useAppNavigation();
  const { type, collection, recordId } = operation;
  if (type !== 'create' || Object.keys(refusal.fieldErrors).length === 0) {
    return null;
  }
  switch (collection) {
    case 'vehicles':
      return () => navigation.navigate('VehicleForm', { vehicleId: recordId });
    case 'permits':
      return () => navigation.navigate('PermitForm', { permitId: recordId });
    case 'structures':
      return () => navigation.navigate('StructureForm', { structureId: recordId });
    default:
      return null;
  }
}

interface EditDecisionProps {
  edit: RefusedEdit;
  onDiscard: () => void;
}

/** Says why the backend refused an edit, and offers the ways to resolve it. */
export function EditDecision({ edit, onDiscard }: EditDecisionProps) {
  const { t } = useTranslation(['offline', 'common']);
  const showStorageError = useStorageErrorToast();
  const retryEdit = useFleetData(state => state.retryEdit);
  const mergeTarget = useFleetData(state => findMergeTarget(edit, state));
  const openForm = useCorrection(edit);
  const handleRetry = () => void retryEdit(edit.id).catch(showStorageError);

  if (isVersionConflict(edit)) {
    const overwriteLabel = t(
      edit.operation.type === 'delete' ? 'edits.removeAnyway' : 'edits.useMine',
    );
    return (
      <Column>
        <Notice tone="danger" message={t('edits.conflict')} />
        <Button label={t('edits.keepTheirs')} onPress={onDiscard} />
        <Button label={overwriteLabel} variant="secondary" onPress={handleRetry} />
      </Column>
    );
  }
  if (mergeTarget) {
    return (
      <Column>
        <Notice tone="danger" message={t('edits.duplicate', { name: mergeTarget.name })} />
        <Button label={t('edits.merge')} icon="call-merge" onPress={handleRetry} />
      </Column>
    );
  }
  if (edit.refusal.code === 'not_found') {
    return (
      <Column>
        <Notice tone="danger" message={t('edits.deleted')} />
        <Button label={t('edits.discard')} variant="secondary" onPress={onDiscard} />
      </Column>
    );
  }

  const fieldMessages = [...new Set(Object.values(edit.refusal.fieldErrors).flat())];
  const messages =
    fieldMessages.length > 0 ? fieldMessages : [formatError(toApiError(edit.refusal))];
  return (
    <Column>
      <Notice tone="danger">
        {messages.map(message => (
          <Text key={message} variant="caption">
            {message}
          </Text>
        ))}
      </Notice>
      {openForm && <Button label={t('edits.correct')} icon="pencil-outline" onPress={openForm} />}
      <Button label={t('common:retry')} variant="secondary" onPress={handleRetry} />
    </Column>
  );
}
