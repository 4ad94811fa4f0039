import type { StructureImportResult } from '@spanwise/core';
import { useState } from 'react';
import { createId } from '../../../shared/createId';
import { formatError } from '../../../shared/wording';
import { useFleetData, useServices } from '../../../store/hooks';
import type { CsvFile } from './useCsvFile';

/** An import is not queued like other edits, because its preview holds only for today's records. */
export function useImportRequest(
  file: CsvFile,
  onImported: (result: StructureImportResult) => void,
) {
  const { api } = useServices();
  const sendEdits = useFleetData(state => state.sendEdits);
  const synchronizeData = useFleetData(state => state.synchronizeData);
  const [sentFraction, setSentFraction] = useState<number | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function sendFile(mergeRows: number[]): Promise<void> {
    const { region, rows, layout } = file;
    await sendEdits();
    const result = await api.importStructures(
      { region, rows, columns: layout.columns, mergeRows },
      { idempotencyKey: createId(), onProgress: setSentFraction },
    );
    onImported(result);
    void synchronizeData();
  }

  function startImport(mergeRows: Iterable<number>): void {
    setSentFraction(0);
    setErrorMessage(null);
    sendFile([...mergeRows])
      .catch((error: unknown) => setErrorMessage(formatError(error)))
      .finally(() => setSentFraction(null));
  }

  return { startImport, sentFraction, errorMessage };
}

export type ImportRequest = ReturnType<typeof useImportRequest>;
