import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import {
  Badge,
  Button,
  Card,
  IconButton,
  ListRow,
  Row,
  Text,
  Touchable,
  ViolationRow,
} from '../../../shared/components';
import { spacing } from '../../../shared/constants/theme';
import { useAppNavigation } from '../../../shared/navigation/stack';
import type { RouteDownload } from '../../../store/downloads/downloadsState';
import { useDownloads, useSettings } from '../../../store/hooks';
import { useLocalVerification } from '../../../store/useRouteVerification';
import { formatSize } from '../formatSize';
import { useAge } from '../hooks/useAge';
import { usePlanAgain } from '../hooks/usePlanAgain';
import { useRouteCaption } from '../hooks/useRouteCaption';
import { DownloadProgress } from './DownloadProgress';

function CompletedDownloadStatus({ download }: { download: RouteDownload }) {
  const { route, destinationName, sizeBytes, hasBaseMap } = download;
  const { t } = useTranslation('offline');
  const units = useSettings(settings => settings.units);
  const { violations, checkedAt } = useLocalVerification(route);
  const age = useAge(checkedAt);
  const planAgain = usePlanAgain(route, destinationName);

  return (
    <>
      <Row $wrap>
        {violations.length === 0 ? (
          <Badge label={t('downloads.ready')} tone="good" icon="check" />
        ) : (
          <Badge
            label={t('download.status.not_compliant')}
            tone="danger"
            icon="alert-circle-outline"
          />
        )}
        <Text variant="label" color="secondary">
          {t('downloads.checked', { size: formatSize(sizeBytes), age })}
        </Text>
      </Row>
      {!hasBaseMap && (
        <Text variant="caption" color="caution">
          {t('download.noBaseMap')}
        </Text>
      )}
      {violations.length > 0 && (
        <>
          <ViolationRow violation={violations[0]} units={units} />
          <Button label={t('downloads.planAgain')} variant="secondary" onPress={planAgain} />
        </>
      )}
    </>
  );
}

interface DownloadCardProps {
  download: RouteDownload;
  onDelete: (download: RouteDownload) => void;
}

function DownloadCardContent({ download, onDelete }: DownloadCardProps) {
  const { route, destinationName } = download;
  const { t } = useTranslation('offline');
  const navigation = useAppNavigation();
  const startDownload = useDownloads(state => state.startDownload);
  const caption = useRouteCaption(route);
  return (
    <Container>
      <Row $gap="none">
        <OpenTarget
          accessibilityLabel={t('downloads.open', { name: destinationName })}
          accessibilityHint={caption}
          onPress={() => navigation.navigate('RouteDetail', { route, destinationName })}
        >
          <ListRow title={destinationName} subtitle={caption} icon="map-outline" />
        </OpenTarget>
        <IconButton
          icon="delete-outline"
          color="danger"
          accessibilityLabel={t('downloads.delete', { name: destinationName })}
          onPress={() => onDelete(download)}
        />
      </Row>
      {download.status === 'complete' && <CompletedDownloadStatus download={download} />}
      <DownloadProgress
        download={download}
        onResume={() => void startDownload(route, destinationName)}
      />
    </Container>
  );
}

export const DownloadCard = memo(DownloadCardContent);

const Container = styled(Card)`
  padding-top: ${spacing.sm}px;
`;

const OpenTarget = styled(Touchable)`
  flex: 1;
`;
