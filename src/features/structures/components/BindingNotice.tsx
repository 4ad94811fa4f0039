import { useTranslation } from 'react-i18next';
import { Notice, Text } from '../../../shared/components';
import { formatError } from '../../../shared/wording';
import type { Binding } from '../hooks/useBinding';

/** Says why no bound road is shown. Renders nothing when the structure is on a road. */
export function BindingNotice({ binding }: { binding: Binding }) {
  const { t } = useTranslation(['structures', 'common']);
  const { preview, error } = binding;
  if (!binding.isOnline) {
    return <Notice tone="secondary" icon="cloud-off-outline" message={t('road.offline')} />;
  }
  if (error !== undefined) {
    return (
      <Notice
        tone="caution"
        title={t('road.failed')}
        message={formatError(error)}
        action={{ label: t('common:retry'), onPress: binding.retryRequest }}
      />
    );
  }
  if (preview?.unbound) {
    const hasFallbackRoad = preview.roads.some(road => road.isBound);
    return (
      <Notice
        tone="caution"
        icon="map-marker-off-outline"
        title={t('unbound')}
        message={t(hasFallbackRoad ? 'road.unboundNear' : 'road.unboundFar')}
      />
    );
  }
  return binding.isLoading && !preview ? (
    <Text variant="caption" color="secondary">
      {t('road.loading')}
    </Text>
  ) : null;
}
