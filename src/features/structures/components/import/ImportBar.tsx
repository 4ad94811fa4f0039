import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmDialog, Notice } from '../../../../shared/components';
import { useIsOnline } from '../../../../store/hooks';
import type { ImportRequest } from '../../hooks/useImportRequest';
import type { MergeSelection } from '../../hooks/useMergeSelection';

interface ImportBarProps {
  /** The number of additions, updates and selected merges. */
  structureCount: number;
  selection: MergeSelection;
  request: ImportRequest;
}

/** The import button. It asks first when a stricter duplicate would be left out. */
export function ImportBar({ structureCount: count, selection, request }: ImportBarProps) {
  const { t } = useTranslation('structureImport');
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const { selectedRows, skippedStricterCount } = selection;

  function startImport(): void {
    setIsConfirming(false);
    request.startImport(selectedRows);
  }

  return (
    <>
      {request.errorMessage !== null && isOnline && (
        <Notice tone="danger" message={request.errorMessage} />
      )}
      {!isOnline && <Notice tone="caution" icon="cloud-off-outline" message={t('offline')} />}
      <Button
        label={count > 0 ? t('submit', { count }) : t('nothingToImport')}
        isDisabled={count === 0 || !isOnline}
        onPress={skippedStricterCount > 0 ? () => setIsConfirming(true) : startImport}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t('duplicates.skipTitle', { count: skippedStricterCount })}
        message={t('duplicates.skipMessage')}
        confirmLabel={t('duplicates.skipConfirm')}
        cancelLabel={t('duplicates.skipCancel')}
        onConfirm={startImport}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
