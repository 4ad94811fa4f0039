import { useTranslation } from 'react-i18next';
import { Badge, Card, Column, Row, Text } from '../../../../shared/components';
import type { StructureSelection } from '../../hooks/useStructureSelection';
import type { ListEntry } from '../../utils/structureList';
import { StructureOption } from './StructureOption';

const MAX_LISTED_CANDIDATES = 6;

const STATUS_BADGES = {
  matched: { tone: 'good', icon: 'check' },
  ambiguous: { tone: 'caution', icon: 'help' },
  unmatched: { tone: 'danger', icon: 'close' },
} as const;

interface ListEntryCardProps {
  entry: ListEntry;
  selection: StructureSelection;
}

export function ListEntryCard({ entry, selection }: ListEntryCardProps) {
  const { t } = useTranslation('permits', { keyPrefix: 'paste' });
  const unresolvedStatus = entry.candidates.length > 0 ? 'ambiguous' : 'unmatched';
  const status = selection.isResolved(entry) ? 'matched' : unresolvedStatus;
  const unlistedCount = entry.candidates.length - MAX_LISTED_CANDIDATES;
  return (
    <Card>
      <Row $align="flex-start">
        <Column $fill>
          <Text numberOfLines={3}>{t('line', { text: entry.text })}</Text>
        </Column>
        <Badge label={t(`status.${status}`)} {...STATUS_BADGES[status]} />
      </Row>
      {entry.candidates.slice(0, MAX_LISTED_CANDIDATES).map(structure => (
        <StructureOption key={structure.id} structure={structure} selection={selection} />
      ))}
      {status === 'unmatched' && (
        <Text variant="caption" color="secondary">
          {t('unmatchedHint')}
        </Text>
      )}
      {unlistedCount > 0 && (
        <Text variant="caption" color="secondary">
          {t('moreCandidates', { count: unlistedCount })}
        </Text>
      )}
    </Card>
  );
}
