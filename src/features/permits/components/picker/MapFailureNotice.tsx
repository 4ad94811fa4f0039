import { useTranslation } from 'react-i18next';
import { Notice } from '../../../../shared/components';

export function MapFailureNotice({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation(['permits', 'common']);
  return (
    <Notice
      tone="caution"
      icon="cloud-off-outline"
      message={t('picker.mapFailed')}
      action={{ label: t('common:retry'), onPress: onRetry }}
    />
  );
}
