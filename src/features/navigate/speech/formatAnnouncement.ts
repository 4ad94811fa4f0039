import {
  isObstacle,
  type Hazard,
  type PermitCondition,
  type UnitSystem,
  type Violation,
  type Warning,
} from '@spanwise/core';
import { i18n } from '../../../i18n';
import type { VoiceLanguage } from '../../../shared/services/feedback';
import type { Acceptance } from '../guidance/acceptances';
import type { Announcement } from '../guidance/announcement';
import { IMMINENT_DISTANCE_M } from '../guidance/prompts';
import { formatInstruction } from './maneuverPhrases';
import {
  formatSpokenClearance,
  formatSpokenDistance,
  formatSpokenSpeed,
  type SpeechLocale,
} from './spokenUnits';

/** A longer note would delay the next prompt, so it is only shown. */
const MAX_SPOKEN_NOTE_LENGTH = 80;
const MAX_SPOKEN_ACCEPTANCES = 2;

export interface VoiceSettings {
  language: VoiceLanguage;
  units: UnitSystem;
}

function formatCondition(locale: SpeechLocale, condition: PermitCondition): string {
  const { t } = locale;
  const { speedLimitKmh, laneRule, pilotRequired, note } = condition;
  const sentences: string[] = [];
  if (speedLimitKmh !== null) {
    sentences.push(t('hazard.speed', { speed: formatSpokenSpeed(locale, speedLimitKmh) }));
  }
  if (laneRule !== 'any') {
    sentences.push(t(`hazard.${laneRule}`));
  }
  if (pilotRequired) {
    sentences.push(t('hazard.pilot'));
  }
  if (note !== null && note.length <= MAX_SPOKEN_NOTE_LENGTH) {
    sentences.push(note.endsWith('.') ? note : `${note}.`);
  } else if (note !== null || sentences.length === 0) {
    sentences.push(t('hazard.condition'));
  }
  return sentences.join(' ');
}

function formatHazard(locale: SpeechLocale, hazard: Hazard): string {
  switch (hazard.type) {
    case 'condition':
      return formatCondition(locale, hazard.condition);
    case 'low_clearance':
      return locale.t('hazard.low_clearance', {
        clearance: formatSpokenClearance(locale, hazard.clearanceM),
      });
    default:
      return locale.t(`hazard.${hazard.type}`);
  }
}

function formatWarning(
  locale: SpeechLocale,
  { name, hazards }: Warning,
  distanceM: number,
): string {
  const heading =
    distanceM <= IMMINENT_DISTANCE_M
      ? locale.t('warning.here', { name })
      : locale.t('warning.ahead', { name, distance: formatSpokenDistance(locale, distanceM) });
  return [heading, ...hazards.map(hazard => formatHazard(locale, hazard))].join(' ');
}

function formatAcceptance(locale: SpeechLocale, acceptance: Acceptance): string {
  const { t } = locale;
  if (acceptance.type === 'notice') {
    return t(`acceptances.${acceptance.notice.type}`);
  }
  const { warning, hazard } = acceptance;
  const hazardText = hazard.type === 'condition' ? t('hazard.pilot') : formatHazard(locale, hazard);
  return t('acceptances.hazard', { name: warning.name, hazard: hazardText });
}

function formatAcceptances(locale: SpeechLocale, acceptances: readonly Acceptance[]): string {
  const { t } = locale;
  const sentences = acceptances
    .slice(0, MAX_SPOKEN_ACCEPTANCES)
    .map(acceptance => formatAcceptance(locale, acceptance));
  const remainingCount = acceptances.length - MAX_SPOKEN_ACCEPTANCES;
  if (remainingCount > 0) {
    sentences.push(t('acceptances.remainder', { remainingCount }));
  }
  return [t('acceptances.intro'), ...sentences, t('acceptances.outro')].join(' ');
}

/** Repeats the cause, because a quick answer cuts the announcement of a closure short. */
function formatReroute({ t }: SpeechLocale, closure: Violation | null): string {
  if (closure === null) {
    return t('rerouted.deviation');
  }
  const name = isObstacle(closure) ? closure.name : null;
  return name ? t('rerouted.closure', { name }) : t('rerouted.invalid');
}

export function formatAnnouncement(announcement: Announcement, voice: VoiceSettings): string {
  const t = i18n.getFixedT(voice.language, 'speech');
  const locale = { t, units: voice.units };
  if (announcement.type === 'status') {
    return t(`status.${announcement.status}`);
  }
  if (announcement.type === 'rerouted') {
    return formatReroute(locale, announcement.closure);
  }
  if (announcement.type === 'acceptances') {
    return formatAcceptances(locale, announcement.acceptances);
  }

  const distance = formatSpokenDistance(locale, announcement.distanceM);
  switch (announcement.type) {
    case 'maneuver':
      return formatInstruction(locale, announcement.instruction, announcement.distanceM);
    case 'continue':
      return t('continue', { distance });
    case 'warning':
      return formatWarning(locale, announcement.warning, announcement.distanceM);
    case 'closed_structure':
      return t('closedStructure', { name: announcement.structure.name, distance });
    case 'route_closed': {
      const { name } = announcement.violation;
      return name
        ? t('routeClosed.named', { name, distance })
        : t('routeClosed.unnamed', { distance });
    }
    case 'return_to_route':
    case 'go_to_route': {
      const position = t(`routePosition.${announcement.direction ?? 'unknown'}`, { distance });
      return `${t(announcement.type)} ${position}`;
    }
  }
}
