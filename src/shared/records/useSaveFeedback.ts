import { useTranslation } from 'react-i18next';
import type { SaveResult } from '../../store/fleetData/fleetDataState';
import { useToast } from '../components';
import { useAppNavigation } from '../navigation/stack';

type KeptStatus = Exclude<SaveResult['status'], 'refused'>;

/** Returns a function that tells the user the outcome of an edit that was kept. */
export function useSaveFeedback() {
  const { t } = useTranslation('forms');
  const navigation = useAppNavigation();
  const showToast = useToast();

  return function showSaveResult(status: KeptStatus, savedMessage: string): void {
    if (status === 'needs_decision') {
      navigation.navigate('WaitingEdits');
    } else if (status === 'queued') {
      showToast(t('queued'), 'caution');
    } else {
      showToast(savedMessage);
    }
  };
}
