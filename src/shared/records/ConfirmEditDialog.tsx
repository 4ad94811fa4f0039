import { ConfirmDialog, Notice } from '../components';
import { useRecordEdit, type RecordEdit } from './useRecordEdit';

export interface ConfirmEditDialogProps extends RecordEdit {
  title: string;
  /** States the consequences. */
  message: string;
  confirmLabel: string;
  /** Defaults to true. */
  isDestructive?: boolean;
  onClose: () => void;
}

/** Confirms an edit, and stays open to show a refusal. Open while it is mounted. */
export function ConfirmEditDialog({
  saveEdit,
  savedMessage,
  onSaved,
  onClose,
  ...dialog
}: ConfirmEditDialogProps) {
  const { runEdit, isPending, errorMessage } = useRecordEdit();

  function handleSaved(recordId: string): void {
    onClose();
    onSaved?.(recordId);
  }

  return (
    <ConfirmDialog
      isVisible
      isDestructive
      isLoading={isPending}
      onConfirm={() => runEdit({ saveEdit, savedMessage, onSaved: handleSaved })}
      onCancel={onClose}
      {...dialog}
    >
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
    </ConfirmDialog>
  );
}
