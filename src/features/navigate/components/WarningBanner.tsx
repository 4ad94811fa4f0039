import { formatSpeed, toDisplaySpeed, type Route, type Warning } from '@spanwise/core';
import { useTranslation } from 'react-i18next';
import { Icon, LimitRoundel, Touchable } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation/stack';
import { getLimitSign } from '../../../shared/wording';
import { useSettings } from '../../../store/hooks';
import { formatWarningHazards } from '../warningDisplay';
import { ALERT_SIGN_SIZE, AlertBanner } from './AlertBanner';

/** The clearance where it is low, else the crossing speed, else a warning triangle. */
function WarningSign({ warning }: { warning: Warning }) {
  const units = useSettings(settings => settings.units);
  const clearanceM = warning.hazards.find(hazard => hazard.type === 'low_clearance')?.clearanceM;
  const speedKmh = warning.hazards.find(hazard => hazard.type === 'condition')?.condition
    .speedLimitKmh;
  if (clearanceM) {
    return <LimitRoundel size={ALERT_SIGN_SIZE} {...getLimitSign('height', clearanceM, units)} />;
  }
  if (speedKmh) {
    const figure = String(toDisplaySpeed(speedKmh, units).amount);
    return (
      <LimitRoundel
        size={ALERT_SIGN_SIZE}
        figure={figure}
        accessibilityLabel={formatSpeed(speedKmh, units)}
      />
    );
  }
  return <Icon name="alert" color="onBright" size={ALERT_SIGN_SIZE} />;
}

export function WarningBanner({ route, warning }: { route: Route; warning: Warning }) {
  const { t } = useTranslation('navigate');
  const navigation = useAppNavigation();
  const units = useSettings(settings => settings.units);
  const label = t('alerts.warning', { name: warning.name });
  const message = formatWarningHazards(route, warning, units);
  return (
    <Touchable
      accessibilityLabel={label}
      accessibilityHint={message}
      onPress={() =>
        navigation.navigate('RouteStructure', { route, structureId: warning.structureId })
      }
    >
      <AlertBanner
        tone="caution"
        accessibilityLabel={label}
        sign={<WarningSign warning={warning} />}
        title={warning.name}
        message={message}
        selectDistanceM={({ progressM }) => warning.distanceFromStartM - progressM}
      />
    </Touchable>
  );
}
