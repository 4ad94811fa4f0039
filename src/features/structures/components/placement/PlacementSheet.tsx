import { isInRegion } from '@spanwise/core';
import { useTranslation } from 'react-i18next';
import { Button, ListRow, MapSheet, Notice } from '../../../../shared/components';
import { STRUCTURE_ICONS } from '../../../../shared/constants/icons';
import { formatRegion } from '../../../../shared/wording';
import { useSettings } from '../../../../store/hooks';
import { describeStructure } from '../../../permits/utils/describeStructure';
import { PlanSheet } from '../../../plan/components/PlanSheet';
import type { Placement } from '../../hooks/usePlacement';
import { hasPosition } from '../../utils/structureForm';
import { formatPosition } from '../../utils/structureText';
import { BindingNotice } from '../BindingNotice';

function PlacementSummary({
  placement: { draft, binding, adoptedStructure },
}: {
  placement: Placement;
}) {
  const { t } = useTranslation('structures');
  const units = useSettings(settings => settings.units);
  if (adoptedStructure) {
    return (
      <ListRow
        icon={STRUCTURE_ICONS[draft.kind]}
        title={draft.name}
        subtitle={t('placement.fromMap', {
          description: describeStructure(adoptedStructure, units),
        })}
      />
    );
  }
  const boundRoads = binding.preview?.roads.filter(road => road.isBound) ?? [];
  const roadNames = [...new Set(boundRoads.map(road => road.name ?? t('road.unnamed')))];
  return (
    <ListRow
      icon="map-marker-radius-outline"
      title={
        roadNames.length > 0 && !binding.isLoading ? roadNames.join(', ') : formatPosition(draft)
      }
      subtitle={t('placement.adjustHint')}
    />
  );
}

export function PlacementSheet({
  placement,
  onConfirm,
}: {
  placement: Placement;
  onConfirm: () => void;
}) {
  const { t } = useTranslation('structures', { keyPrefix: 'placement' });
  const { draft } = placement;
  if (!hasPosition(draft)) {
    return (
      <MapSheet>
        <ListRow
          icon="gesture-tap"
          title={t('title')}
          subtitle={t(placement.hasAdoptableStructures ? 'hint' : 'zoomHint')}
        />
      </MapSheet>
    );
  }
  const isValid = isInRegion(draft.region, draft);
  const confirmButton = (
    <Button
      isLarge
      label={t(placement.adoptedStructure ? 'adopt' : 'confirm')}
      isDisabled={!isValid}
      onPress={onConfirm}
    />
  );
  return (
    <PlanSheet footer={confirmButton}>
      <PlacementSummary placement={placement} />
      {isValid ? (
        <BindingNotice binding={placement.binding} />
      ) : (
        <Notice
          tone="danger"
          message={t('outsideRegion', { region: formatRegion(draft.region) })}
        />
      )}
    </PlanSheet>
  );
}
