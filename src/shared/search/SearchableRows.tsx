import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, RowCard, SearchField, Text } from '../components';
import { useSearch } from './useSearch';

const INITIAL_ROW_COUNT = 12;
const PAGE_SIZE = 50;

interface SearchableRowsProps<Item> {
  items: readonly Item[];
  /** Must have a stable identity. */
  getText: (item: Item) => string;
  /** Must set `key`. */
  renderItem: (item: Item) => ReactElement;
  searchLabel?: string;
}

/** A list of any length inside a scroll view, where it cannot be virtualized and is paged instead. */
export function SearchableRows<Item>({
  items,
  getText,
  renderItem,
  searchLabel,
}: SearchableRowsProps<Item>) {
  const { t } = useTranslation('forms');
  const [query, setQuery] = useState('');
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const matches = useSearch(items, getText, query);
  const remainingCount = matches.length - rowCount;

  if (items.length === 0) {
    return null;
  }
  return (
    <Column>
      {(items.length > INITIAL_ROW_COUNT || query !== '') && (
        <SearchField
          accessibilityLabel={searchLabel ?? t('list.search')}
          value={query}
          onChangeText={setQuery}
        />
      )}
      {matches.length > 0 ? (
        <RowCard>{matches.slice(0, rowCount).map(item => renderItem(item))}</RowCard>
      ) : (
        <Text color="secondary">{t('list.noMatch')}</Text>
      )}
      {remainingCount > 0 && (
        <Button
          variant="plain"
          label={t('list.showMore', { count: remainingCount })}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </Column>
  );
}
