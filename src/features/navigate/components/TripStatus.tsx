import { useTranslation } from 'react-i18next';
import { Icon, type IconName } from '../../../shared/components';
import type { Tone } from '../../../shared/constants/theme';
import { useIsOnline } from '../../../store/hooks';
import { useGuidance, useTrip } from '../hooks/useTrip';
import { DrivingText } from './DrivingText';
import { Pill } from './Pill';

function StatusPill({ icon, tone, label }: { icon: IconName; tone: Tone; label: string }) {
  return (
    <Pill role="status" $tone={tone}>
      <Icon name={icon} color={tone} size={20} />
      <DrivingText variant="captionStrong">{label}</DrivingText>
    </Pill>
  );
}

/** Shows the most serious problem with the position, the sound or the connection. */
export function TripStatus() {
  const { t } = useTranslation('navigate');
  const signal = useGuidance(guidance => guidance.signal);
  const hasAudioFailure = useTrip(({ trip }) => trip?.hasAudioFailure);
  const isOnline = useIsOnline();
  if (signal === 'lost') {
    return <StatusPill icon="crosshairs-off" tone="danger" label={t('status.lost')} />;
  }
  if (signal === 'estimated') {
    return <StatusPill icon="crosshairs-question" tone="caution" label={t('status.estimated')} />;
  }
  if (hasAudioFailure) {
    return <StatusPill icon="volume-variant-off" tone="caution" label={t('status.audioFailure')} />;
  }
  return isOnline ? null : (
    <StatusPill icon="cloud-off-outline" tone="secondary" label={t('status.offline')} />
  );
}
