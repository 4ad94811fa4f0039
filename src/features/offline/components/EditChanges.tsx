import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Column, Divider, Row, Text } from '../../../shared/components';
import type { OperationOfType } from '../../../store/edits/edit';
import { findRecord } from '../../../store/fleetData/fleetDataState';
import { useFleetData, useSettings } from '../../../store/hooks';
import { compareFields } from '../fieldComparison';

interface EditChangesProps {
  operation: OperationOfType<'update'>;
  /** Compares with the backend's newer version, not with the version that was edited. */
  isConflict: boolean;
}

export function EditChanges({ operation, isConflict }: EditChangesProps) {
  const { t } = useTranslation('offline');
  const units = useSettings(settings => settings.units);
  const recordsById = useFleetData(state => state.recordsById);
  const current = useFleetData(state =>
    findRecord(state, operation.collection, operation.recordId),
  );
  const otherFields = isConflict && current ? current : operation.baseFields;
  const comparisons = compareFields(otherFields, operation.fields, units, recordsById);
  if (comparisons.length === 0) {
    return null;
  }
  const otherTitle = t(isConflict ? 'edits.columns.theirs' : 'edits.columns.before');
  const ownTitle = t(isConflict ? 'edits.columns.mine' : 'edits.columns.after');
  return (
    <Column>
      <Row aria-hidden $gap="md">
        <Cell variant="label" color="accent">
          {otherTitle}
        </Cell>
        <Cell variant="label" color="accent">
          {ownTitle}
        </Cell>
      </Row>
      <Divider />
      {comparisons.map(({ name, label, texts: [otherText, ownText] }) => (
        <Column
          key={name}
          $gap="none"
          accessible
          aria-label={`${label}. ${otherTitle}: ${otherText}. ${ownTitle}: ${ownText}`}
        >
          <Text variant="label" color="secondary">
            {label}
          </Text>
          <Row $gap="md" $align="flex-start">
            <Cell variant="caption">{otherText}</Cell>
            <Cell variant="captionStrong">{ownText}</Cell>
          </Row>
        </Column>
      ))}
    </Column>
  );
}

const Cell = styled(Text)`
  flex: 1;
`;
