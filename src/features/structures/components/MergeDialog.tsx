import { mergeStructures } from '@spanwise/core';
import isDeepEqual from 'fast-deep-equal';
import { useTranslation } from 'react-i18next';
import { Card, ConfirmDialog, Notice, Text } from '../../../shared/components';
import { useRecordEdit } from '../../../shared/records';
import { useFleetData, useRecord, useSettings } from '../../../store/hooks';
import type { PendingMerge } from '../hooks/useStructureSave';
import { formatDuplicateDistance } from '../utils/structureText';
import { StructureChanges } from './StructureChanges';

interface MergeDialogProps extends PendingMerge {
  onMerged: () => void;
  onCancel: () => void;
}

export function MergeDialog({ targetId, duplicate, onMerged, onCancel }: MergeDialogProps) {
  const { t } = useTranslation('structures', { keyPrefix: 'merge' });
  const units = useSettings(settings => settings.units);
  const mergeStructure = useFleetData(state => state.mergeStructure);
  const target = useRecord('structures', targetId);
  const { runEdit, isPending, errorMessage } = useRecordEdit();
  if (!target) {
    return null;
  }

  const merged = mergeStructures(target, duplicate);
  const saveEdit = () => mergeStructure(targetId, { duplicate });
  return (
    <ConfirmDialog
      isVisible
      title={t('title', { name: target.name })}
      message={t('message', { distance: formatDuplicateDistance(units) })}
      confirmLabel={t('confirm')}
      cancelLabel={t('cancel')}
      isLoading={isPending}
      onConfirm={() => runEdit({ saveEdit, savedMessage: t('done'), onSaved: onMerged })}
      onCancel={onCancel}
    >
      <Card>
        {isDeepEqual(merged, target) ? (
          <Text variant="caption">{t('noChanges')}</Text>
        ) : (
          <StructureChanges before={target} after={merged} />
        )}
      </Card>
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
    </ConfirmDialog>
  );
}
