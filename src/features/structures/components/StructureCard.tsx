import type { Structure } from '@spanwise/core';
import { memo } from 'react';
import { Column, Icon, PressableCard, Row, Text } from '../../../shared/components';
import { STRUCTURE_ICONS } from '../../../shared/constants/icons';
import { useHasLargeText } from '../../../shared/hooks/useHasLargeText';
import { useAppNavigation } from '../../../shared/navigation/stack';
import { formatStructureKind } from '../../../shared/wording';
import { useSettings } from '../../../store/hooks';
import { WaitingBadge } from '../../offline/components/WaitingBadge';
import { describeStructure } from '../../permits/utils/describeStructure';
import { LimitSigns } from './LimitSigns';
import { StructureBadges } from './StructureBadges';

function StructureCardContent({ structure }: { structure: Structure }) {
  const navigation = useAppNavigation();
  const units = useSettings(settings => settings.units);
  const hasLargeText = useHasLargeText();
  const Layout = hasLargeText ? Column : Row;
  const { id, name, kind, externalId } = structure;
  return (
    <PressableCard
      accessibilityLabel={name}
      accessibilityHint={describeStructure(structure, units)}
      onPress={() => navigation.navigate('StructureDetail', { structureId: id })}
    >
      <Layout>
        <Column $fill={!hasLargeText} $gap="xs">
          <Text variant="bodyStrong" numberOfLines={2}>
            {name}
          </Text>
          <Row $gap="xs">
            <Icon name={STRUCTURE_ICONS[kind]} color="accent" size={18} />
            <Text variant="caption" color="secondary" numberOfLines={1}>
              {[formatStructureKind(kind), externalId].filter(Boolean).join(' · ')}
            </Text>
          </Row>
          <Row $wrap $gap="xs" $align="flex-start">
            <StructureBadges structure={structure} />
            <WaitingBadge recordId={id} />
          </Row>
        </Column>
        <LimitSigns structure={structure} />
      </Layout>
    </PressableCard>
  );
}

/** Memoized, so that a keystroke in the search field renders only the cards that it reveals. */
export const StructureCard = memo(StructureCardContent);
