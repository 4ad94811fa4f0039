import { useTranslation } from 'react-i18next';
import { Button, GlassPanel, ListRow } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation/stack';
import { formatError } from '../../../shared/wording';
import { useFleetData, useIsManager, useRecords } from '../../../store/hooks';
import { useActiveSelection } from '../../plan/hooks/useActiveSelection';

const STEP_ICONS = {
  noVehicle: 'truck-outline',
  noPermit: 'file-document-plus-outline',
} as const;

function FirstLoadCard() {
  const { t } = useTranslation(['home', 'common']);
  const { syncError, isSyncing, synchronizeData } = useFleetData(fleetData => fleetData);
  if (!syncError || isSyncing) {
    return (
      <GlassPanel>
        <ListRow icon="cloud-sync-outline" title={t('setup.loading')} />
      </GlassPanel>
    );
  }
  return (
    <GlassPanel tone="danger">
      <ListRow
        icon="cloud-alert-outline"
        tone="danger"
        title={t('setup.loadFailed')}
        subtitle={formatError(syncError)}
      />
      <Button label={t('common:retry')} onPress={() => void synchronizeData()} />
    </GlassPanel>
  );
}

function StepCard({ step, onPress }: { step: keyof typeof STEP_ICONS; onPress: () => void }) {
  const { t } = useTranslation('home');
  const isManager = useIsManager();
  return (
    <GlassPanel>
      <ListRow
        icon={STEP_ICONS[step]}
        title={t(`setup.${step}.title`)}
        subtitle={t(`setup.${step}.${isManager ? 'manager' : 'driver'}`)}
      />
      {isManager && <Button label={t(`setup.${step}.action`)} onPress={onPress} />}
    </GlassPanel>
  );
}

/** The next thing that the fleet needs before it can plan a route, if there is one. */
export function SetupCard() {
  const navigation = useAppNavigation();
  const isLoaded = useFleetData(fleetData => fleetData.isLoaded);
  const permits = useRecords('permits');
  const { vehicles, vehicle } = useActiveSelection();
  if (!isLoaded) {
    return <FirstLoadCard />;
  }
  if (vehicles.length === 0) {
    return <StepCard step="noVehicle" onPress={() => navigation.navigate('Vehicles')} />;
  }
  if (permits.length === 0) {
    return (
      <StepCard
        step="noPermit"
        onPress={() => navigation.navigate('PermitForm', { vehicleId: vehicle?.id })}
      />
    );
  }
  return null;
}
