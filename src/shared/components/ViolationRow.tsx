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

/** What is at fault, its limit, the vehicle's figure and what would have to change. */
export function ViolationRow({ violation, units }: { violation: Violation; units: UnitSystem }) {
  const { subject, reason, remedies, sign } = describeViolation(violation, units);
  const leading = sign ? (
    <LimitRoundel {...sign} />
  ) : (
    <IconDisc name={RULE_ICONS[violation.rule] ?? 'cancel'} tone="danger" size={ROUNDEL_SIZE} />
  );
  return (
    <ListRow title={subject} subtitle={reason} leading={leading}>
      {remedies.map(remedy => (
        <Text key={remedy} variant="captionStrong" color="caution">
          {remedy}
        </Text>
      ))}
    </ListRow>
  );
}
