import type { StructureImportResult } from '@spanwise/core';
import { useState } from 'react';
import { ImportIntro } from '../components/import/ImportIntro';
import { ImportPreview } from '../components/import/ImportPreview';
import { ImportResult } from '../components/import/ImportResult';
import { useCsvFile } from '../hooks/useCsvFile';

export function StructureImportScreen() {
  const { file, setFile, isOpening, errorMessage, pickFile } = useCsvFile();
  const [result, setResult] = useState<StructureImportResult | null>(null);

  if (!file) {
    return <ImportIntro isOpening={isOpening} errorMessage={errorMessage} onPickFile={pickFile} />;
  }
  if (result) {
    return <ImportResult file={file} result={result} />;
  }
  return (
    <ImportPreview file={file} onChange={setFile} onPickFile={pickFile} onImported={setResult} />
  );
}
