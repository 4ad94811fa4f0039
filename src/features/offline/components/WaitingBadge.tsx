import { useTranslation } from 'react-i18next';
import { Badge } from '../../../shared/components';
import { useFleetData } from '../../../store/hooks';

/** Marks a record that has an unsent edit. Renders nothing for any other record. */
export function WaitingBadge({ recordId }: { recordId: string }) {
  const { t } = useTranslation('offline');
  // A refused edit blocks the later edits of its record, so it is always the first.
  const status = useFleetData(
    state => state.edits.find(edit => edit.operation.recordId === recordId)?.status,
  );
  if (status === undefined) {
    return null;
  }
  return status === 'refused' ? (
    <Badge label={t('badge.refused')} tone="danger" icon="alert-circle-outline" />
  ) : (
    <Badge label={t('badge.waiting')} tone="caution" icon="cloud-upload-outline" />
  );
}
