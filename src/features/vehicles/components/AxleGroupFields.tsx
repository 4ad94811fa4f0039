import { VEHICLE_RANGES } from '@spanwise/core';
import { useFieldArray, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Button, Column, IconButton, Row, Text } from '../../../shared/components';
import { spacing } from '../../../shared/constants/theme';
import { FieldRow, FormMeasureField } from '../../../shared/forms';
import type { VehicleFormValues } from '../utils/vehicleForm';

const GROUP_AXLE_RANGE = { min: 1, max: VEHICLE_RANGES.axleCount.max };

export function AxleGroupFields({ control }: { control: Control<VehicleFormValues> }) {
  const { t } = useTranslation('vehicles', { keyPrefix: 'axleGroups' });
  const { fields: groups, append, remove } = useFieldArray({ control, name: 'axleGroups' });

  return (
    <>
      {groups.map((group, index) => (
        <Row key={group.id} $gap="none" $align="flex-start">
          <Column $fill>
            <FieldRow>
              <FormMeasureField
                control={control}
                name={`axleGroups.${index}.axleCount`}
                label={t('groupAxles', { number: index + 1 })}
                quantity="count"
                measureRole="vehicle"
                range={GROUP_AXLE_RANGE}
              />
              <FormMeasureField
                control={control}
                name={`axleGroups.${index}.massT`}
                label={t('groupMass', { number: index + 1 })}
                quantity="mass"
                measureRole="vehicle"
                range={VEHICLE_RANGES.maxAxleLoadT}
              />
            </FieldRow>
          </Column>
          <BelowLabel>
            <IconButton
              icon="close"
              accessibilityLabel={t('remove', { number: index + 1 })}
              onPress={() => remove(index)}
            />
          </BelowLabel>
        </Row>
      ))}
      {groups.length < VEHICLE_RANGES.axleCount.max && (
        <Column $gap="xs">
          <Button
            variant="secondary"
            icon="plus"
            label={t('add')}
            onPress={() => append({ axleCount: NaN, massT: NaN })}
          />
          <Text variant="caption" color="secondary">
            {t('hint')}
          </Text>
        </Column>
      )}
    </>
  );
}

const BelowLabel = styled.View`
  margin-top: ${spacing.lg}px;
`;
