import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, MultiChipGroup, Notice, SelectField } from '../../../shared/components';
import { FieldRow } from '../../../shared/forms';
import { useAppNavigation } from '../../../shared/navigation/stack';
import { formatNetwork, formatRegion } from '../../../shared/wording';
import { useIsOnline, useSettings } from '../../../store/hooks';
import { useActiveSelection } from '../hooks/useActiveSelection';
import type { NetworkSelection } from '../hooks/useNetworkSelection';
import type { Calculation } from '../hooks/useRouteCalculation';
import { ConnectNotice, FailureNotice } from './FailureNotice';
import { PlanSheet } from './PlanSheet';
import { SelectionSheet, type SelectionStep } from './SelectionSheet';

function NetworkChips({ available, permitted, enabled, setEnabled }: NetworkSelection) {
  const { t } = useTranslation('plan');
  const region = useSettings(settings => settings.region);
  if (available.length === 0) {
    return (
      <Notice
        tone="caution"
        message={t('networks.noneAvailable', { region: formatRegion(region) })}
      />
    );
  }
  return (
    <MultiChipGroup
      label={t('networks.label')}
      options={available.map(value => ({
        value,
        label: formatNetwork(value),
        isDisabled: !permitted.includes(value),
      }))}
      values={enabled}
      onChange={setEnabled}
      error={permitted.length > 0 && enabled.length === 0 ? t('networks.noneSelected') : undefined}
    />
  );
}

const BUTTON_LABEL_KEYS = {
  idle: 'calculate',
  outdated: 'calculate',
  done: 'calculate',
  calculating: 'calculating',
  failed: 'common:retry',
} as const;

interface TripFormProps {
  networks: NetworkSelection;
  calculation: Calculation;
  onCalculate: () => void;
}

export function TripForm({ networks, calculation, onCalculate }: TripFormProps) {
  const { t } = useTranslation(['plan', 'common']);
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { vehicle, permit, hasValidPermit } = useActiveSelection();
  const [step, setStep] = useState<SelectionStep>(null);

  if (!isOnline) {
    const openDownloads = () => navigation.navigate('Downloads');
    return (
      <PlanSheet
        footer={
          <Button
            label={t('offline.openDownloads')}
            icon="download"
            variant="secondary"
            onPress={openDownloads}
          />
        }
      >
        <ConnectNotice />
      </PlanSheet>
    );
  }

  const calculateButton = (
    <Button
      label={t(BUTTON_LABEL_KEYS[calculation.status])}
      icon={calculation.status === 'failed' ? 'refresh' : 'directions'}
      isLarge
      isLoading={calculation.status === 'calculating'}
      isDisabled={permit !== null && networks.enabled.length === 0}
      onPress={permit ? onCalculate : () => setStep('permit')}
    />
  );

  return (
    <PlanSheet footer={calculateButton}>
      {calculation.status === 'failed' && (
        <FailureNotice title={t('failed')} error={calculation.error} />
      )}
      {calculation.status === 'outdated' && <Notice message={t('outdated')} />}
      <FieldRow>
        <SelectField
          label={t('vehicle.label')}
          value={vehicle?.label ?? null}
          placeholder={t('choose')}
          onPress={() => setStep('vehicle')}
        />
        <SelectField
          label={t('permit.label')}
          value={permit?.reference ?? null}
          placeholder={t('choose')}
          error={vehicle && !hasValidPermit ? t('permit.none') : undefined}
          onPress={() => setStep('permit')}
        />
      </FieldRow>
      <NetworkChips {...networks} />
      <SelectionSheet step={step} onStepChange={setStep} />
    </PlanSheet>
  );
}
