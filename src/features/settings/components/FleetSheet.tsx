import { fleetInputSchema, regionSchema, type Fleet } from '@spanwise/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/components';
import {
  FormMultiChipGroup,
  FormSheet,
  FormTextField,
  useFormSubmit,
  useSchemaForm,
} from '../../../shared/forms';
import { formatRegion } from '../../../shared/wording';
import { useFleetData } from '../../../store/hooks';

const fleetFormSchema = fleetInputSchema.omit({ displayName: true });
type FleetFields = Pick<Fleet, 'name' | 'regionsEnabled'>;

export function FleetSheet({ fleet, onClose }: { fleet: Fleet; onClose: () => void }) {
  const { t } = useTranslation('settings', { keyPrefix: 'fleet' });
  const updateFleet = useFleetData(state => state.updateFleet);
  const hasUsCorridors = useFleetData(state => state.regionFlags.usCorridors);
  const form = useSchemaForm<FleetFields>(fleetFormSchema, fleet);
  const { control } = form;
  const { dirtyFields } = form.formState;
  const submitForm = useFormSubmit(form);
  const regions = useWatch({ control, name: 'regionsEnabled' });

  /** Omits untouched fields, so that another manager's change to one is not reverted. */
  function saveValues({ name, regionsEnabled }: FleetFields) {
    return updateFleet({
      name: dirtyFields.name ? name : undefined,
      regionsEnabled: dirtyFields.regionsEnabled ? regionsEnabled : undefined,
    });
  }

  return (
    <FormSheet
      control={control}
      title={t('edit')}
      onSubmit={() => submitForm({ saveValues, savedMessage: t('saved'), onSaved: onClose })}
      onClose={onClose}
    >
      <FormTextField control={control} name="name" label={t('name')} autoCapitalize="words" />
      <FormMultiChipGroup
        control={control}
        name="regionsEnabled"
        label={t('regions')}
        hint={t('regionsHint')}
        options={regionSchema.options.map(value => ({ value, label: formatRegion(value) }))}
      />
      {regions.includes('US') && !hasUsCorridors && (
        <Notice tone="caution" message={t('usUnavailable')} />
      )}
    </FormSheet>
  );
}
