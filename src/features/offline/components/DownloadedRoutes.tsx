import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useShallow } from 'zustand/react/shallow';
import { Button, GlassPanel, MenuRow, Text } from '../../../shared/components';
import { spacing } from '../../../shared/constants/theme';
import { useAppNavigation } from '../../../shared/navigation/stack';
import type { RouteDownload } from '../../../store/downloads/downloadsState';
import { useDownloads, useIsOnline } from '../../../store/hooks';
import { useLocalVerification } from '../../../store/useRouteVerification';
import { useRouteCaption } from '../hooks/useRouteCaption';

const ONLINE_ROW_COUNT = 1;
const OFFLINE_ROW_COUNT = 2;

function DownloadedRouteRow({ download }: { download: RouteDownload }) {
  const { route, destinationName } = download;
  const { t } = useTranslation('offline');
  const navigation = useAppNavigation();
  const caption = useRouteCaption(route);
  const isCompliant = useLocalVerification(route).violations.length === 0;
  return (
    <MenuRow
      title={destinationName}
      subtitle={isCompliant ? caption : t('download.status.not_compliant')}
      icon={isCompliant ? 'map-check-outline' : 'alert-circle-outline'}
      tone={isCompliant ? 'good' : 'danger'}
      onPress={() => navigation.navigate('RouteDetail', { route, destinationName })}
    />
  );
}

/** The newest complete downloads, for Home. Renders nothing when there are none. */
export function DownloadedRoutes() {
  const { t } = useTranslation('offline');
  const navigation = useAppNavigation();
  const rowCount = useIsOnline() ? ONLINE_ROW_COUNT : OFFLINE_ROW_COUNT;
  const downloads = useDownloads(
    useShallow(state => [...state.downloads.values()].filter(entry => entry.status === 'complete')),
  );
  if (downloads.length === 0) {
    return null;
  }
  const newestDownloads = downloads.slice(-rowCount).reverse();
  return (
    <Panel>
      <Text role="heading" variant="label" color="secondary">
        {t('downloads.homeTitle')}
      </Text>
      {newestDownloads.map(download => (
        <DownloadedRouteRow key={download.route.id} download={download} />
      ))}
      {downloads.length > rowCount && (
        <Button
          label={t('downloads.showAll', { count: downloads.length })}
          variant="plain"
          onPress={() => navigation.navigate('Downloads')}
        />
      )}
    </Panel>
  );
}

const Panel = styled(GlassPanel)`
  gap: 0px;
  padding: ${spacing.sm + spacing.xs}px ${spacing.md}px ${spacing.xs}px;
`;
