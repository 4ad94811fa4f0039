import { formatDistance, type RouteResponse } from '@spanwise/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import {
  BottomSheet,
  Column,
  Icon,
  Section,
  Text,
  Touchable,
  ViolationRow,
} from '../../../shared/components';
import { spacing } from '../../../shared/constants/theme';
import { describeViolation, formatDuration } from '../../../shared/wording';
import { useSettings } from '../../../store/hooks';
import { getDistinctViolations, getViolationKey } from '../utils/response';

/** The count and reasons in brief. A tap opens each hidden route's violations. */
export function HiddenRoutes({ response }: { response: RouteResponse }) {
  const { t } = useTranslation('plan');
  const units = useSettings(settings => settings.units);
  const [isOpen, setIsOpen] = useState(false);
  const title = t('hidden.count', { count: response.hiddenCount });
  const reasons = getDistinctViolations(response.hiddenRoutes.flatMap(route => route.violations))
    .map(violation => describeViolation(violation, units))
    .map(({ subject, reason, remedies, sign }) => `${subject}: ${sign ? remedies[0] : reason}.`)
    .join(' ');

  return (
    <>
      <Summary
        accessibilityLabel={title}
        accessibilityHint={reasons}
        onPress={() => setIsOpen(true)}
      >
        <Icon name="eye-off-outline" color="danger" size={20} />
        <Column $fill $gap="none">
          <Text variant="captionStrong">{title}</Text>
          <Text variant="label" color="secondary" numberOfLines={2}>
            {reasons}
          </Text>
        </Column>
        <Icon name="chevron-right" color="secondary" />
      </Summary>
      <BottomSheet
        isVisible={isOpen}
        title={title}
        subtitle={t('hidden.explanation')}
        onClose={() => setIsOpen(false)}
      >
        <Column $gap="md">
          {response.hiddenRoutes.map(({ distanceM, durationS, violations }, routeIndex) => (
            <Section
              key={routeIndex}
              gap="none"
              title={t('hidden.routeName', { number: routeIndex + 1 })}
              description={`${formatDuration(durationS)} · ${formatDistance(distanceM, units)}`}
            >
              {getDistinctViolations(violations).map(violation => (
                <ViolationRow
                  key={getViolationKey(violation)}
                  violation={violation}
                  units={units}
                />
              ))}
            </Section>
          ))}
        </Column>
      </BottomSheet>
    </>
  );
}

const Summary = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.sm + spacing.xs}px;
  padding: 0px ${spacing.sm + spacing.xs}px;
`;
