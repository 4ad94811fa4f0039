import { appliesToSchema } from '@spanwise/core';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Column, FieldError, Section, Touchable } from '../../../shared/components';
import { FormChipGroup, ScrollTarget } from '../../../shared/forms';
import { useBinding } from '../hooks/useBinding';
import { selectRoad, type StructureFormValues } from '../utils/structureForm';
import { BindingMap } from './BindingMap';
import { BindingNotice } from './BindingNotice';
import { RoadList } from './RoadList';

interface RoadSectionProps {
  control: Control<StructureFormValues>;
  onChange: (values: StructureFormValues) => void;
  onOpenMap: () => void;
}

export function RoadSection({ control, onChange, onOpenMap }: RoadSectionProps) {
  const { t } = useTranslation('structures');
  // Every field has a default value, so the watched values are complete.
  const values = useWatch({ control }) as StructureFormValues;
  const position = useController({ control, name: 'lat' });
  const positionError = position.fieldState.error?.message;
  const binding = useBinding(values);
  const roads = binding.preview?.roads;
  const hasBoundRoad = roads?.some(road => road.isBound);
  const levelOptions = [null, ...appliesToSchema.options].map(value => ({
    value,
    label: t(`appliesTo.${value ?? 'automatic'}`),
  }));

  return (
    <Section
      title={t('sections.road')}
      description={hasBoundRoad ? t('road.chooseHint') : undefined}
    >
      <ScrollTarget fieldRef={position.field.ref}>
        <Column>
          <Touchable accessibilityLabel={t('road.enlarge')} onPress={onOpenMap}>
            <BindingMap point={values} roads={roads} />
          </Touchable>
          {positionError !== undefined && <FieldError message={positionError} />}
          <BindingNotice binding={binding} />
          {roads && (
            <RoadList
              roads={roads}
              kind={values.kind}
              onSelect={road => onChange(selectRoad(values, road))}
            />
          )}
          <Button
            variant="secondary"
            icon="map-marker-radius-outline"
            label={t('road.move')}
            onPress={onOpenMap}
          />
        </Column>
      </ScrollTarget>
      <FormChipGroup
        control={control}
        name="appliesTo"
        label={t('fields.appliesTo')}
        hint={t(`appliesTo.${values.appliesTo ?? 'automatic'}Hint`)}
        options={levelOptions}
      />
    </Section>
  );
}
