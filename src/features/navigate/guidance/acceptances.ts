import {
  isUnknownHazard,
  type Hazard,
  type Route,
  type RouteNotice,
  type Warning,
} from '@spanwise/core';

/** Something that the driver must accept. `key` identifies it across the routes of one trip. */
export type Acceptance =
  | { type: 'hazard'; key: string; warning: Warning; hazard: Hazard }
  | { type: 'notice'; key: string; notice: RouteNotice };

function requiresAcceptance(hazard: Hazard): boolean {
  return hazard.type === 'condition' ? hazard.condition.pilotRequired : isUnknownHazard(hazard);
}

function createHazardAcceptance(warning: Warning, hazard: Hazard): Acceptance {
  const rule = hazard.type === 'unreadable_limit' ? hazard.rule : '';
  return { type: 'hazard', key: `${warning.structureId}:${hazard.type}:${rule}`, warning, hazard };
}

function createNoticeAcceptance(route: Route, notice: RouteNotice): Acceptance {
  // Every route has its own origin, so accepting a turn at one origin does not cover the next.
  const isTurnAtOrigin = notice.type === 'turn_back' && notice.at === 'origin';
  return { type: 'notice', key: isTurnAtOrigin ? `${route.id}:turn_back` : notice.type, notice };
}

/** Lists the pilot requirements and unknown limits beyond `progressM`, then the route's notices. */
export function listAcceptances(route: Route, progressM: number): Acceptance[] {
  const hazardAcceptances = route.warnings
    .filter(warning => warning.endM >= progressM)
    .flatMap(warning =>
      warning.hazards
        .filter(requiresAcceptance)
        .map(hazard => createHazardAcceptance(warning, hazard)),
    );
  const noticeAcceptances = route.notices.map(notice => createNoticeAcceptance(route, notice));

  const acceptancesByKey = new Map<string, Acceptance>();
  for (const acceptance of [...hazardAcceptances, ...noticeAcceptances]) {
    if (!acceptancesByKey.has(acceptance.key)) {
      acceptancesByKey.set(acceptance.key, acceptance);
    }
  }
  return [...acceptancesByKey.values()];
}
