import { useTranslation } from 'react-i18next';
import { useToast } from '../../../shared/components';

/** Returns a rejection handler for an action that fails only when the device cannot store it. */
export function useStorageErrorToast(): () => void {
  const { t } = useTranslation('offline');
  const showToast = useToast();
  return () => showToast(t('storageError'), 'danger');
}
