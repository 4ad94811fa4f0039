import { useIsFocused } from '@react-navigation/native';
import type { Route } from '@spanwise/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, Icon, Notice, Row, Text } from '../../../shared/components';
import { useDownloads } from '../../../store/hooks';
import { formatSize } from '../formatSize';
import { useStorageErrorToast } from '../hooks/useStorageErrorToast';
import { DownloadButton } from './DownloadButton';
import { DownloadProgress } from './DownloadProgress';
import { OfflineVoiceNotice } from './OfflineVoiceNotice';

interface DownloadControlProps {
  route: Route;
  destinationName: string;
  /** Offered when a download that was started here finishes. */
  onStart: () => void;
}

export function DownloadControl({ route, destinationName, onStart }: DownloadControlProps) {
  const { t } = useTranslation('offline');
  const isFocused = useIsFocused();
  const showStorageError = useStorageErrorToast();
  const download = useDownloads(state => state.downloads.get(route.id));
  const startDownload = useDownloads(state => state.startDownload);
  const deleteDownload = useDownloads(state => state.deleteDownload);
  const [shouldOfferStart, setShouldOfferStart] = useState(false);

  function handleDownload(): void {
    setShouldOfferStart(true);
    void startDownload(route, destinationName);
  }

  function handleStart(): void {
    setShouldOfferStart(false);
    onStart();
  }

  if (!download) {
    return <DownloadButton route={route} onPress={handleDownload} />;
  }
  if (download.status !== 'complete') {
    const cancelDownload = () => void deleteDownload(route.id).catch(showStorageError);
    return (
      <DownloadProgress download={download} onResume={handleDownload} onCancel={cancelDownload} />
    );
  }

  const size = formatSize(download.sizeBytes);
  return (
    <Row $justify="center">
      <Icon name="check-circle" color="good" size={20} />
      <Text variant="captionStrong">{t('download.completeDetail', { size })}</Text>
      <ConfirmDialog
        isVisible={shouldOfferStart && isFocused}
        title={t('download.readyTitle')}
        message={t('download.readyMessage', { name: destinationName, size })}
        confirmLabel={t('download.startNow')}
        cancelLabel={t('download.later')}
        onConfirm={handleStart}
        onCancel={() => setShouldOfferStart(false)}
      >
        {!download.hasBaseMap && <Notice tone="caution" message={t('download.noBaseMap')} />}
        <OfflineVoiceNotice />
      </ConfirmDialog>
    </Row>
  );
}
