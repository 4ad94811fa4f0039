import {
  createGuidanceState,
  reduceGuidance,
} from '../../../../src/features/navigate/guidance/guidance';
import { createFixSource } from './fixes';

/** Starts guidance on `route`, and records the effects of every event. */
export function startDrive(route, closedStructures = []) {
  let state = createGuidanceState({ route, violations: [], closedStructures });
  const effects = [];

  function dispatchEvent(event) {
    const transition = reduceGuidance(state, event);
    state = transition.state;
    effects.push(...transition.effects);
  }

  const listRequests = () => effects.filter(effect => effect.type === 'request_route');
  const listAnnouncements = type =>
    effects.filter(effect => effect.announcement?.type === type).map(effect => effect.announcement);
  const fixSource = createFixSource(fix => dispatchEvent({ type: 'fix', fix }));

  dispatchEvent({ type: 'start' });
  return {
    ...fixSource,
    effects,
    dispatchEvent,
    listRequests,
    listAnnouncements,
    listStatuses: () => listAnnouncements('status').map(announcement => announcement.status),
    getState: () => state,
    driveEast: (fromM, toM, speedMps?) =>
      fixSource.drivePath(
        [
          [fromM, 0],
          [toM, 0],
        ],
        speedMps,
      ),
    answerRequest: (newRoute, requestId = listRequests().at(-1).requestId) =>
      dispatchEvent({ type: 'reroute_succeeded', requestId, route: newRoute }),
    failRequest: (failure = 'no_route') =>
      dispatchEvent({
        type: 'reroute_failed',
        requestId: listRequests().at(-1).requestId,
        failure,
      }),
  };
}
