import type { StructureFields } from '@spanwise/core';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../shared/components';

export function StructureBadges({
  structure,
}: {
  structure: StructureFields & { unbound?: boolean };
}) {
  const { t } = useTranslation('structures');
  return (
    <>
      {structure.restricted && (
        <Badge label={t('fields.restricted')} tone="danger" icon="lock-outline" />
      )}
      {structure.riskLevel === 'high' && (
        <Badge label={t('fields.highRisk')} tone="caution" icon="alert-outline" />
      )}
      {structure.unbound && (
        <Badge label={t('unbound')} tone="caution" icon="map-marker-off-outline" />
      )}
    </>
  );
}
