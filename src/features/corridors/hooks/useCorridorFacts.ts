import type { NetworkSegment } from '@spanwise/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNetwork } from '../../../shared/wording';
import { useRecord, useSettings } from '../../../store/hooks';
import { formatCorridorLength } from '../utils/corridorText';

/** A corridor's length, network and scope as display text. */
export function useCorridorFacts({ polyline, network, permitId }: NetworkSegment) {
  const { t } = useTranslation('corridors');
  const units = useSettings(settings => settings.units);
  const reference = useRecord('permits', permitId)?.reference ?? '';
  return {
    length: useMemo(() => formatCorridorLength(polyline, units), [polyline, units]),
    network: formatNetwork(network),
    scope: permitId === null ? t('fields.fleet') : t('permitScope', { reference }),
  };
}
