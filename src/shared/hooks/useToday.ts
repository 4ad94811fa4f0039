import { getCalendarDay } from '@spanwise/core';
import { useServices } from '../../store/hooks';

export function useToday(): string {
  const { clock } = useServices();
  return getCalendarDay(clock.getTimeMs(), clock.getTimeZone());
}
