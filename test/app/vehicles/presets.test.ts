import { expect, test } from 'vitest';
import { VEHICLE_PRESETS } from '../../../src/features/vehicles/utils/presets';
import { vehicleFormSchema } from '../../../src/features/vehicles/utils/vehicleForm';

test.each(Object.entries(VEHICLE_PRESETS))('the form accepts the %s preset', (_, preset) => {
  const result = vehicleFormSchema.safeParse({ ...preset, label: 'Rig', isConfirmed: true });

  expect(result.error).toBeUndefined();
});

test.each(Object.entries(VEHICLE_PRESETS))(
  'the axle groups of %s add up to its gross mass',
  (_, preset) => {
    const groupedMassT = preset.axleGroups.reduce((total, group) => total + group.massT, 0);

    expect(groupedMassT).toBeCloseTo(preset.grossMassT, 3);
  },
);
