import { CLEARANCE_MARGIN_M, STRUCTURE_RANGES, toDisplayDimension } from '@spanwise/core';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Divider, RowCard, Section, SwitchRow } from '../../../shared/components';
import { FieldRow, FormMeasureField, FormSwitchRow } from '../../../shared/forms';
import { useSettings } from '../../../store/hooks';
import type { StructureFormValues } from '../utils/structureForm';

export function LimitSection({ control }: { control: Control<StructureFormValues> }) {
  const { t } = useTranslation('structures');
  const units = useSettings(settings => settings.units);
  const { field: riskLevel } = useController({ control, name: 'riskLevel' });
  const { amount, unit } = toDisplayDimension(CLEARANCE_MARGIN_M, units, 'vehicle');
  return (
    <Section title={t('sections.limits')} description={t('sections.limitsHint', { amount, unit })}>
      <FieldRow>
        <FormMeasureField
          control={control}
          name="maxHeightM"
          label={t('fields.maxHeightM')}
          placeholder={t('fields.noLimit')}
          quantity="dimension"
          measureRole="limit"
          range={STRUCTURE_RANGES.maxHeightM}
        />
        <FormMeasureField
          control={control}
          name="maxMassT"
          label={t('fields.maxMassT')}
          placeholder={t('fields.noLimit')}
          quantity="mass"
          measureRole="limit"
          range={STRUCTURE_RANGES.maxMassT}
        />
      </FieldRow>
      <RowCard>
        <FormSwitchRow
          control={control}
          name="restricted"
          title={t('fields.restricted')}
          subtitle={t('fields.restrictedHint')}
        />
        <Divider />
        <SwitchRow
          title={t('fields.highRisk')}
          subtitle={t('fields.highRiskHint')}
          value={riskLevel.value === 'high'}
          onChange={isHigh => riskLevel.onChange(isHigh ? 'high' : 'none')}
        />
      </RowCard>
    </Section>
  );
}
