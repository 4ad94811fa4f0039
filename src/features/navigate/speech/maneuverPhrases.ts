import type { Maneuver, TurnDirection } from '@spanwise/core';
import type { TFunction } from 'i18next';
import { IMMINENT_DISTANCE_M, type Instruction } from '../guidance/prompts';
import { formatSpokenDistance, type SpeechLocale } from './spokenUnits';

const EXIT_ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth'] as const;

export function getTurnSide(direction: TurnDirection): 'left' | 'right' | 'straight' {
  if (direction.endsWith('left')) {
    return 'left';
  }
  return direction.endsWith('right') ? 'right' : 'straight';
}

export function capitalizePhrase(phrase: string): string {
  return phrase.charAt(0).toUpperCase() + phrase.slice(1);
}

function formatRoundabout(t: TFunction<'speech'>, exitNumber: number | undefined): string {
  if (!exitNumber) {
    return t('roundabout.enter');
  }
  const ordinal = EXIT_ORDINALS.at(exitNumber - 1);
  return ordinal ? t(`roundabout.${ordinal}`) : t('roundabout.numbered', { exitNumber });
}

/** Returns a lowercase phrase without the road, such as "turn left". */
export function formatAction(t: TFunction<'speech'>, maneuver: Maneuver): string {
  const { type, direction } = maneuver;
  switch (type) {
    case 'depart':
    case 'turn':
      return t(`action.${direction}`);
    case 'roundabout':
      return formatRoundabout(t, maneuver.exitNumber);
    case 'via':
      return direction === 'u_turn' ? t('viaTurnBack') : t('via');
    case 'ferry':
    case 'arrive':
      return t(type);
    default:
      return t(`${type}.${getTurnSide(direction)}`);
  }
}

export function formatActionWithRoad(
  t: TFunction<'speech'>,
  maneuver: Maneuver,
  isImminent = false,
): string {
  const { type, direction, toward } = maneuver;
  const action = formatAction(t, maneuver);
  if (type === 'via' || type === 'arrive') {
    return isImminent && direction !== 'u_turn' ? t(`imminent.${type}`) : action;
  }
  if (toward) {
    return t('toward', { action, place: toward });
  }
  const road = maneuver.roadName ?? maneuver.roadNumber;
  return road && type !== 'ferry' ? t('onto', { action, road }) : action;
}

export function formatInstruction(
  locale: SpeechLocale,
  { maneuver, nextManeuver, isChained }: Instruction,
  distanceM: number,
): string {
  const { t } = locale;
  const isImminent = distanceM <= IMMINENT_DISTANCE_M;
  let action = formatActionWithRoad(t, maneuver, isImminent);
  if (isChained && nextManeuver) {
    action = t('chained', { action, nextAction: formatAction(t, nextManeuver) });
  }
  if (!isImminent) {
    action = t('inDistance', { action, distance: formatSpokenDistance(locale, distanceM) });
  }
  return `${capitalizePhrase(action)}.`;
}
