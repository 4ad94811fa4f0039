import moment from 'moment';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../store/hooks';

const MINUTE_MS = 60_000;

/** Formats the time since `timestamp`, such as "3 hours ago", and updates it each minute. */
export function useAge(timestamp: string): string {
  const { t } = useTranslation('offline');
  const { clock } = useServices();
  const [timeMs, setTimeMs] = useState(() => clock.getTimeMs());
  useEffect(() => clock.startTimer(() => setTimeMs(clock.getTimeMs()), MINUTE_MS), [clock, timeMs]);
  return timeMs - Date.parse(timestamp) < MINUTE_MS ? t('justNow') : moment(timestamp).from(timeMs);
}
