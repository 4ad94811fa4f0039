import { useState } from 'react';
import { Button, type IconName } from '../components';
import { ConfirmEditDialog, type ConfirmEditDialogProps } from './ConfirmEditDialog';

interface ConfirmEditButtonProps extends Omit<ConfirmEditDialogProps, 'onClose'> {
  label: string;
  icon: IconName;
}

export function ConfirmEditButton({ label, icon, ...dialog }: ConfirmEditButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant="danger" label={label} icon={icon} onPress={() => setIsOpen(true)} />
      {isOpen && <ConfirmEditDialog onClose={() => setIsOpen(false)} {...dialog} />}
    </>
  );
}
