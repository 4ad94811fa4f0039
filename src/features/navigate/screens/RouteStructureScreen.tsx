import {
  formatDimension,
  formatDistance,
  formatMass,
  type Route,
  type RouteStructure,
} from '@spanwise/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import {
  Column,
  DetailRow,
  Divider,
  EmptyState,
  FormScreen,
  LimitRoundel,
  Notice,
  Row,
  RowCard,
  Section,
  Text,
} from '../../../shared/components';
import { radii } from '../../../shared/constants/theme';
import { AppMap, createRouteSource, createTripStructureSource } from '../../../shared/map';
import type { ScreenProps } from '../../../shared/navigation/stack';
import { RecordHeading } from '../../../shared/records';
import type { MapCamera } from '../../../shared/services/map';
import { formatHazard, formatStructureKind, getStructureSigns } from '../../../shared/wording';
import { useRecord, useSettings } from '../../../store/hooks';

const MAP_ZOOM = 14.5;

interface StructureProps {
  route: Route;
  structure: RouteStructure;
}

function StructureMap({ route, structure, isWarned }: StructureProps & { isWarned: boolean }) {
  const { t } = useTranslation('navigate');
  const camera = useMemo(
    (): MapCamera => ({ mode: 'center', center: structure, zoom: MAP_ZOOM }),
    [structure],
  );
  const sources = useMemo(
    () => [
      createRouteSource([route]),
      createTripStructureSource([{ ...structure, status: isWarned ? 'warned' : 'open' }]),
    ],
    [route, structure, isWarned],
  );
  return (
    <MapFrame>
      <AppMap
        accessibilityLabel={t('structure.mapLabel', { name: structure.name })}
        sources={sources}
        camera={camera}
      />
    </MapFrame>
  );
}

function StructureLimits({ route, structure: { maxHeightM, maxMassT, level } }: StructureProps) {
  const { t } = useTranslation('navigate', { keyPrefix: 'structure' });
  const units = useSettings(settings => settings.units);
  const vehicle = useRecord('vehicles', route.vehicleId);
  return (
    <Section title={t('limits')} gap="sm">
      {(level === 'under' || maxHeightM !== null) && (
        <RowCard>
          <DetailRow
            label={t('clearance')}
            value={
              maxHeightM === null ? t('notRecorded') : formatDimension(maxHeightM, units, 'limit')
            }
          />
          {vehicle && (
            <DetailRow
              label={t('vehicleHeight')}
              value={formatDimension(vehicle.heightM, units, 'vehicle')}
            />
          )}
        </RowCard>
      )}
      {(level === 'on' || maxMassT !== null) && (
        <RowCard>
          <DetailRow
            label={t('massLimit')}
            value={maxMassT === null ? t('notRecorded') : formatMass(maxMassT, units, 'limit')}
          />
          {vehicle && (
            <DetailRow
              label={t('vehicleMass')}
              value={formatMass(vehicle.grossMassT, units, 'vehicle')}
            />
          )}
        </RowCard>
      )}
    </Section>
  );
}

/** A route can pass one structure twice, such as over it and then under it. */
function StructurePass({ route, structure }: StructureProps) {
  const { t } = useTranslation('navigate', { keyPrefix: 'structure' });
  const units = useSettings(settings => settings.units);
  const warning = route.warnings.find(
    ({ structureId, endM }) => structureId === structure.id && endM === structure.endM,
  );
  const passage = structure.kind === 'tunnel' ? 'through' : structure.level;
  return (
    <>
      <Column $gap="md">
        <Row>
          <Column $fill>
            <RecordHeading title={structure.name}>
              <Text color="secondary">
                {t(`passages.${passage}`, { kind: formatStructureKind(structure.kind) })}
              </Text>
            </RecordHeading>
          </Column>
          {getStructureSigns(structure, units).map(sign => (
            <LimitRoundel key={sign.accessibilityLabel} {...sign} />
          ))}
        </Row>
        {warning?.hazards.map((hazard, index) => (
          <Notice
            key={index}
            tone="caution"
            title={formatHazard(hazard, units, structure.kind)}
            message={
              hazard.type === 'condition'
                ? t(structure.restricted ? 'restricted' : 'condition')
                : undefined
            }
          />
        ))}
        <StructureMap route={route} structure={structure} isWarned={warning !== undefined} />
      </Column>
      <StructureLimits route={route} structure={structure} />
      <Section title={t('details')}>
        <RowCard>
          <DetailRow label={t('position')} value={formatDistance(structure.startM, units)} />
          <Divider />
          <DetailRow label={t('source')} value={t(`sources.${structure.source}`)} />
        </RowCard>
      </Section>
    </>
  );
}

export function RouteStructureScreen({ route: { params } }: ScreenProps<'RouteStructure'>) {
  const { t } = useTranslation('navigate');
  const { route, structureId } = params;
  const passes = route.structures.filter(structure => structure.id === structureId);
  return (
    <FormScreen>
      {passes.length === 0 && <EmptyState icon="bridge" title={t('structure.missing')} />}
      {passes.map((structure, index) => (
        <StructurePass key={index} route={route} structure={structure} />
      ))}
    </FormScreen>
  );
}

/** Ignores touches, so that a drag scrolls the page. */
const MapFrame = styled.View`
  height: 200px;
  overflow: hidden;
  border-radius: ${radii.card}px;
  pointer-events: none;
`;
