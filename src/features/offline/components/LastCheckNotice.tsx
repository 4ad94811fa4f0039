import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/components';
import type { RouteVerification } from '../../../store/routing/localVerification';
import { useAge } from '../hooks/useAge';

interface LastCheckNoticeProps {
  verification: RouteVerification & { isChecking?: boolean };
}

/** Shows the age of the backend's last check when it could not be repeated. */
export function LastCheckNotice({ verification }: LastCheckNoticeProps) {
  const { t } = useTranslation('offline');
  const age = useAge(verification.checkedAt);
  if (verification.isConfirmed || verification.isChecking) {
    return null;
  }
  return (
    <Notice
      tone="caution"
      icon="history"
      title={t('lastCheck.title', { age })}
      message={t('lastCheck.message')}
    />
  );
}
