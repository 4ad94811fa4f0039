import { isObstacle, type ClosedStructure, type Violation } from '@spanwise/core';
import { useTranslation } from 'react-i18next';
import { Icon, LimitRoundel } from '../../../shared/components';
import { describeViolation } from '../../../shared/wording';
import { useSettings } from '../../../store/hooks';
import { getClosure } from '../guidance/routeClosure';
import { getBannerWarning } from '../guidance/selectors';
import { getWarningKey } from '../guidance/warnings';
import { useGuidance } from '../hooks/useTrip';
import { ALERT_SIGN_SIZE, AlertBanner } from './AlertBanner';
import { WarningBanner } from './WarningBanner';

const STOP_SIGN = <Icon name="alert-octagon" color="onBright" size={ALERT_SIGN_SIZE} />;

function AlarmBanner({ structure }: { structure: ClosedStructure }) {
  const { t } = useTranslation('navigate');
  const units = useSettings(settings => settings.units);
  const sign = structure.violations
    .map(violation => describeViolation(violation, units).sign)
    .find(Boolean);
  return (
    <AlertBanner
      tone="danger"
      sign={sign ? <LimitRoundel size={ALERT_SIGN_SIZE} {...sign} /> : STOP_SIGN}
      title={t('alerts.stop', { name: structure.name })}
      message={t('alerts.closed')}
      selectDistanceM={({ alarm }) => alarm?.distanceM ?? 0}
    />
  );
}

function ClosureBanner({ violation }: { violation: Violation }) {
  const { t } = useTranslation('navigate');
  const units = useSettings(settings => settings.units);
  const failure = useGuidance(({ reroute }) => reroute.failure);
  const { subject, reason } = describeViolation(violation, units);
  const message = failure
    ? t('alerts.noDetour', { reason: t(`rerouteFailures.${failure}`) })
    : t('alerts.findingDetour');
  if (!isObstacle(violation)) {
    return (
      <AlertBanner
        tone="danger"
        sign={STOP_SIGN}
        title={`${subject}: ${reason}`}
        message={message}
      />
    );
  }
  return (
    <AlertBanner
      tone="danger"
      sign={STOP_SIGN}
      title={t('alerts.routeClosed', { name: subject })}
      message={message}
      selectDistanceM={({ progressM }) => violation.startM - progressM}
    />
  );
}

/** Shows one banner, for the most urgent alert. Other warnings are in `WarningQueue`. */
export function CurrentAlert() {
  const closedStructure = useGuidance(({ alarm }) => alarm?.structure);
  const closure = useGuidance(getClosure);
  const warning = useGuidance(getBannerWarning);
  const route = useGuidance(({ prepared }) => prepared.route);
  if (closedStructure) {
    return <AlarmBanner key={closedStructure.id} structure={closedStructure} />;
  }
  if (closure) {
    return <ClosureBanner violation={closure} />;
  }
  return (
    warning &&
    route && <WarningBanner key={getWarningKey(warning)} route={route} warning={warning} />
  );
}
