import { useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type { SaveResult } from '../../store/fleetData/fleetDataState';
import { useSaveFeedback } from '../records/useSaveFeedback';
import { showRequestError } from './showRequestError';

interface SubmitOptions<Values> {
  saveValues: (values: Values) => Promise<SaveResult>;
  savedMessage: string;
  /** Called when the edit is kept, sent or not. It must close the form. */
  onSaved: (recordId: string) => void;
}

/** Returns a function that validates and saves `form`. A refusal is shown on the open form. */
export function useFormSubmit<Values extends FieldValues>(form: UseFormReturn<Values>) {
  const showSaveResult = useSaveFeedback();
  // A second press can arrive before the render that disables the button.
  const isSubmittingRef = useRef(false);

  async function saveForm(values: Values, options: SubmitOptions<Values>): Promise<void> {
    try {
      const result = await options.saveValues(values);
      if (result.status === 'refused') {
        showRequestError(form, result.error);
        return;
      }
      options.onSaved(result.recordId);
      showSaveResult(result.status, options.savedMessage);
    } catch (error) {
      showRequestError(form, error);
    }
  }

  return function submitForm(options: SubmitOptions<Values>): void {
    if (isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    const validateAndSave = form.handleSubmit(values => saveForm(values, options));
    void validateAndSave().finally(() => {
      isSubmittingRef.current = false;
    });
  };
}
