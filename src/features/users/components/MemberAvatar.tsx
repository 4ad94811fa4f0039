import type { Member } from '@spanwise/core';
import { IconDisc } from '../../../shared/components';

const ROLE_ICONS = { driver: 'steering', manager: 'shield-account-outline' } as const;

export function MemberAvatar({ member }: { member: Member }) {
  return member.status === 'invited' ? (
    <IconDisc name="email-outline" tone="secondary" />
  ) : (
    <IconDisc name={ROLE_ICONS[member.role]} />
  );
}
