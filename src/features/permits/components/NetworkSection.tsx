import {
  getAvailableNetworks,
  SPEED_LIMIT_RANGE_KMH,
  type PermitFields,
  type Region,
} from '@spanwise/core';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipGroup, Notice, Section } from '../../../shared/components';
import { FormMeasureField, FormMultiChipGroup } from '../../../shared/forms';
import { formatNetwork, formatRegion } from '../../../shared/wording';
import { useFleetData } from '../../../store/hooks';
import { listSourceChoices } from '../utils/networkLines';

interface NetworkSectionProps {
  form: UseFormReturn<PermitFields>;
}

/** Hidden while there is nothing to choose. */
function RegionField({ form: { control, setValue } }: NetworkSectionProps) {
  const { t } = useTranslation('permits');
  const fleet = useFleetData(state => state.fleet);
  const { field, fieldState } = useController({ control, name: 'region' });
  const regions = [...new Set([...(fleet?.regionsEnabled ?? []), field.value])];

  function changeRegion(region: Region): void {
    if (region !== field.value) {
      field.onChange(region);
      setValue('networks', []);
      setValue('networkSources', []);
    }
  }

  if (regions.length === 1 && !fieldState.error) {
    return null;
  }
  return (
    <ChipGroup
      label={t('fields.region')}
      options={regions.map(value => ({ value, label: formatRegion(value) }))}
      value={field.value}
      error={fieldState.error?.message}
      onChange={changeRegion}
    />
  );
}

export function NetworkSection({ form }: NetworkSectionProps) {
  const { t } = useTranslation(['permits', 'forms']);
  const { control } = form;
  const fleet = useFleetData(state => state.fleet);
  const flags = useFleetData(state => state.regionFlags);
  const sources = useFleetData(state => state.networkSources);
  const [region, networks, networkSources] = useWatch({
    control,
    name: ['region', 'networks', 'networkSources'],
  });
  const availableNetworks = getAvailableNetworks(region, fleet?.regionsEnabled ?? [], flags);
  const networkChoices = [...new Set([...availableNetworks, ...networks])];
  const sourceChoices = listSourceChoices({ region, networks, networkSources }, sources);

  return (
    <Section title={t('sections.roads')}>
      <RegionField form={form} />
      <FormMultiChipGroup
        control={control}
        name="networks"
        label={t('fields.networks')}
        options={networkChoices.map(value => ({ value, label: formatNetwork(value) }))}
      />
      {networkChoices.length === 0 && <Notice tone="caution" message={t('fields.noNetworks')} />}
      {sourceChoices.length > 0 && (
        <FormMultiChipGroup
          control={control}
          name="networkSources"
          label={t('fields.networkSources')}
          hint={t('fields.networkSourcesHint')}
          options={sourceChoices.map(name => ({ value: name, label: name }))}
        />
      )}
      <FormMeasureField
        control={control}
        name="speedLimitKmh"
        label={t('fields.speedLimitKmh')}
        hint={t('fields.speedLimitHint')}
        placeholder={t('forms:optional')}
        quantity="speed"
        measureRole="limit"
        range={SPEED_LIMIT_RANGE_KMH}
      />
    </Section>
  );
}
