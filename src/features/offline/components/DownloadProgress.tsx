import { useTranslation } from 'react-i18next';
import { Column, IconButton, Notice, ProgressBar, Row, Text } from '../../../shared/components';
import type { RouteDownload } from '../../../store/downloads/downloadsState';
import { useDownloads, useIsOnline } from '../../../store/hooks';
import { formatSize } from '../formatSize';

interface DownloadProgressProps {
  download: RouteDownload;
  onResume: () => void;
  /** Omit when the surrounding card has its own delete control. */
  onCancel?: () => void;
}

/** The progress or the failure of a download. Renders nothing for a complete one. */
export function DownloadProgress({ download, onResume, onCancel }: DownloadProgressProps) {
  const { t } = useTranslation(['offline', 'common']);
  const isOnline = useIsOnline();
  const pauseDownload = useDownloads(state => state.pauseDownload);
  const { route, status, fraction, sizeBytes } = download;

  if (status === 'complete') {
    return null;
  }
  if (status === 'disk_full' || status === 'pack_limit' || status === 'not_compliant') {
    const canRetry = isOnline && status !== 'not_compliant';
    return (
      <Notice
        tone="danger"
        title={t(`download.status.${status}`)}
        message={t(`download.advice.${status}`)}
        action={canRetry ? { label: t('common:retry'), onPress: onResume } : undefined}
      />
    );
  }

  const isRunning = status === 'downloading';
  const percent = Math.floor(fraction * 100);
  return (
    <Column $gap="xs">
      <Row $gap="none">
        <Column $fill $gap="none">
          <Text variant="captionStrong">{t(`download.status.${status}`)}</Text>
          <Text variant="caption" color="secondary">
            {t('download.progressDetail', { percent, size: formatSize(sizeBytes) })}
          </Text>
        </Column>
        {isRunning && (
          <IconButton
            icon="pause"
            color="accent"
            accessibilityLabel={t('download.pause')}
            onPress={() => void pauseDownload(route.id)}
          />
        )}
        {!isRunning && isOnline && (
          <IconButton
            icon="play"
            color="accent"
            accessibilityLabel={t('download.resume')}
            onPress={onResume}
          />
        )}
        {onCancel && (
          <IconButton icon="close" accessibilityLabel={t('download.cancel')} onPress={onCancel} />
        )}
      </Row>
      <ProgressBar
        accessibilityLabel={t('download.progress')}
        fraction={fraction}
        tone={isRunning ? 'accent' : 'caution'}
      />
      {status === 'interrupted' && !isOnline && (
        <Text variant="caption" color="secondary">
          {t('download.advice.interrupted')}
        </Text>
      )}
    </Column>
  );
}
