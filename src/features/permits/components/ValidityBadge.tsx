import { formatCalendarDay, getPermitValidity, type PermitDates } from '@spanwise/core';
import { useTranslation } from 'react-i18next';
import { Badge, Column, Text } from '../../../shared/components';
import { useToday } from '../../../shared/hooks/useToday';

const BADGE_STYLES = {
  valid: { tone: 'good', icon: 'check-circle-outline' },
  expires_soon: { tone: 'caution', icon: 'clock-alert-outline' },
  expired: { tone: 'danger', icon: 'calendar-remove' },
  not_begun: { tone: 'danger', icon: 'calendar-clock' },
} as const;

export function ValidityBadge({ permit }: { permit: PermitDates }) {
  const { t } = useTranslation('permits', { keyPrefix: 'validity' });
  const validity = getPermitValidity(permit, useToday());
  return (
    <Column $gap="xs" $align="flex-start">
      <Badge label={t(validity)} {...BADGE_STYLES[validity]} />
      {validity === 'not_begun' && (
        <Text variant="label" color="secondary">
          {t('starts', { date: formatCalendarDay(permit.validFrom) })}
        </Text>
      )}
    </Column>
  );
}
