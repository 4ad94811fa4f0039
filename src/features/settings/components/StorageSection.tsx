import { useTranslation } from 'react-i18next';
import { Divider, MenuRow, RowCard, Section } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation/stack';
import { useDownloads, useFleetData } from '../../../store/hooks';
import { formatSize } from '../../offline/formatSize';

export function StorageSection() {
  const { t } = useTranslation('settings', { keyPrefix: 'storage' });
  const navigation = useAppNavigation();
  const downloads = [...useDownloads(state => state.downloads).values()];
  const editCount = useFleetData(state => state.edits.length);
  const totalBytes = downloads.reduce((total, download) => total + download.sizeBytes, 0);
  return (
    <Section title={t('title')}>
      <RowCard>
        <MenuRow
          icon="download-outline"
          title={t('downloads')}
          subtitle={t('downloadCount', { count: downloads.length, size: formatSize(totalBytes) })}
          onPress={() => navigation.navigate('Downloads')}
        />
        <Divider />
        <MenuRow
          icon="cloud-upload-outline"
          tone={editCount > 0 ? 'caution' : 'accent'}
          title={t('edits')}
          subtitle={t('editCount', { count: editCount })}
          onPress={() => navigation.navigate('WaitingEdits')}
        />
      </RowCard>
    </Section>
  );
}
