import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/components';
import { isApiError } from '../../../shared/services/ApiError';
import { formatError } from '../../../shared/wording';

export function ConnectNotice({ onRetry }: { onRetry?: () => void }) {
  const { t } = useTranslation(['plan', 'common']);
  return (
    <Notice
      tone="caution"
      icon="cloud-off-outline"
      title={t('offline.title')}
      message={t('offline.message')}
      action={onRetry && { label: t('common:retry'), onPress: onRetry }}
    />
  );
}

interface FailureNoticeProps {
  error: unknown;
  title: string;
  onRetry?: () => void;
}

export function FailureNotice({ error, title, onRetry }: FailureNoticeProps) {
  const { t } = useTranslation();
  if (isApiError(error, 'unreachable')) {
    return <ConnectNotice onRetry={onRetry} />;
  }
  const fieldMessages = isApiError(error) ? Object.values(error.fieldErrors).flat() : [];
  return (
    <Notice
      tone="danger"
      title={title}
      message={fieldMessages.length > 0 ? fieldMessages.join(' ') : formatError(error)}
      action={onRetry && { label: t('retry'), onPress: onRetry }}
    />
  );
}
