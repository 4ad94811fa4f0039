import type { PermitCondition, PermitFields } from '@spanwise/core';
import { useState, type PropsWithChildren } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, FieldError, Section } from '../../../shared/components';
import { ScrollTarget } from '../../../shared/forms';
import {
  useAppNavigation,
  type ConditionTerms,
  type PermitListName,
} from '../../../shared/navigation/stack';
import type { FindStructure } from '../hooks/usePickedStructures';
import { ConditionSheet } from './ConditionSheet';
import { ConditionRows, ExclusionRows, getStructureName } from './StructureRows';

interface ListSectionProps extends PropsWithChildren {
  control: Control<PermitFields>;
  listName: PermitListName;
  listedIds: string[];
  error: string | undefined;
}

function ListSection({ control, listName, listedIds, error, children }: ListSectionProps) {
  const { t } = useTranslation('permits');
  const navigation = useAppNavigation();
  const region = useWatch({ control, name: 'region' });
  return (
    <Section title={t(`${listName}.title`)} description={t(`${listName}.hint`)} gap="sm">
      {error ? <FieldError message={error} /> : null}
      {children}
      <Button
        variant="secondary"
        icon="plus"
        label={t(`${listName}.add`)}
        onPress={() => navigation.navigate('StructurePicker', { region, listName, listedIds })}
      />
    </Section>
  );
}

interface StructureSectionProps {
  control: Control<PermitFields>;
  findStructure: FindStructure;
}

export function ExclusionSection({ control, findStructure }: StructureSectionProps) {
  const { field, fieldState } = useController({ control, name: 'excludedStructureIds' });
  return (
    <ScrollTarget fieldRef={field.ref}>
      <ListSection
        control={control}
        listName="exclusions"
        listedIds={field.value}
        error={fieldState.error?.message}
      >
        <ExclusionRows
          structureIds={field.value}
          findStructure={findStructure}
          onRemove={removedId => field.onChange(field.value.filter(id => id !== removedId))}
        />
      </ListSection>
    </ScrollTarget>
  );
}

export function ConditionSection({ control, findStructure }: StructureSectionProps) {
  const { field, fieldState, formState } = useController({ control, name: 'conditions' });
  const excludedIds = useWatch({ control, name: 'excludedStructureIds' });
  const [editedCondition, setEditedCondition] = useState<PermitCondition | null>(null);
  const conditions = field.value;

  /** A condition's fields are in a closed sheet, so the list shows their first error. */
  function getErrorMessage(): string | undefined {
    for (const [index, { structureId }] of conditions.entries()) {
      const { speedLimitKmh, laneRule, note } = formState.errors.conditions?.[index] ?? {};
      const error = speedLimitKmh ?? laneRule ?? note;
      if (error) {
        return `${getStructureName(findStructure(structureId))}: ${error.message}`;
      }
    }
    return fieldState.error?.message;
  }

  function removeCondition({ structureId }: PermitCondition): void {
    field.onChange(conditions.filter(condition => condition.structureId !== structureId));
  }

  function replaceTerms(structureId: string, terms: ConditionTerms): void {
    setEditedCondition(null);
    field.onChange(
      conditions.map(condition =>
        condition.structureId === structureId ? { structureId, ...terms } : condition,
      ),
    );
  }

  return (
    <ScrollTarget fieldRef={field.ref}>
      <ListSection
        control={control}
        listName="conditions"
        listedIds={conditions.map(condition => condition.structureId)}
        error={getErrorMessage()}
      >
        <ConditionRows
          conditions={conditions}
          excludedIds={excludedIds}
          findStructure={findStructure}
          actions={{ onEdit: setEditedCondition, onRemove: removeCondition }}
        />
      </ListSection>
      {editedCondition && (
        <ConditionSheet
          subtitle={getStructureName(findStructure(editedCondition.structureId))}
          initialTerms={editedCondition}
          onApply={terms => replaceTerms(editedCondition.structureId, terms)}
          onClose={() => setEditedCondition(null)}
        />
      )}
    </ScrollTarget>
  );
}
