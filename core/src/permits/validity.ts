import type { PermitFields } from '../schemas/permit.ts';
import { addDays, countDaysBetween } from './calendarDay.ts';

export type PermitDates = Pick<PermitFields, 'validFrom' | 'validTo'>;
export type PermitValidity = 'valid' | 'expires_soon' | 'expired' | 'not_begun';

const EXPIRES_SOON_DAYS = 14;

/** `validFrom` and `validTo` are both inclusive. `today` comes from `getCalendarDay`. */
export function isPermitValid({ validFrom, validTo }: PermitDates, today: string): boolean {
  return validFrom <= today && today <= validTo;
}

export function getPermitValidity(permit: PermitDates, today: string): PermitValidity {
  if (!isPermitValid(permit, today)) {
    return today < permit.validFrom ? 'not_begun' : 'expired';
  }
  return countDaysBetween(today, permit.validTo) <= EXPIRES_SOON_DAYS ? 'expires_soon' : 'valid';
}

/** A period of the same length that starts the day after `validTo`, or `today` if that is later. */
export function getRenewalDates({ validFrom, validTo }: PermitDates, today: string): PermitDates {
  const firstDay = validTo < today ? today : addDays(validTo, 1);
  return { validFrom: firstDay, validTo: addDays(firstDay, countDaysBetween(validFrom, validTo)) };
}
