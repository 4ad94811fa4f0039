import type { Route, Violation } from '@spanwise/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  FormScreen,
  Notice,
  OptionRow,
  RowCard,
  Section,
  useToast,
  ViolationRow,
} from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation/stack';
import { formatError } from '../../../shared/wording';
import { useSettings } from '../../../store/hooks';
import { useRouteVerification } from '../../../store/useRouteVerification';
import { LastCheckNotice } from '../../offline/components/LastCheckNotice';
import { usePlanAgain } from '../../offline/hooks/usePlanAgain';
import { AcceptanceList } from '../components/AcceptanceList';
import { TripSummaryCard } from '../components/TripSummaryCard';
import { listAcceptances } from '../guidance/acceptances';
import { getViaAhead } from '../guidance/reroutePolicy';
import { listViolationsAhead } from '../guidance/routeClosure';
import { useLocationAccess } from '../hooks/useLocationAccess';
import { useTrip } from '../hooks/useTrip';

interface FailedCheckProps {
  route: Route;
  destinationName: string;
  violations: readonly Violation[];
  progressM: number;
}

function FailedCheck({ route, destinationName, violations, progressM }: FailedCheckProps) {
  const { t } = useTranslation('navigate');
  const units = useSettings(settings => settings.units);
  const planAgain = usePlanAgain({ ...route, via: getViaAhead(route, progressM) }, destinationName);

  return (
    <FormScreen
      footer={<Button isLarge icon="routes" label={t('start.planAgain')} onPress={planAgain} />}
    >
      <Notice tone="danger" title={t('start.failedTitle')} message={t('start.failedMessage')} />
      <RowCard>
        {violations.map((violation, index) => (
          <ViolationRow key={index} violation={violation} units={units} />
        ))}
      </RowCard>
    </FormScreen>
  );
}

export function StartTripScreen({ navigation, route: { params } }: ScreenProps<'StartTrip'>) {
  const { t } = useTranslation('navigate');
  const showToast = useToast();
  const verification = useRouteVerification(params.route);
  const { refusal, requestAccess, openSettings } = useLocationAccess();
  const startTrip = useTrip(state => state.startTrip);
  const resumedTrip = useTrip(state => (params.isResuming ? state.interruptedTrip : null));
  // Keys, not a flag: a check that finishes later can add something that was not yet accepted.
  const [acceptedKeys, setAcceptedKeys] = useState(resumedTrip?.details.acceptedKeys ?? []);

  const progressM = resumedTrip?.progressM ?? 0;
  const violations = listViolationsAhead(verification.violations, progressM);
  const acceptances = listAcceptances(verification.route, progressM);
  const isAccepted = acceptances.every(({ key }) => acceptedKeys.includes(key));

  async function handleStart() {
    const isGranted = await requestAccess();
    if (isGranted && navigation.isFocused()) {
      startTrip({ ...params, acceptedKeys });
      navigation.reset({ index: 1, routes: [{ name: 'Home' }, { name: 'Navigate' }] });
    }
  }

  if (violations.length > 0 && !verification.isChecking) {
    return <FailedCheck {...params} violations={violations} progressM={progressM} />;
  }

  const footer = (
    <>
      {acceptances.length > 0 && (
        <OptionRow
          role="checkbox"
          title={t('start.acceptLabel', { count: acceptances.length })}
          isSelected={isAccepted}
          onPress={() => setAcceptedKeys(isAccepted ? [] : acceptances.map(({ key }) => key))}
        />
      )}
      <Button
        isLarge
        icon="navigation"
        label={t(verification.isChecking ? 'start.checking' : 'start.begin')}
        isLoading={verification.isChecking}
        isDisabled={!isAccepted}
        onPress={() => void handleStart().catch(error => showToast(formatError(error)))}
      />
    </>
  );
  const refusalNotice = refusal && (
    <Notice
      tone="danger"
      icon="crosshairs-off"
      title={t('permission.title')}
      message={t(refusal === 'approximate' ? 'permission.approximate' : 'permission.denied')}
      action={{ label: t('permission.openSettings'), icon: 'cog', onPress: openSettings }}
    />
  );

  return (
    <FormScreen header={refusalNotice} footer={footer}>
      <TripSummaryCard route={verification.route} destinationName={params.destinationName} />
      {acceptances.length > 0 && (
        <Section title={t('start.acceptTitle')}>
          <AcceptanceList route={verification.route} acceptances={acceptances} />
        </Section>
      )}
      <LastCheckNotice verification={verification} />
      <Notice
        icon="crosshairs-gps"
        title={t('start.backgroundTitle')}
        message={t('start.backgroundMessage')}
      />
    </FormScreen>
  );
}
