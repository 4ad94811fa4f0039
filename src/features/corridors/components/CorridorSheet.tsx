import {
  networkSegmentInputSchema,
  STRUCTURE_RANGES,
  type Network,
  type NetworkSegmentFields,
  type Permit,
} from '@spanwise/core';
import { useTranslation } from 'react-i18next';
import { FieldError, RowCard } from '../../../shared/components';
import {
  FormChipGroup,
  FormMeasureField,
  FormOptionList,
  FormSheet,
  FormSwitchRow,
  FormTextField,
  useFormSubmit,
  useSchemaForm,
} from '../../../shared/forms';
import { formatNetwork } from '../../../shared/wording';
import type { SaveResult } from '../../../store/fleetData/fleetDataState';

interface CorridorSheetProps {
  title: string;
  initialValues: NetworkSegmentFields;
  /** Undefined when editing a corridor of the whole fleet, which then stays so. */
  permit: Permit | undefined;
  networks: readonly Network[];
  saveValues: (values: NetworkSegmentFields) => Promise<SaveResult>;
  onSaved: () => void;
  onClose: () => void;
}

export function CorridorSheet({
  title,
  initialValues,
  permit,
  networks,
  saveValues,
  onSaved,
  onClose,
}: CorridorSheetProps) {
  const { t } = useTranslation(['corridors', 'forms']);
  const form = useSchemaForm<NetworkSegmentFields>(networkSegmentInputSchema, initialValues);
  const { control, formState } = form;
  const submitForm = useFormSubmit(form);
  // These two values have no field of their own.
  const lineError = (formState.errors.polyline ?? formState.errors.region)?.message;
  const networkOptions = [...new Set([...networks, initialValues.network])].map(value => ({
    value,
    label: formatNetwork(value),
  }));

  return (
    <FormSheet
      control={control}
      title={title}
      onSubmit={() => submitForm({ saveValues, savedMessage: t('saved'), onSaved })}
      onClose={onClose}
    >
      {lineError ? <FieldError message={lineError} /> : null}
      <FormTextField control={control} name="source" label={t('fields.name')} />
      <FormChipGroup
        control={control}
        name="network"
        label={t('fields.network')}
        options={networkOptions}
      />
      {permit && (
        <FormOptionList
          control={control}
          name="permitId"
          label={t('fields.scope')}
          options={[
            { value: permit.id, title: t('fields.permit'), subtitle: permit.reference },
            { value: null, title: t('fields.fleet'), subtitle: t('fields.fleetHint') },
          ]}
        />
      )}
      <FormMeasureField
        control={control}
        name="maxHeightM"
        label={t('fields.maxHeightM')}
        hint={t('fields.maxHeightHint')}
        placeholder={t('forms:optional')}
        quantity="dimension"
        measureRole="limit"
        range={STRUCTURE_RANGES.maxHeightM}
      />
      <RowCard>
        <FormSwitchRow
          control={control}
          name="dgProhibited"
          title={t('fields.dgProhibited')}
          subtitle={t('fields.dgProhibitedHint')}
        />
      </RowCard>
    </FormSheet>
  );
}
