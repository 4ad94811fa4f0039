import { formatDistance, type Hazard, type RouteStructure } from '@spanwise/core';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import {
  Column,
  Icon,
  LimitRoundel,
  ListRow,
  PressableCard,
  Row,
  Text,
} from '../../../shared/components';
import { STRUCTURE_ICONS } from '../../../shared/constants/icons';
import { spacing, themeColor } from '../../../shared/constants/theme';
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
  const signs = getStructureSigns(structure, units);
  const details = [position, ...hazardTexts, ...signs.map(sign => sign.accessibilityLabel)];
  return (
    <Container accessibilityLabel={name} accessibilityHint={details.join('. ')} onPress={onPress}>
      <ListRow
        icon={STRUCTURE_ICONS[kind]}
        tone={hazards.length > 0 ? 'caution' : 'secondary'}
        title={name}
        subtitle={position}
        trailing={<Icon name="chevron-right" color="secondary" />}
      />
      {(signs.length > 0 || hazards.length > 0) && (
        <Terms>
          {signs.map(sign => (
            <LimitRoundel key={sign.accessibilityLabel} {...sign} />
          ))}
          <HazardList $gap="xs">
            {hazardTexts.map(hazardText => (
              <Text key={hazardText} variant="captionStrong" color="caution">
                {hazardText}
              </Text>
            ))}
          </HazardList>
        </Terms>
      )}
    </Container>
  );
}

const Container = styled(PressableCard)`
  gap: 0px;
  padding: ${spacing.xs}px ${spacing.md}px;
`;

/** Long hazard text wraps below the signs instead of narrowing beside them. */
const Terms = styled(Row)`
  flex-wrap: wrap;
  padding: ${spacing.sm}px 0px;
  border-top-width: 1px;
  border-top-color: ${themeColor('border')};
`;

const HazardList = styled(Column)`
  max-width: 100%;
`;
