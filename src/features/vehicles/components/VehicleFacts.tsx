import { formatDimension, formatMass, type Vehicle } from '@spanwise/core';
import { useTranslation } from 'react-i18next';
import {
  Card,
  DetailRow,
  Divider,
  FigureRow,
  ListRow,
  RowCard,
  Section,
} from '../../../shared/components';
import { useSettings } from '../../../store/hooks';
import { describeDgClass } from '../utils/dangerousGoods';
import { RigDrawing } from './RigDrawing';

const DIMENSION_NAMES = ['heightM', 'widthM', 'lengthM'] as const;

export function SizeCard({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation('vehicles');
  const units = useSettings(settings => settings.units);
  const dimensions = DIMENSION_NAMES.map(name => ({
    label: t(`fields.${name}`),
    value: formatDimension(vehicle[name], units, 'vehicle'),
  }));
  const mass = {
    label: t('fields.grossMassT'),
    value: formatMass(vehicle.grossMassT, units, 'vehicle'),
  };
  return (
    <Card>
      <RigDrawing rig={vehicle} />
      <FigureRow variant="heading" figures={[...dimensions, mass]} />
    </Card>
  );
}

export function AxleFacts({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation('vehicles');
  const units = useSettings(settings => settings.units);
  return (
    <Section title={t('sections.axles')}>
      <RowCard>
        <DetailRow label={t('fields.axleCount')} value={String(vehicle.axleCount)} />
        <DetailRow
          label={t('fields.maxAxleLoadT')}
          value={formatMass(vehicle.maxAxleLoadT, units, 'vehicle')}
        />
        {vehicle.axleGroups.length > 0 && <Divider />}
        {vehicle.axleGroups.map(({ axleCount, massT }, index) => (
          <DetailRow
            key={index}
            label={t('axleGroups.group', { number: index + 1 })}
            value={t('axleGroups.summary', {
              count: axleCount,
              mass: formatMass(massT, units, 'vehicle'),
            })}
          />
        ))}
      </RowCard>
    </Section>
  );
}

export function HandlingFacts({ vehicle: { handling, dgClass } }: { vehicle: Vehicle }) {
  const { t } = useTranslation('vehicles');
  return (
    <Section title={t('sections.road')}>
      <RowCard>
        <ListRow
          icon="steering"
          title={t(`handling.${handling}.title`)}
          subtitle={t(`handling.${handling}.subtitle`)}
        />
        {dgClass !== null && (
          <ListRow
            icon="fire"
            tone="caution"
            title={describeDgClass(dgClass).title}
            subtitle={t('dangerousGoods.hint')}
          />
        )}
      </RowCard>
    </Section>
  );
}
