import { formatDistance, type Hazard, type RouteStructure } from '@spanwise/core';
import { useTranslation } from 'react-i18next';
import { LimitRoundel, Column, MenuRow, RowCard, Text } from '../../../shared/components';
import { STRUCTURE_ICONS } from '../../../shared/constants/icons';
import { formatHazard, formatStructureKind, getStructureSigns } from '../../../shared/wording';
import { useSettings } from '../../../store/hooks';

interface RouteStructureRowProps {
  structure: RouteStructure;
  hazards: readonly Hazard[];
  onPress: () => void;
}

export function RouteStructureRow({ structure, hazards, onPress }: RouteStructureRowProps) {
  const { t } = useTranslation('routeDetail');
  const units = useSettings(settings => settings.units);
  const { name, kind, level, startM } = structure;
  const isOverhead = level === 'under' && kind === 'bridge';
  const position = t(isOverhead ? 'structures.overhead' : 'structures.position', {
    kind: formatStructureKind(kind),
    distance: formatDistance(startM, units),
  });
  const hazardTexts = hazards.map(hazard => formatHazard(hazard, units, kind));
  const signs = (
    <Column $gap="xs">
      {getStructureSigns(structure, units).map(sign => (
        <LimitRoundel key={sign.accessibilityLabel} {...sign} />
      ))}
    </Column>
  );
  return (
    <RowCard>
      <MenuRow
        icon={STRUCTURE_ICONS[kind]}
        tone={hazards.length > 0 ? 'caution' : 'secondary'}
        title={name}
        subtitle={position}
        accessibilityHint={[position, ...hazardTexts].join('. ')}
        trailing={signs}
        onPress={onPress}
      >
        {hazardTexts.map(hazardText => (
          <Text key={hazardText} variant="captionStrong" color="caution">
            {hazardText}
          </Text>
        ))}
      </MenuRow>
    </RowCard>
  );
}
