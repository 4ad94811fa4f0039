import type { MapStructure } from '@spanwise/core';
import { useTranslation } from 'react-i18next';
import { OptionRow, Text } from '../../../../shared/components';
import { STRUCTURE_ICONS } from '../../../../shared/constants/icons';
import { useFleetData, useSettings } from '../../../../store/hooks';
import type { StructureSelection } from '../../hooks/useStructureSelection';
import { describeStructure } from '../../utils/describeStructure';

interface StructureOptionProps {
  structure: MapStructure;
  selection: StructureSelection;
}

/** Shows the coordinates, which are all that tells apart two structures of the same name. */
export function StructureOption({ structure, selection }: StructureOptionProps) {
  const { t } = useTranslation('permits');
  const units = useSettings(settings => settings.units);
  const isInFleet = useFleetData(state => state.recordsById.structures.has(structure.id));
  const isListed = selection.isListed(structure.id);
  const coordinates = `${structure.lat.toFixed(4)}, ${structure.lon.toFixed(4)}`;
  return (
    <OptionRow
      role="checkbox"
      icon={STRUCTURE_ICONS[structure.kind]}
      tone={isInFleet ? 'accent' : 'secondary'}
      title={structure.name}
      subtitle={describeStructure(structure, units)}
      isSelected={selection.isChosen(structure.id)}
      isDisabled={isListed}
      onPress={() => selection.toggleStructure(structure)}
    >
      <Text variant="label" color="secondary">
        {isInFleet ? coordinates : t('picker.fromMap', { coordinates })}
      </Text>
      {isListed && (
        <Text variant="label" color="good">
          {t('picker.onPermit')}
        </Text>
      )}
    </OptionRow>
  );
}
