import { useTranslation } from 'react-i18next';
import { Column, Section } from '../../../shared/components';
import { FieldRow, FormDateField, FormPage, FormTextField } from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/navigation/stack';
import { MissingRecordScreen } from '../../../shared/records';
import { CorridorOffer, RenewalNotice } from '../components/formNotices';
import { NetworkSection } from '../components/NetworkSection';
import { ConditionSection, ExclusionSection } from '../components/StructureSections';
import { VehicleField } from '../components/VehicleField';
import { usePermitForm } from '../hooks/usePermitForm';
import { usePickedStructures } from '../hooks/usePickedStructures';

export function PermitFormScreen({ route: { params } }: ScreenProps<'PermitForm'>) {
  const { t } = useTranslation('permits');
  const { form, original, renewedPermit, leaveDialog, savePermit } = usePermitForm(params);
  const { control } = form;
  const findStructure = usePickedStructures(form, params?.picked);
  const sourcePermit = original ?? renewedPermit;

  if (params?.permitId && !original) {
    return <MissingRecordScreen />;
  }
  return (
    <>
      <FormPage control={control} onSubmit={() => savePermit()}>
        <Column $gap="md">
          {renewedPermit && <RenewalNotice control={control} renewedPermit={renewedPermit} />}
          <VehicleField control={control} initialVehicleId={sourcePermit?.vehicleId} />
          <FormTextField
            control={control}
            name="reference"
            label={t('fields.reference')}
            placeholder={t('fields.referencePlaceholder')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </Column>
        <Section title={t('sections.validity')} description={t('fields.datesHint')}>
          <FieldRow>
            <FormDateField control={control} name="validFrom" label={t('fields.validFrom')} />
            <FormDateField control={control} name="validTo" label={t('fields.validTo')} />
          </FieldRow>
        </Section>
        <NetworkSection form={form} />
        <ExclusionSection control={control} findStructure={findStructure} />
        <ConditionSection control={control} findStructure={findStructure} />
        <CorridorOffer
          control={control}
          permitId={sourcePermit?.id}
          onAddCorridor={() => savePermit('CorridorEditor')}
        />
      </FormPage>
      {leaveDialog}
    </>
  );
}
