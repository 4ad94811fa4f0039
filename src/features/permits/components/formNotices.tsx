import type { Permit, PermitFields } from '@spanwise/core';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice, Section, Text } from '../../../shared/components';
import { useRecords } from '../../../store/hooks';
import { useHasNetworkLines } from '../hooks/useHasNetworkLines';
import { listCountedCorridors, type PermitScope } from '../utils/networkLines';
import { NoLinesNotice } from './NoLinesNotice';

function usePermitScope(control: Control<PermitFields>, id: string | undefined): PermitScope {
  const [region, networks, networkSources] = useWatch({
    control,
    name: ['region', 'networks', 'networkSources'],
  });
  return { id, region, networks, networkSources };
}

interface RenewalNoticeProps {
  control: Control<PermitFields>;
  renewedPermit: Permit;
}

export function RenewalNotice({ control, renewedPermit: { id, reference } }: RenewalNoticeProps) {
  const { t } = useTranslation('permits');
  const corridors = listCountedCorridors(
    usePermitScope(control, id),
    useRecords('networkSegments'),
  );
  return (
    <Notice icon="content-copy" message={t('renew.notice', { reference })}>
      {corridors.length > 0 && (
        <Text variant="caption">{t('renew.corridors', { count: corridors.length })}</Text>
      )}
    </Notice>
  );
}

interface CorridorOfferProps {
  control: Control<PermitFields>;
  /** The permit whose corridors the saved permit will have. */
  permitId: string | undefined;
  onAddCorridor: () => void;
}

/** Comes last in the form, so that the proposed route already avoids the excluded structures. */
export function CorridorOffer({ control, permitId, onAddCorridor }: CorridorOfferProps) {
  const { t } = useTranslation('permits');
  const scope = usePermitScope(control, permitId);
  const hasLines = useHasNetworkLines(scope);
  if (hasLines || scope.networks.length === 0) {
    return null;
  }
  return (
    <Section title={t('sections.corridors')}>
      <NoLinesNotice onAddCorridor={onAddCorridor} />
    </Section>
  );
}
