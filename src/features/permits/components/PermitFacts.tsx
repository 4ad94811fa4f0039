import { formatCalendarDay, formatSpeed, type Permit } from '@spanwise/core';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow, Divider, ListRow, RowCard, Section } from '../../../shared/components';
import { formatNetworks, formatRegion } from '../../../shared/wording';
import { useFleetData, useRecord, useSettings } from '../../../store/hooks';
import { RigThumbnail } from '../../vehicles/components/RigDrawing';
import { formatVehicleSummary } from '../../vehicles/utils/formatVehicleSummary';
import { ConditionRows, ExclusionRows } from './StructureRows';

export function PermitSummary({ permit }: { permit: Permit }) {
  const { t } = useTranslation('permits', { keyPrefix: 'fields' });
  const units = useSettings(settings => settings.units);
  const vehicle = useRecord('vehicles', permit.vehicleId);
  return (
    <RowCard>
      {vehicle && (
        <ListRow
          leading={<RigThumbnail rig={vehicle} />}
          title={vehicle.label}
          subtitle={formatVehicleSummary(vehicle, units)}
        />
      )}
      <Divider />
      <DetailRow label={t('validFrom')} value={formatCalendarDay(permit.validFrom)} />
      <DetailRow label={t('validTo')} value={formatCalendarDay(permit.validTo)} />
      <DetailRow label={t('region')} value={formatRegion(permit.region)} />
      <DetailRow label={t('networks')} value={formatNetworks(permit.networks)} />
      {permit.networkSources.length > 0 && (
        <DetailRow label={t('networkSources')} value={permit.networkSources.join(', ')} />
      )}
      {permit.speedLimitKmh !== null && (
        <DetailRow label={t('speedLimitKmh')} value={formatSpeed(permit.speedLimitKmh, units)} />
      )}
    </RowCard>
  );
}

export function PermitStructures({
  permit: { excludedStructureIds, conditions },
}: {
  permit: Permit;
}) {
  const { t } = useTranslation('permits');
  const structuresById = useFleetData(state => state.recordsById.structures);
  const findStructure = useCallback((id: string) => structuresById.get(id), [structuresById]);
  return (
    <>
      <Section
        title={t('exclusions.title')}
        description={excludedStructureIds.length === 0 ? t('noStructures') : undefined}
      >
        <ExclusionRows structureIds={excludedStructureIds} findStructure={findStructure} />
      </Section>
      <Section
        title={t('conditions.title')}
        description={conditions.length === 0 ? t('noStructures') : undefined}
      >
        <ConditionRows
          conditions={conditions}
          excludedIds={excludedStructureIds}
          findStructure={findStructure}
        />
      </Section>
    </>
  );
}
