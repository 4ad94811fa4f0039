import { structureInputSchema, structureKindSchema, type Structure } from '@spanwise/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../shared/components';
import { STRUCTURE_ICONS } from '../../../shared/constants/icons';
import {
  FormChipGroup,
  FormPage,
  FormTextField,
  useFormSubmit,
  useLeaveGuard,
  useSchemaForm,
} from '../../../shared/forms';
import { useAppNavigation, type ScreenProps } from '../../../shared/navigation/stack';
import { MissingRecordScreen, useInitialRecord } from '../../../shared/records';
import { formatStructureKind } from '../../../shared/wording';
import { useSettings } from '../../../store/hooks';
import { LimitSection } from '../components/LimitSection';
import { MergeDialog } from '../components/MergeDialog';
import { PlacementMap } from '../components/placement/PlacementMap';
import { RoadSection } from '../components/RoadSection';
import { useStructureSave } from '../hooks/useStructureSave';
import {
  getNewStructureValues,
  hasPosition,
  type StructureFormValues,
} from '../utils/structureForm';

function StructureForm({ original }: { original: Structure | undefined }) {
  const { t } = useTranslation(['structures', 'forms']);
  const navigation = useAppNavigation();
  const region = useSettings(settings => settings.region);
  const form = useSchemaForm<StructureFormValues>(
    structureInputSchema,
    original ?? getNewStructureValues(region),
  );
  const { control } = form;
  const submitForm = useFormSubmit(form);
  const { leaveDialog, allowLeaving } = useLeaveGuard(form.formState.isDirty);
  const { saveValues, pendingMerge, cancelMerge } = useStructureSave(original);
  const [isPlacing, setIsPlacing] = useState(!original);

  function applyValues(values: StructureFormValues): void {
    form.reset(values, { keepDefaultValues: true });
    setIsPlacing(false);
  }

  function cancelPlacement(): void {
    if (hasPosition(form.getValues())) {
      setIsPlacing(false);
    } else {
      closeForm();
    }
  }

  function closeForm(): void {
    allowLeaving();
    navigation.goBack();
  }

  /** A merge deletes `original`, so its detail screen is switched to the structure that remains. */
  function closeAfterMerge(targetId: string): void {
    cancelMerge();
    if (navigation.getState().routes.at(-2)?.name === 'StructureDetail') {
      allowLeaving();
      navigation.popTo('StructureDetail', { structureId: targetId });
    } else {
      closeForm();
    }
  }

  if (isPlacing) {
    return (
      <>
        <PlacementMap
          initialValues={form.getValues()}
          onConfirm={applyValues}
          onCancel={cancelPlacement}
        />
        {leaveDialog}
      </>
    );
  }
  const kindOptions = structureKindSchema.options.map(value => ({
    value,
    label: formatStructureKind(value),
    icon: STRUCTURE_ICONS[value],
  }));
  return (
    <>
      <FormPage
        control={control}
        onSubmit={() => submitForm({ saveValues, savedMessage: t('saved'), onSaved: closeForm })}
      >
        <Column $gap="md">
          <FormTextField
            control={control}
            name="name"
            label={t('fields.name')}
            placeholder={t('fields.namePlaceholder')}
            autoCapitalize="words"
            autoCorrect={false}
          />
          <FormChipGroup
            control={control}
            name="kind"
            label={t('fields.kind')}
            options={kindOptions}
          />
        </Column>
        <LimitSection control={control} />
        <RoadSection
          control={control}
          onChange={applyValues}
          onOpenMap={() => setIsPlacing(true)}
        />
        <FormTextField
          control={control}
          name="externalId"
          isOptional
          label={t('fields.externalId')}
          placeholder={t('forms:optional')}
          hint={t('fields.externalIdHint')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </FormPage>
      {pendingMerge && (
        <MergeDialog
          {...pendingMerge}
          onMerged={() => closeAfterMerge(pendingMerge.targetId)}
          onCancel={cancelMerge}
        />
      )}
      {leaveDialog}
    </>
  );
}

export function StructureFormScreen({ route: { params } }: ScreenProps<'StructureForm'>) {
  const original = useInitialRecord('structures', params?.structureId);
  return params?.structureId && !original ? (
    <MissingRecordScreen />
  ) : (
    <StructureForm original={original} />
  );
}
