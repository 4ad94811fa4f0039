import type { StructureImportResult } from '@spanwise/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, EmptyState, FormScreen, Notice } from '../../../../shared/components';
import { useAppNavigation } from '../../../../shared/navigation/stack';
import type { CsvFile } from '../../hooks/useCsvFile';
import { useImportRequest } from '../../hooks/useImportRequest';
import { ImportTotals } from './ImportTotals';
import { RejectedSection } from './rowSections';
import { UploadScreen } from './UploadScreen';

const MAX_LISTED_DUPLICATES = 5;

/** The fleet can change after the preview, so `result` may have stricter duplicates that it did not show. */
export function ImportResult({ file, result }: { file: CsvFile; result: StructureImportResult }) {
  const { t } = useTranslation('structureImport');
  const navigation = useAppNavigation();
  const [duplicates, setDuplicates] = useState(result.duplicates);
  const unmerged = duplicates.filter(({ isStricter, isMerged }) => isStricter && !isMerged);
  const mergedCount = duplicates.filter(duplicate => duplicate.isMerged).length;
  const request = useImportRequest(file, markStricterAsMerged);

  function markStricterAsMerged(): void {
    setDuplicates(
      duplicates.map(entry => (entry.isStricter ? { ...entry, isMerged: true } : entry)),
    );
  }

  if (request.sentFraction !== null) {
    return <UploadScreen fileName={file.name} sentFraction={request.sentFraction} />;
  }
  return (
    <FormScreen footer={<Button label={t('result.done')} onPress={() => navigation.goBack()} />}>
      <Column>
        <EmptyState icon="check" tone="good" title={t('result.title')} message={file.name} />
        <ImportTotals
          added={result.imported}
          updated={result.updated}
          unchanged={result.unchanged}
          duplicates={duplicates.length}
          rejected={result.rejected.length}
        />
        {mergedCount > 0 && (
          <Notice tone="good" message={t('result.merged', { count: mergedCount })} />
        )}
        {unmerged.length > 0 && (
          <Notice
            tone="caution"
            title={t('result.unmerged', { count: unmerged.length })}
            message={unmerged
              .slice(0, MAX_LISTED_DUPLICATES)
              .map(({ row, name }) => t('rowTitle', { row, name }))
              .join('\n')}
            action={{
              label: t('result.mergeNow'),
              onPress: () => request.startImport(new Set(unmerged.map(({ row }) => row))),
            }}
          />
        )}
        {request.errorMessage !== null && <Notice tone="danger" message={request.errorMessage} />}
        {result.unbound > 0 && (
          <Notice
            tone="caution"
            icon="map-marker-off-outline"
            title={t('result.unbound', { count: result.unbound })}
            message={t('result.unboundHint')}
          />
        )}
      </Column>
      <RejectedSection rejected={result.rejected} />
    </FormScreen>
  );
}
