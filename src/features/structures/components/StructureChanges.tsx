import { formatDistance, getDistanceM, type StructureFields } from '@spanwise/core';
import { useTranslation } from 'react-i18next';
import { Column, Text } from '../../../shared/components';
import { useFleetData, useSettings } from '../../../store/hooks';
import { compareFields } from '../../offline/fieldComparison';

/** `formatDistance` rounds anything shorter to zero. */
const MIN_STATED_MOVE_M = 5;

interface StructureChangesProps {
  before: StructureFields;
  after: StructureFields;
}

export function StructureChanges({ before, after }: StructureChangesProps) {
  const { t } = useTranslation('structures', { keyPrefix: 'changes' });
  const units = useSettings(settings => settings.units);
  const recordsById = useFleetData(state => state.recordsById);
  const { lat, lon, ...otherFields } = after;
  const movedM = getDistanceM(before, { lat, lon });
  return (
    <Column $gap="none">
      {compareFields(before, otherFields, units, recordsById).map(({ name, label, texts }) => (
        <Text key={name} variant="caption" color="secondary">
          {t('from', { label, before: texts[0] })} <Text variant="captionStrong">{texts[1]}</Text>
        </Text>
      ))}
      {movedM > 0 && (
        <Text variant="caption" color="secondary">
          {movedM < MIN_STATED_MOVE_M
            ? t('movedSlightly')
            : t('moved', { distance: formatDistance(movedM, units) })}
        </Text>
      )}
    </Column>
  );
}
