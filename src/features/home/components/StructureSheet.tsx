import type { Structure } from '@spanwise/core';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  BottomSheet,
  Button,
  LimitRoundel,
  ListRow,
  Notice,
  Row,
  Text,
  ViolationRow,
} from '../../../shared/components';
import type { StructureAssessor } from '../../../shared/map';
import { useAppNavigation } from '../../../shared/navigation/stack';
import { formatHazard, formatStructureKind, getStructureSigns } from '../../../shared/wording';
import { useIsManager, useSettings } from '../../../store/hooks';
import { useActiveSelection } from '../../plan/hooks/useActiveSelection';

const STATUS_TONES = { open: 'good', warned: 'caution', closed: 'danger' } as const;

interface StructureSheetProps {
  structure: Structure;
  assessor: StructureAssessor;
  onClose: () => void;
}

export function StructureSheet({ structure, assessor, onClose }: StructureSheetProps) {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  const isManager = useIsManager();
  const units = useSettings(settings => settings.units);
  const { vehicle } = useActiveSelection();
  const { id, name, kind, externalId, maxHeightM, maxMassT, restricted, riskLevel } = structure;
  const status = assessor.getStatus(structure);
  const violations = assessor.getViolations(structure);
  const hazards = status === 'warned' ? assessor.getHazards(structure) : [];

  // A violated limit is already shown, with its sign, by its ViolationRow.
  const violatedRules = violations.map(violation => violation.rule);
  const otherLimits = {
    maxHeightM: violatedRules.includes('height') ? null : maxHeightM,
    maxMassT: violatedRules.includes('mass') ? null : maxMassT,
  };

  function openForm() {
    onClose();
    navigation.navigate('StructureForm', { structureId: id });
  }

  return (
    <BottomSheet
      isVisible
      title={name}
      subtitle={[formatStructureKind(kind), externalId].filter(Boolean).join(' · ')}
      onClose={onClose}
      footer={
        isManager && (
          <Button
            label={t('structure.edit')}
            icon="pencil-outline"
            variant="secondary"
            onPress={openForm}
          />
        )
      }
    >
      {vehicle && (
        <Notice
          tone={STATUS_TONES[status]}
          title={t(`structure.${status}`, { vehicle: vehicle.label })}
        >
          {hazards.map(hazard => (
            <Text key={hazard.type} variant="caption">
              {formatHazard(hazard, units, kind)}
            </Text>
          ))}
        </Notice>
      )}
      {!vehicle && status !== 'open' && (
        <Row>
          {restricted && (
            <Badge label={t('structure.restricted')} tone="danger" icon="lock-outline" />
          )}
          {riskLevel === 'high' && (
            <Badge label={t('structure.highRisk')} tone="caution" icon="alert-outline" />
          )}
        </Row>
      )}
      {violations.map(violation => (
        <ViolationRow key={violation.rule} violation={violation} units={units} omitsSubject />
      ))}
      {getStructureSigns(otherLimits, units).map(sign => (
        <ListRow
          key={sign.accessibilityLabel}
          title={sign.accessibilityLabel}
          leading={<LimitRoundel {...sign} />}
        />
      ))}
      {maxHeightM === null && maxMassT === null && (
        <Text variant="caption" color="secondary">
          {t('structure.noLimits')}
        </Text>
      )}
    </BottomSheet>
  );
}
