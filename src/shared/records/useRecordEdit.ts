import { useState } from 'react';
import type { SaveResult } from '../../store/fleetData/fleetDataState';
import { formatError } from '../wording';
import { useSaveFeedback } from './useSaveFeedback';

export interface RecordEdit {
  saveEdit: () => Promise<SaveResult>;
  savedMessage: string;
  /** Called when the edit is kept, sent or not. */
  onSaved?: (recordId: string) => void;
}

/** Runs an edit that has no form, such as a deletion. The caller shows `errorMessage`. */
export function useRecordEdit() {
  const showSaveResult = useSaveFeedback();
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function applyEdit({ saveEdit, savedMessage, onSaved }: RecordEdit): Promise<void> {
    const result = await saveEdit();
    if (result.status === 'refused') {
      throw result.error;
    }
    onSaved?.(result.recordId);
    showSaveResult(result.status, savedMessage);
  }

  function runEdit(edit: RecordEdit): void {
    setIsPending(true);
    setErrorMessage(null);
    applyEdit(edit)
      .catch((error: unknown) => setErrorMessage(formatError(error)))
      .finally(() => setIsPending(false));
  }

  return { runEdit, isPending, errorMessage };
}
