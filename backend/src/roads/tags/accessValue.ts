import type { BanRule, RoadLimit } from '../graph/limits.ts';
import type { VehicleCondition } from '../graph/vehicleConditions.ts';
import { OTHER_ROAD_USERS, splitValues } from './tags.ts';

export type AccessLevel = 'open' | 'local' | 'closed';

const OPEN_WORDS = ['', 'yes', 'designated', 'permissive', 'official', 'public', 'lane', 'only'];
const LOCAL_WORDS = [
  ...['destination', 'delivery', 'local', 'private', 'customers', 'customer', 'permit'],
  ...['residents', 'driveway', 'discouraged', 'unsuitable'],
];
const CLOSED_WORDS = ['no', 'closed', 'restricted', 'prohibited'];

/** The most permissive item of a list or of a road's lanes decides. Null is unreadable. */
export function parseAccessLevel(value: string): AccessLevel | null {
  const words = splitValues(value.toLowerCase().replace(/;\s*$/, ''));
  if (value.trim() !== '' && words.some(word => OPEN_WORDS.includes(word))) {
    return 'open';
  }
  if (words.some(word => LOCAL_WORDS.includes(word))) {
    return 'local';
  }
  const isClosed = words.some(word => CLOSED_WORDS.includes(word) || OTHER_ROAD_USERS.has(word));
  return isClosed ? 'closed' : null;
}

export function createBan(rule: BanRule, conditions: VehicleCondition[] = []): RoadLimit {
  const exemptsDestination = rule === 'local_access_only';
  return { reading: 'ban', rule, value: null, conditions, exemptsDestination };
}

export function createUnreadableBan(rule: BanRule, conditions: VehicleCondition[]): RoadLimit {
  return { reading: 'unreadable', rule, value: null, conditions, exemptsDestination: false };
}
