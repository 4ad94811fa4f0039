import type { StructureFields } from '@spanwise/core';
import { LimitRoundel, Row } from '../../../shared/components';
import { getStructureSigns } from '../../../shared/wording';
import { useSettings } from '../../../store/hooks';

const SIGN_SIZE = 48;

export function LimitSigns({ structure }: { structure: StructureFields }) {
  const units = useSettings(settings => settings.units);
  return (
    <Row $gap="xs">
      {getStructureSigns(structure, units).map(sign => (
        <LimitRoundel key={sign.accessibilityLabel} size={SIGN_SIZE} {...sign} />
      ))}
    </Row>
  );
}
