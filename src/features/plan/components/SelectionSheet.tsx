import type { Permit, Vehicle } from '@spanwise/core';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Notice } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation/stack';
import { formatRegion } from '../../../shared/wording';
import { useIsManager, useRecords, useSettings } from '../../../store/hooks';
import { useToday } from '../../../shared/hooks/useToday';
import { useActiveSelection } from '../hooks/useActiveSelection';
import { findActivePermit, listVehiclePermits } from '../utils/selection';
import { PermitOptions } from './PermitOptions';
import { VehicleOptions } from './VehicleOptions';

/** Null while the sheet is closed. */
export type SelectionStep = 'vehicle' | 'permit' | null;

function NoPermitNotice({ vehicle, onNavigate }: { vehicle: Vehicle; onNavigate: () => void }) {
  const { t } = useTranslation('plan');
  const navigation = useAppNavigation();
  const isManager = useIsManager();
  const region = useSettings(settings => settings.region);
  const title = t('permit.noneForVehicle', {
    vehicle: vehicle.label,
    region: formatRegion(region),
  });

  function openPermitForm() {
    onNavigate();
    navigation.navigate('PermitForm', { vehicleId: vehicle.id });
  }

  return isManager ? (
    <Notice
      tone="caution"
      title={title}
      action={{ label: t('permit.add'), icon: 'plus', onPress: openPermitForm }}
    />
  ) : (
    <Notice tone="caution" title={title} message={t('permit.askManager')} />
  );
}

interface SelectionSheetProps {
  step: SelectionStep;
  onStepChange: (step: SelectionStep) => void;
}

/** Chooses the active vehicle, and then its permit unless exactly one is valid. */
export function SelectionSheet({ step, onStepChange }: SelectionSheetProps) {
  const { t } = useTranslation('plan');
  const { vehicle: activeVehicle, hasValidPermit } = useActiveSelection();
  const allPermits = useRecords('permits');
  const region = useSettings(settings => settings.region);
  const updateSettings = useSettings(settings => settings.updateSettings);
  const today = useToday();
  const closeSheet = () => onStepChange(null);

  function selectVehicle(vehicle: Vehicle) {
    updateSettings({ activeVehicleId: vehicle.id });
    const permits = listVehiclePermits(allPermits, vehicle.id, region, today);
    onStepChange(findActivePermit(permits, null, today) ? null : 'permit');
  }

  function selectPermit(permit: Permit) {
    updateSettings({ activeVehicleId: permit.vehicleId, activePermitId: permit.id });
    closeSheet();
  }

  if (step === 'permit' && activeVehicle) {
    return (
      <BottomSheet
        isVisible
        title={t('permit.placeholder')}
        subtitle={activeVehicle.label}
        onClose={closeSheet}
      >
        {!hasValidPermit && <NoPermitNotice vehicle={activeVehicle} onNavigate={closeSheet} />}
        <PermitOptions onSelect={selectPermit} />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet isVisible={step !== null} title={t('vehicle.placeholder')} onClose={closeSheet}>
      <VehicleOptions onSelect={selectVehicle} />
    </BottomSheet>
  );
}
