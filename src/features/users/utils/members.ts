import type { Member } from '@spanwise/core';
import { i18n } from '../../../i18n';

export function getMemberName(member: Member): string {
  return member.displayName;
}

export function formatMemberRole({ role, status }: Member): string {
  const roleName = i18n.t(`users:roles.${role}.title`);
  return status === 'invited' ? i18n.t('users:invitedRole', { role: roleName }) : roleName;
}

export function isInviteExpired({ inviteExpiresAt }: Member, nowMs: number): boolean {
  return inviteExpiresAt !== null && Date.parse(inviteExpiresAt) <= nowMs;
}

/** An invited manager does not count, because the invite may never be used. */
export function isLastManager(member: Member, members: readonly Member[]): boolean {
  const managers = members.filter(({ role, status }) => role === 'manager' && status === 'active');
  return managers.length === 1 && managers[0].id === member.id;
}
