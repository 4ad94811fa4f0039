import type { Route } from '@spanwise/core';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components';
import { useIsOnline, useServices } from '../../../store/hooks';

const BYTES_PER_MEGABYTE = 1_000_000;

export function DownloadButton({ route, onPress }: { route: Route; onPress: () => void }) {
  const { t } = useTranslation('offline');
  const isOnline = useIsOnline();
  const { tilePacks } = useServices();
  const megabytes = Math.ceil(tilePacks.estimateSizeBytes(route.distanceM) / BYTES_PER_MEGABYTE);
  return (
    <Button
      label={t(isOnline ? 'download.start' : 'download.needsConnection')}
      detail={megabytes > 0 ? t('download.estimate', { megabytes }) : undefined}
      icon="download-outline"
      variant="secondary"
      isDisabled={!isOnline}
      onPress={onPress}
    />
  );
}
