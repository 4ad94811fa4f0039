import type { Permit } from '@spanwise/core';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '../../../shared/components';
import { SearchableRows } from '../../../shared/search/SearchableRows';
import { formatCondition } from '../../../shared/wording';
import { useFleetData, useSettings } from '../../../store/hooks';

interface PermitRowsProps {
  structureId: string;
  permits: readonly Permit[];
  onOpen: (permitId: string) => void;
}

function getReference(permit: Permit): string {
  return permit.reference;
}

/** The permits that name a structure, each with its terms for that structure. */
export function PermitRows({ structureId, permits, onOpen }: PermitRowsProps) {
  const { t } = useTranslation('structures');
  const units = useSettings(settings => settings.units);
  const vehicles = useFleetData(state => state.recordsById.vehicles);

  function renderPermit(permit: Permit) {
    const condition = permit.conditions.find(entry => entry.structureId === structureId);
    const isExcluded = !condition || permit.excludedStructureIds.includes(structureId);
    const terms = isExcluded ? t('permits.excluded') : formatCondition(condition, units);
    return (
      <MenuRow
        key={permit.id}
        icon="file-document-outline"
        tone={isExcluded ? 'danger' : 'caution'}
        title={permit.reference}
        subtitle={[vehicles.get(permit.vehicleId)?.label, terms].filter(Boolean).join(' · ')}
        onPress={() => onOpen(permit.id)}
      />
    );
  }

  return <SearchableRows items={permits} getText={getReference} renderItem={renderPermit} />;
}
