import { useTranslation } from 'react-i18next';
import { Button, GlassPanel, IconButton, ListRow } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation/stack';
import { useTrip } from '../hooks/useTrip';

/** Leads back to a trip that is running without its screen, or that an app restart interrupted. */
export function ResumeTripCard() {
  const { t } = useTranslation('navigate');
  const navigation = useAppNavigation();
  const runningTrip = useTrip(({ trip }) => trip?.details);
  const interruptedTrip = useTrip(state => state.interruptedTrip);
  const discardTrip = useTrip(state => state.discardInterruptedTrip);

  if (runningTrip) {
    return (
      <GlassPanel>
        <ListRow
          icon="navigation"
          title={t('resume.underWay')}
          subtitle={t('resume.destination', { destination: runningTrip.destinationName })}
        />
        <Button
          variant="secondary"
          label={t('resume.open')}
          onPress={() => navigation.navigate('Navigate')}
        />
      </GlassPanel>
    );
  }
  if (interruptedTrip === null) {
    return null;
  }
  const { destinationName } = interruptedTrip.details;
  const route = interruptedTrip.plannedRoute;
  return (
    <GlassPanel tone="caution">
      <ListRow
        icon="map-marker-path"
        tone="caution"
        title={t('resume.interrupted')}
        subtitle={t('resume.destination', { destination: destinationName })}
        trailing={
          <IconButton icon="close" accessibilityLabel={t('resume.discard')} onPress={discardTrip} />
        }
      />
      <Button
        variant="secondary"
        icon="play"
        label={t('resume.resume')}
        onPress={() =>
          navigation.navigate('StartTrip', { route, destinationName, isResuming: true })
        }
      />
    </GlassPanel>
  );
}
