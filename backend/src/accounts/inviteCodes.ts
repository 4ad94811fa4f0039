import { randomInt } from 'node:crypto';
import { DAY_MS } from '../clock.ts';

export const INVITE_LIFETIME_MS = 7 * DAY_MS;

/** Omits 0, 1, I, L, O and U, which are easily misread. Ten characters give 49 bits. */
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';
const GROUP_LENGTH = 5;

/** Returns the stored form, `XXXXX-XXXXX`, for any case, spacing and hyphenation. */
export function normalizeInviteCode(text: string): string {
  const characters = text.toUpperCase().replace(/[^A-Z0-9]/g, '');
  return `${characters.slice(0, GROUP_LENGTH)}-${characters.slice(GROUP_LENGTH)}`;
}

export function generateInviteCode(): string {
  const characters = Array.from(
    { length: 2 * GROUP_LENGTH },
    () => ALPHABET[randomInt(ALPHABET.length)],
  );
  return normalizeInviteCode(characters.join(''));
}
