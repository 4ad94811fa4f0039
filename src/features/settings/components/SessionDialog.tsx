import { useState, type PropsWithChildren } from 'react';
import { ConfirmDialog, Notice } from '../../../shared/components';
import { formatError } from '../../../shared/wording';

interface SessionDialogProps extends PropsWithChildren {
  title: string;
  message: string;
  confirmLabel: string;
  /** On success the navigator shows Sign-in, which unmounts the dialog. */
  endSession: () => Promise<void>;
  onCancel: () => void;
}

export function SessionDialog({ endSession, children, ...dialog }: SessionDialogProps) {
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function confirmAction(): void {
    setIsPending(true);
    setErrorMessage(null);
    endSession().catch((error: unknown) => {
      setIsPending(false);
      setErrorMessage(formatError(error));
    });
  }

  return (
    <ConfirmDialog
      isVisible
      isDestructive
      isLoading={isPending}
      onConfirm={confirmAction}
      {...dialog}
    >
      {children}
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
    </ConfirmDialog>
  );
}
