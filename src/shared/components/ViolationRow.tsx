import type { UnitSystem, Violation } from '@spanwise/core';
import { describeViolation } from '../wording';
import { IconDisc, type IconName } from './Icon';
import { LimitRoundel, ROUNDEL_SIZE } from './LimitRoundel';
import { ListRow } from './ListRow';
import { Text } from './Text';

const RULE_ICONS: Partial<Record<Violation['rule'], IconName>> = {
  restricted: 'lock-outline',
  dangerous_goods: 'fire-alert',
  barrier: 'boom-gate',
  network_share: 'road-variant',
  permit_dates: 'calendar-remove',
};

interface ViolationRowProps {
  violation: Violation;
  units: UnitSystem;
  /** For a list whose heading already names the structure. */
  omitsSubject?: boolean;
}

/** What is at fault, its limit, the vehicle's figure and what would have to change. */
export function ViolationRow({ violation, units, omitsSubject = false }: ViolationRowProps) {
  const { subject, reason, remedies, sign } = describeViolation(violation, units);
  const leading = sign ? (
    <LimitRoundel {...sign} />
  ) : (
    <IconDisc name={RULE_ICONS[violation.rule] ?? 'cancel'} tone="danger" size={ROUNDEL_SIZE} />
  );
  const text = omitsSubject ? { title: reason } : { title: subject, subtitle: reason };
  return (
    <ListRow {...text} leading={leading}>
      {remedies.map(remedy => (
        <Text key={remedy} variant="captionStrong" color="caution">
          {remedy}
        </Text>
      ))}
    </ListRow>
  );
}
