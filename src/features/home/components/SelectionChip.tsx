import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Icon, IconDisc, Text } from '../../../shared/components';
import { VEHICLE_ICONS } from '../../../shared/constants/icons';
import { glowStyle } from '../../../shared/constants/theme';
import { useFleetData } from '../../../store/hooks';
import { SelectionSheet, type SelectionStep } from '../../plan/components/SelectionSheet';
import { useActiveSelection } from '../../plan/hooks/useActiveSelection';
import { GlassPill, StaticGlassPill } from './GlassPill';

function FleetName() {
  const name = useFleetData(fleetData => fleetData.fleet?.name);
  return (
    <StaticGlassPill style={glowStyle}>
      <IconDisc name="domain" size={40} />
      <Text variant="bodyStrong" numberOfLines={1}>
        {name}
      </Text>
    </StaticGlassPill>
  );
}

/** The active vehicle and permit, or the fleet's name while it has no vehicle. */
export function SelectionChip() {
  const { t } = useTranslation(['home', 'plan']);
  const { vehicles, vehicle, permit, hasValidPermit } = useActiveSelection();
  const [step, setStep] = useState<SelectionStep>(null);
  if (vehicles.length === 0) {
    return <FleetName />;
  }
  const vehicleText = vehicle?.label ?? t('plan:vehicle.placeholder');
  const missingPermitText = t(hasValidPermit ? 'plan:permit.placeholder' : 'plan:permit.none');
  const permitText = vehicle && (permit?.reference ?? missingPermitText);

  return (
    <>
      <GlassPill
        accessibilityLabel={t('selection', {
          names: [vehicleText, permitText].filter(Boolean).join(', '),
        })}
        style={glowStyle}
        onPress={() => setStep('vehicle')}
      >
        <IconDisc name={VEHICLE_ICONS[vehicle?.type ?? 'truck']} size={40} />
        <Column $fill $gap="none">
          <Text variant="bodyStrong" numberOfLines={1}>
            {vehicleText}
          </Text>
          {permitText ? (
            <Text variant="label" color={permit ? 'secondary' : 'caution'} numberOfLines={1}>
              {permitText}
            </Text>
          ) : null}
        </Column>
        <Icon name="chevron-down" color="secondary" size={20} />
      </GlassPill>
      <SelectionSheet step={step} onStepChange={setStep} />
    </>
  );
}
