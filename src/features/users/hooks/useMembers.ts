import type { Member } from '@spanwise/core';
import { useMemo } from 'react';
import { sortByName } from '../../../shared/records';
import { useRecords } from '../../../store/hooks';
import { getMemberName } from '../utils/members';

/** Active and invited members, sorted by name. */
export function useMembers(): readonly Member[] {
  const members = useRecords('members');
  return useMemo(() => {
    const currentMembers = members.filter(member => member.status !== 'removed');
    return sortByName(currentMembers, getMemberName);
  }, [members]);
}
