import { formatCalendarDay, getCalendarDay, type Permit, type Structure } from '@spanwise/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Button,
  DetailRow,
  FormScreen,
  LimitRoundel,
  ListRow,
  RowCard,
  Section,
} from '../../../shared/components';
import { STRUCTURE_ICONS } from '../../../shared/constants/icons';
import { useAppNavigation, type ScreenProps } from '../../../shared/navigation/stack';
import { MissingRecordScreen, RecordHeading } from '../../../shared/records';
import { formatRegion, formatStructureKind, getStructureSigns } from '../../../shared/wording';
import {
  useIsManager,
  useRecord,
  useRecords,
  useServices,
  useSettings,
} from '../../../store/hooks';
import { WaitingBadge } from '../../offline/components/WaitingBadge';
import { BindingMap } from '../components/BindingMap';
import { BindingNotice } from '../components/BindingNotice';
import { DeleteStructureButton } from '../components/DeleteStructureButton';
import { PermitRows } from '../components/PermitRows';
import { RoadList } from '../components/RoadList';
import { StructureBadges } from '../components/StructureBadges';
import { useBinding } from '../hooks/useBinding';
import { formatPosition } from '../utils/structureText';

function hasStructure(permit: Permit, structureId: string): boolean {
  return (
    permit.excludedStructureIds.includes(structureId) ||
    permit.conditions.some(condition => condition.structureId === structureId)
  );
}

function LimitFacts({ structure }: { structure: Structure }) {
  const { t } = useTranslation('structures');
  const units = useSettings(settings => settings.units);
  const signs = getStructureSigns(structure, units);
  if (signs.length === 0) {
    return <Section title={t('sections.limits')} description={t('noLimits')} />;
  }
  return (
    <Section title={t('sections.limits')}>
      <RowCard>
        {signs.map(sign => (
          <ListRow
            key={sign.accessibilityLabel}
            title={sign.accessibilityLabel}
            leading={<LimitRoundel {...sign} />}
          />
        ))}
      </RowCard>
    </Section>
  );
}

function RoadFacts({ structure }: { structure: Structure }) {
  const { t } = useTranslation('structures');
  const binding = useBinding(structure);
  const roads = binding.preview?.roads;
  return (
    <Section title={t('sections.road')} gap="sm">
      <BindingMap point={structure} roads={roads} />
      <BindingNotice binding={binding} />
      {roads && <RoadList roads={roads} kind={structure.kind} />}
    </Section>
  );
}

function RecordFacts({ structure }: { structure: Structure }) {
  const { t } = useTranslation('structures');
  const { clock } = useServices();
  const updatedDay = getCalendarDay(Date.parse(structure.updatedAt), clock.getTimeZone());
  return (
    <Section title={t('sections.details')}>
      <RowCard>
        {structure.externalId !== null && (
          <DetailRow label={t('fields.externalId')} value={structure.externalId} />
        )}
        <DetailRow label={t('fields.position')} value={formatPosition(structure)} />
        <DetailRow label={t('fields.region')} value={formatRegion(structure.region)} />
        <DetailRow label={t('fields.updatedAt')} value={formatCalendarDay(updatedDay)} />
      </RowCard>
    </Section>
  );
}

function StructureDetail({ structure }: { structure: Structure }) {
  const { t } = useTranslation('structures');
  const navigation = useAppNavigation();
  const isManager = useIsManager();
  const { id: structureId, kind } = structure;
  const allPermits = useRecords('permits');
  const permits = useMemo(
    () => allPermits.filter(permit => hasStructure(permit, structureId)),
    [allPermits, structureId],
  );

  const editButton = (
    <Button
      icon="pencil-outline"
      label={t('edit')}
      onPress={() => navigation.navigate('StructureForm', { structureId })}
    />
  );
  return (
    <FormScreen footer={isManager && editButton}>
      <RecordHeading title={structure.name}>
        <Badge label={formatStructureKind(kind)} icon={STRUCTURE_ICONS[kind]} />
        <StructureBadges structure={structure} />
        <WaitingBadge recordId={structureId} />
      </RecordHeading>
      <LimitFacts structure={structure} />
      <RoadFacts structure={structure} />
      {permits.length > 0 && (
        <Section title={t('sections.permits')}>
          <PermitRows
            structureId={structureId}
            permits={permits}
            onOpen={permitId => navigation.navigate('PermitDetail', { permitId })}
          />
        </Section>
      )}
      <RecordFacts structure={structure} />
      {isManager && <DeleteStructureButton structure={structure} permits={permits} />}
    </FormScreen>
  );
}

export function StructureDetailScreen({ route }: ScreenProps<'StructureDetail'>) {
  const structure = useRecord('structures', route.params.structureId);
  return structure ? <StructureDetail structure={structure} /> : <MissingRecordScreen />;
}
