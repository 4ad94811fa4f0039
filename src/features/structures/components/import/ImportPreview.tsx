import { findLayoutProblem, type StructureImportResult } from '@spanwise/core';
import { useTranslation } from 'react-i18next';
import { Column, FormScreen } from '../../../../shared/components';
import { useLeaveGuard } from '../../../../shared/forms';
import type { CsvFile } from '../../hooks/useCsvFile';
import { useImportPlan } from '../../hooks/useImportPlan';
import { useImportRequest } from '../../hooks/useImportRequest';
import { useMergeSelection } from '../../hooks/useMergeSelection';
import { ColumnSection } from './ColumnSection';
import { DuplicateSection } from './DuplicateSection';
import { FileSummary } from './FileSummary';
import { ImportBar } from './ImportBar';
import { ImportProgress } from './ImportProgress';
import { ImportTotals } from './ImportTotals';
import { AdditionSection, RejectedSection, UpdateSection } from './rowSections';
import { UploadScreen } from './UploadScreen';

interface ImportPreviewProps {
  file: CsvFile;
  onChange: (file: CsvFile) => void;
  onPickFile: () => void;
  onImported: (result: StructureImportResult) => void;
}

export function ImportPreview({ file, onChange, onPickFile, onImported }: ImportPreviewProps) {
  const { t } = useTranslation('structureImport');
  const { outcome, fraction } = useImportPlan(file);
  const selection = useMergeSelection(outcome?.plan.duplicates);
  const request = useImportRequest(file, onImported);
  const structureCount = outcome
    ? outcome.plan.additions.length + outcome.plan.updates.length + selection.selectedRows.size
    : 0;
  // A request that has started finishes even if the screen is left.
  const { leaveDialog } = useLeaveGuard(structureCount > 0 && request.sentFraction === null);
  const hasValidColumns = findLayoutProblem(file.layout) === null;

  if (request.sentFraction !== null) {
    return <UploadScreen fileName={file.name} sentFraction={request.sentFraction} />;
  }
  const footer = outcome ? (
    <ImportBar structureCount={structureCount} selection={selection} request={request} />
  ) : (
    <ImportProgress label={t('reading')} fraction={fraction} />
  );
  return (
    <FormScreen footer={hasValidColumns && footer}>
      <Column>
        <FileSummary file={file} onChange={onChange} onPickFile={onPickFile} />
        {hasValidColumns && outcome && (
          <ImportTotals
            added={outcome.plan.additions.length}
            updated={outcome.plan.updates.length}
            unchanged={outcome.plan.unchangedCount}
            duplicates={outcome.plan.duplicates.length}
            rejected={outcome.rejected.length}
          />
        )}
      </Column>
      {file.layout.format === 'table' && (
        <ColumnSection
          layout={file.layout}
          region={file.region}
          onChange={layout => onChange({ ...file, layout })}
        />
      )}
      {hasValidColumns && outcome && (
        <>
          <RejectedSection rejected={outcome.rejected} />
          <UpdateSection updates={outcome.plan.updates} />
          <DuplicateSection duplicates={outcome.plan.duplicates} selection={selection} />
          <AdditionSection additions={outcome.plan.additions} />
        </>
      )}
      {leaveDialog}
    </FormScreen>
  );
}
