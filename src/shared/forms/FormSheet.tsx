import { useState, type PropsWithChildren } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, Column, Text } from '../components';
import { FieldRow } from './FieldRow';
import { ScrollToViewContext } from './ScrollTarget';
import { SubmitBar, type SubmitBarProps } from './SubmitBar';

interface FormSheetProps<Values extends FieldValues> extends SubmitBarProps<Values> {
  title: string;
  subtitle?: string;
  onClose: () => void;
}

/** A short form in a sheet, open while it is mounted. It asks before discarding changes. */
export function FormSheet<Values extends FieldValues>({
  title,
  subtitle,
  onClose,
  children,
  ...submitBar
}: PropsWithChildren<FormSheetProps<Values>>) {
  const { t } = useTranslation('forms');
  const { isDirty } = useFormState({ control: submitBar.control });
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);

  // The question replaces the footer, because iOS cannot dismiss two stacked modals at once.
  const discardPrompt = (
    <>
      <Text role="alert" variant="bodyStrong">
        {t('discard.title')}
      </Text>
      <FieldRow>
        <Button variant="danger" label={t('discard.confirm')} onPress={onClose} />
        <Button
          variant="secondary"
          label={t('discard.cancel')}
          onPress={() => setIsConfirmingClose(false)}
        />
      </FieldRow>
    </>
  );

  return (
    <BottomSheet
      isVisible
      title={title}
      subtitle={subtitle}
      footer={isConfirmingClose ? discardPrompt : <SubmitBar {...submitBar} />}
      onClose={isDirty ? () => setIsConfirmingClose(true) : onClose}
    >
      <ScrollToViewContext value={null}>
        <Column $gap="md">{children}</Column>
      </ScrollToViewContext>
    </BottomSheet>
  );
}
