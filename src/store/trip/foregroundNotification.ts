import { getCurrentInstruction } from '../../features/navigate/guidance/prompts';
import { getGuidanceMode } from '../../features/navigate/guidance/selectors';
import type { GuidanceState } from '../../features/navigate/guidance/state';
import {
  capitalizePhrase,
  formatActionWithRoad,
} from '../../features/navigate/speech/maneuverPhrases';
import { i18n } from '../../i18n';
import type { ForegroundService, TripNotification } from '../../shared/services/location';
import type { Unsubscribe } from '../../shared/services/system';
import { logError } from '../logError';
import type { RunningTripStore, Trip } from './tripState';

function formatBody(guidance: GuidanceState): string {
  const mode = getGuidanceMode(guidance);
  const instruction = getCurrentInstruction(guidance);
  if (mode !== 'following' || instruction === null) {
    return i18n.t(`navigate:modes.${mode}`);
  }
  return capitalizePhrase(
    formatActionWithRoad(i18n.getFixedT(null, 'speech'), instruction.maneuver),
  );
}

function createNotification({ details, guidance }: Trip): TripNotification {
  return {
    channelName: i18n.t('navigate:notification.channel'),
    title: i18n.t('navigate:notification.title', { destination: details.destinationName }),
    body: formatBody(guidance),
  };
}

/** Runs the foreground service, whose notification shows the next maneuver. */
export function runForegroundService(
  service: ForegroundService,
  store: RunningTripStore,
): Unsubscribe {
  service.startService(createNotification(store.getState())).catch(logError);
  const unsubscribe = store.subscribe((trip, previous) => {
    const hasChanged =
      getGuidanceMode(trip.guidance) !== getGuidanceMode(previous.guidance) ||
      getCurrentInstruction(trip.guidance) !== getCurrentInstruction(previous.guidance);
    if (hasChanged) {
      service.updateNotification(createNotification(trip)).catch(logError);
    }
  });

  return () => {
    unsubscribe();
    service.stopService().catch(logError);
  };
}
