import { detectLayout, type Region } from '@spanwise/core';
import { useTranslation } from 'react-i18next';
import { ChipGroup, IconButton, ListRow, Notice } from '../../../../shared/components';
import { formatRegion } from '../../../../shared/wording';
import { useFleetData } from '../../../../store/hooks';
import type { CsvFile } from '../../hooks/useCsvFile';

interface FileSummaryProps {
  file: CsvFile;
  onChange: (file: CsvFile) => void;
  onPickFile: () => void;
}

export function FileSummary({ file, onChange, onPickFile }: FileSummaryProps) {
  const { t } = useTranslation('structureImport');
  const regions = useFleetData(state => state.fleet?.regionsEnabled) ?? [];
  const { dataRowCount, format } = file.layout;

  /** The units of a column depend on the region, so the layout is detected again. */
  function changeRegion(region: Region): void {
    if (region !== file.region) {
      onChange({ ...file, region, layout: detectLayout(file.rows, region) });
    }
  }

  return (
    <>
      <ListRow
        icon="file-table-outline"
        title={file.name}
        subtitle={t('file.rows', { count: dataRowCount })}
        trailing={
          <IconButton
            icon="folder-open-outline"
            color="accent"
            accessibilityLabel={t('file.change')}
            onPress={onPickFile}
          />
        }
      />
      {regions.length > 1 && (
        <ChipGroup
          label={t('file.region')}
          options={regions.map(value => ({ value, label: formatRegion(value) }))}
          value={file.region}
          onChange={changeRegion}
        />
      )}
      {dataRowCount === 0 && <Notice tone="caution" message={t('file.noRows')} />}
      {format === 'nbi' && <Notice title={t('inventory.title')} message={t('inventory.message')} />}
      {format === 'nbi' && !regions.includes('US') && (
        <Notice tone="caution" message={t('inventory.needsRegion')} />
      )}
    </>
  );
}
