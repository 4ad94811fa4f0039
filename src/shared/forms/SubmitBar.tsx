import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, FieldError, Notice } from '../components';

export interface SubmitBarProps<Values extends FieldValues> {
  control: Control<Values>;
  submitLabel?: string;
  onSubmit: () => void;
}

/** The submit button, below the reason that the last submission failed. */
export function SubmitBar<Values extends FieldValues>({
  control,
  submitLabel,
  onSubmit,
}: SubmitBarProps<Values>) {
  const { t } = useTranslation('forms');
  const { errors, isSubmitted, isSubmitting } = useFormState({ control });
  const { root: rootError, ...fieldErrors } = errors;
  const hasFieldErrors = Object.keys(fieldErrors).length > 0;
  return (
    <>
      {rootError && <Notice tone="danger" message={rootError.message} />}
      {isSubmitted && hasFieldErrors && <FieldError message={t('invalidFields')} />}
      <Button label={submitLabel ?? t('save')} isLoading={isSubmitting} onPress={onSubmit} />
    </>
  );
}
