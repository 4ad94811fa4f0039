import { formatDistance, type Route } from '@spanwise/core';
import { useTranslation } from 'react-i18next';
import { Badge, Card, Column, Divider, FigureRow, Row, Text } from '../../../shared/components';
import { formatDuration, formatNetwork, formatVehicleSize } from '../../../shared/wording';
import { useRecord, useSettings } from '../../../store/hooks';
import { countWarnedStructures } from '../utils/response';

interface RouteSummaryProps {
  route: Route;
  destinationName: string;
  isCompliant: boolean;
}

export function RouteSummary({ route, destinationName, isCompliant }: RouteSummaryProps) {
  const { t } = useTranslation('routeDetail');
  const units = useSettings(settings => settings.units);
  const vehicle = useRecord('vehicles', route.vehicleId);
  const permit = useRecord('permits', route.permitId);
  const warnedCount = countWarnedStructures(route);
  return (
    <Card>
      <Text role="heading" variant="heading">
        {destinationName}
      </Text>
      <FigureRow
        figures={[
          { label: t('time'), value: formatDuration(route.durationS) },
          { label: t('distance'), value: formatDistance(route.distanceM, units) },
          {
            label: t('warnings'),
            value: String(warnedCount),
            color: warnedCount > 0 ? 'caution' : 'text',
          },
        ]}
      />
      <Divider />
      {vehicle && permit && (
        <Column $gap="none">
          <Text variant="captionStrong">
            {vehicle.label} · {permit.reference}
          </Text>
          <Text variant="caption" color="secondary">
            {formatVehicleSize(vehicle, units)}
          </Text>
        </Column>
      )}
      <Row $wrap>
        {isCompliant && <Badge label={t('compliant')} tone="good" icon="shield-check" />}
        {route.networksUsed.map(network => (
          <Badge key={network} label={formatNetwork(network)} />
        ))}
      </Row>
    </Card>
  );
}
