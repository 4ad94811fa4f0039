import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Card, IconButton, ListRow, Text, type IconName } from '../../../shared/components';
import { spacing } from '../../../shared/constants/theme';
import { isVersionConflict, type Edit, type EditOperation } from '../../../store/edits/edit';
import { useAge } from '../hooks/useAge';
import { EditChanges } from './EditChanges';
import { EditDecision } from './EditDecision';

const OPERATION_ICONS: Record<EditOperation['type'], IconName> = {
  create: 'plus',
  update: 'pencil-outline',
  delete: 'minus',
  merge: 'call-merge',
};

interface EditCardProps {
  edit: Edit;
  /** Whether the edit depends on a refused one. */
  isBlocked: boolean;
  onDiscard: () => void;
}

export function EditCard({ edit, isBlocked, onDiscard }: EditCardProps) {
  const { t } = useTranslation('offline');
  const age = useAge(edit.createdAt);
  const { operation } = edit;
  const noun = t(`edits.nouns.${operation.collection}`);
  const hasDetails = operation.type === 'update' || edit.status === 'refused' || isBlocked;
  return (
    <Container $hasDetails={hasDetails}>
      <ListRow
        title={operation.recordName}
        subtitle={`${t(`edits.types.${operation.type}`, { noun })}\n${age}`}
        icon={OPERATION_ICONS[operation.type]}
        tone={edit.status === 'refused' ? 'danger' : 'caution'}
        trailing={
          <IconButton
            icon="delete-outline"
            accessibilityLabel={t('edits.discardNamed', { name: operation.recordName })}
            onPress={onDiscard}
          />
        }
      />
      {operation.type === 'update' && (
        <EditChanges operation={operation} isConflict={isVersionConflict(edit)} />
      )}
      {edit.status === 'refused' && <EditDecision edit={edit} onDiscard={onDiscard} />}
      {isBlocked && (
        <Text variant="caption" color="caution">
          {t('edits.blocked')}
        </Text>
      )}
    </Container>
  );
}

const Container = styled(Card)<{ $hasDetails: boolean }>`
  padding-top: ${spacing.sm}px;
  padding-bottom: ${({ $hasDetails }) => ($hasDetails ? spacing.md : spacing.sm)}px;
`;
