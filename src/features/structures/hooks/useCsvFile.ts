import {
  assertFileSize,
  detectLayout,
  ImportFileError,
  parseCsvFile,
  type Region,
  type TableLayout,
} from '@spanwise/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFleetData, useServices, useSettings } from '../../../store/hooks';

export interface CsvFile {
  name: string;
  rows: string[][];
  region: Region;
  /** Includes the manager's corrections. */
  layout: TableLayout;
}

/** Picks and parses a file. Canceling the picker keeps the current one. */
export function useCsvFile() {
  const { t } = useTranslation('structureImport');
  const { filePicker } = useServices();
  const activeRegion = useSettings(settings => settings.region);
  const isUsEnabled = useFleetData(state => state.fleet?.regionsEnabled.includes('US'));
  const [file, setFile] = useState<CsvFile | null>(null);
  const [isOpening, setIsOpening] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function openFile(): Promise<void> {
    const pickedFile = await filePicker.pickCsvFile();
    if (!pickedFile) {
      return;
    }
    assertFileSize(pickedFile.sizeBytes);
    setFile(null);
    const rows = parseCsvFile(await pickedFile.readBytes());
    const layout = detectLayout(rows, activeRegion);
    const region = layout.format === 'nbi' && isUsEnabled ? 'US' : activeRegion;
    setFile({ name: pickedFile.name, rows, region, layout });
  }

  function showError(error: unknown): void {
    setFile(null);
    setErrorMessage(error instanceof ImportFileError ? error.message : t('intro.unreadable'));
  }

  function pickFile(): void {
    setIsOpening(true);
    setErrorMessage(null);
    openFile()
      .catch(showError)
      .finally(() => setIsOpening(false));
  }

  return { file, setFile, isOpening, errorMessage, pickFile };
}
