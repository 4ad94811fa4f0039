import { planImport, readRows, type RowReading } from '@spanwise/core';
import { useEffect, useMemo, useState } from 'react';
import { useRecords } from '../../../store/hooks';
import type { CsvFile } from './useCsvFile';

const ROWS_PER_BATCH = 1000;

interface ReadProgress {
  file: CsvFile;
  batches: RowReading[];
}

function readBatch({ rows, layout, region }: CsvFile, batchIndex: number): RowReading {
  const startIndex = batchIndex * ROWS_PER_BATCH;
  return readRows(rows, layout, region, { startIndex, endIndex: startIndex + ROWS_PER_BATCH });
}

/** Reads one batch for each render, so that a large file neither blocks touches nor hides progress. */
function useRowBatches(file: CsvFile) {
  const firstBatches = useMemo(() => [readBatch(file, 0)], [file]);
  const [progress, setProgress] = useState<ReadProgress | null>(null);
  const batches = progress?.file === file ? progress.batches : firstBatches;
  const fraction = Math.min(1, (batches.length * ROWS_PER_BATCH) / file.rows.length);

  useEffect(() => {
    if (fraction === 1) {
      return undefined;
    }
    const timer = setTimeout(() => {
      setProgress({ file, batches: [...batches, readBatch(file, batches.length)] });
    }, 0);
    return () => clearTimeout(timer);
  }, [file, batches, fraction]);

  return { batches, fraction };
}

/** `outcome` is what importing `file` would do to the fleet. It is null until every row is read. */
export function useImportPlan(file: CsvFile) {
  const fleetStructures = useRecords('structures');
  const { batches, fraction } = useRowBatches(file);
  const { region } = file;
  const outcome = useMemo(() => {
    if (fraction < 1) {
      return null;
    }
    const stored = fleetStructures.filter(structure => structure.region === region);
    const imported = batches.flatMap(batch => batch.structures);
    return {
      plan: planImport(imported, stored),
      rejected: batches.flatMap(batch => batch.rejected),
    };
  }, [batches, fraction, fleetStructures, region]);
  return { outcome, fraction };
}
