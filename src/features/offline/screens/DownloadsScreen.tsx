import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Column,
  ConfirmDialog,
  EmptyState,
  ListScreen,
  Screen,
  Text,
} from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation/stack';
import type { RouteDownload } from '../../../store/downloads/downloadsState';
import { useDownloads } from '../../../store/hooks';
import { DownloadCard } from '../components/DownloadCard';
import { OfflineVoiceNotice } from '../components/OfflineVoiceNotice';
import { formatSize } from '../formatSize';
import { useStorageErrorToast } from '../hooks/useStorageErrorToast';

export function DownloadsScreen({ navigation }: ScreenProps<'Downloads'>) {
  const { t } = useTranslation('offline');
  const showStorageError = useStorageErrorToast();
  const downloadsById = useDownloads(state => state.downloads);
  const deleteDownload = useDownloads(state => state.deleteDownload);
  const [downloadToDelete, setDownloadToDelete] = useState<RouteDownload | null>(null);
  const downloads = [...downloadsById.values()].reverse();
  const totalBytes = downloads.reduce((total, download) => total + download.sizeBytes, 0);

  function confirmDeletion(routeId: string): void {
    setDownloadToDelete(null);
    deleteDownload(routeId).catch(showStorageError);
  }

  if (downloads.length === 0) {
    return (
      <Screen>
        <EmptyState
          icon="download-outline"
          title={t('downloads.emptyTitle')}
          message={t('downloads.emptyMessage')}
          action={{ label: t('downloads.planRoute'), onPress: () => navigation.navigate('Plan') }}
        />
      </Screen>
    );
  }
  return (
    <>
      <ListScreen
        data={downloads}
        keyExtractor={download => download.route.id}
        renderItem={({ item }) => <DownloadCard download={item} onDelete={setDownloadToDelete} />}
        ListHeaderComponent={
          <Column>
            <OfflineVoiceNotice />
            <Text variant="caption" color="secondary">
              {t('downloads.total', { count: downloads.length, size: formatSize(totalBytes) })}
            </Text>
          </Column>
        }
      />
      {downloadToDelete && (
        <ConfirmDialog
          isVisible
          isDestructive
          title={t('downloads.deleteTitle')}
          message={t('downloads.deleteMessage', { name: downloadToDelete.destinationName })}
          confirmLabel={t('downloads.deleteConfirm')}
          onConfirm={() => confirmDeletion(downloadToDelete.route.id)}
          onCancel={() => setDownloadToDelete(null)}
        />
      )}
    </>
  );
}
