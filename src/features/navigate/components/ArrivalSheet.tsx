import moment from 'moment';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Column,
  DetailRow,
  IconDisc,
  MapOverlay,
  MapSheet,
  Row,
} from '../../../shared/components';
import { formatDuration } from '../../../shared/wording';
import type { DrivingLayout } from '../hooks/useDrivingLayout';
import { useTrip } from '../hooks/useTrip';
import { DrivingText } from './DrivingText';

export function ArrivalSheet({ layout }: { layout: DrivingLayout }) {
  const { t } = useTranslation('navigate');
  const trip = useTrip(state => state.trip);
  const dismissTrip = useTrip(state => state.dismissTrip);
  if (trip === null) {
    return null;
  }
  const durationS = moment(trip.endedAt).diff(trip.details.startedAt, 'seconds');
  const sheet = (
    <MapSheet onLayout={layout.onSheetLayout}>
      <Row $gap="md">
        <IconDisc name="flag-checkered" tone="good" size={64} />
        <Column $fill $gap="none">
          <DrivingText role="heading" variant="title">
            {t('arrival.title')}
          </DrivingText>
          <DrivingText color="secondary" numberOfLines={2}>
            {trip.details.destinationName}
          </DrivingText>
        </Column>
      </Row>
      <Column $gap="none">
        <DetailRow label={t('arrival.duration')} value={formatDuration(durationS)} />
        <DetailRow
          label={t('arrival.reroutes')}
          value={String(trip.guidance.reroute.successCount)}
        />
      </Column>
      <Button isLarge label={t('arrival.done')} onPress={dismissTrip} />
    </MapSheet>
  );
  return <MapOverlay sheet={sheet} onClearAreaLayout={layout.onClearAreaLayout} />;
}
