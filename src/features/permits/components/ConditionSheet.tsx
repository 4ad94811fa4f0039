import { laneRuleSchema, permitConditionSchema, SPEED_LIMIT_RANGE_KMH } from '@spanwise/core';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../../shared/components';
import {
  FormMeasureField,
  FormOptionList,
  FormSheet,
  FormSwitchRow,
  FormTextField,
  useSchemaForm,
} from '../../../shared/forms';
import type { ConditionTerms } from '../../../shared/navigation/stack';

const termsSchema = permitConditionSchema.omit({ structureId: true });

const BLANK_TERMS: ConditionTerms = {
  speedLimitKmh: null,
  laneRule: 'any',
  pilotRequired: false,
  note: null,
};

interface ConditionSheetProps {
  subtitle: string;
  initialTerms?: ConditionTerms;
  onApply: (terms: ConditionTerms) => void;
  onClose: () => void;
}

export function ConditionSheet({
  subtitle,
  initialTerms = BLANK_TERMS,
  onApply,
  onClose,
}: ConditionSheetProps) {
  const { t } = useTranslation(['permits', 'forms']);
  const { control, handleSubmit } = useSchemaForm<ConditionTerms>(termsSchema, initialTerms);
  const applyTerms = handleSubmit(terms => onApply(terms));
  const laneOptions = laneRuleSchema.options.map(value => ({
    value,
    title: t(`conditions.laneRules.${value}.title`),
    subtitle: t(`conditions.laneRules.${value}.subtitle`),
  }));

  return (
    <FormSheet
      control={control}
      title={t('conditions.sheetTitle')}
      subtitle={subtitle}
      submitLabel={t('conditions.apply')}
      onSubmit={() => void applyTerms()}
      onClose={onClose}
    >
      <FormMeasureField
        control={control}
        name="speedLimitKmh"
        label={t('conditions.speed')}
        placeholder={t('forms:optional')}
        quantity="speed"
        measureRole="limit"
        range={SPEED_LIMIT_RANGE_KMH}
      />
      <FormOptionList
        control={control}
        name="laneRule"
        label={t('conditions.laneRule')}
        options={laneOptions}
      />
      <RowCard>
        <FormSwitchRow control={control} name="pilotRequired" title={t('conditions.pilot')} />
      </RowCard>
      <FormTextField
        control={control}
        name="note"
        label={t('conditions.note')}
        placeholder={t('forms:optional')}
        isOptional
        multiline
      />
    </FormSheet>
  );
}
