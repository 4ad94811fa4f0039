import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, type ListRenderItem } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useFleetData, useIsManager } from '../../store/hooks';
import {
  Button,
  Column,
  EmptyState,
  ListScreen,
  Notice,
  SearchField,
  type ButtonAction,
} from '../components';

const MIN_SEARCHABLE_COUNT = 6;
/** In screen heights. The default of 21 renders far more cards than a fling can reveal. */
const RENDER_WINDOW_SIZE = 7;

interface RecordListScreenProps<Item> {
  /** The items that match the search and the filters. */
  items: readonly Item[];
  /** The number of records before searching and filtering. */
  totalCount: number;
  renderItem: ListRenderItem<Item>;
  search: { label: string; query: string; onChange: (query: string) => void };
  /** Scrolls with the list, such as filter chips. */
  listHeader?: ReactNode;
  /** Shown when `totalCount` is 0. */
  emptyState?: ReactElement;
  /** Shown to managers only. */
  addAction?: ButtonAction;
}

/** A searchable list of fleet records. It refreshes when it opens and when it is pulled down. */
export function RecordListScreen<Item extends { id: string }>({
  items,
  totalCount,
  renderItem,
  search,
  listHeader,
  emptyState,
  addAction,
}: RecordListScreenProps<Item>) {
  const { t } = useTranslation('forms');
  const { colors } = useTheme();
  const isManager = useIsManager();
  const synchronizeData = useFleetData(state => state.synchronizeData);
  const isOutdated = useFleetData(state => state.syncError !== null);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isSearchable = totalCount >= MIN_SEARCHABLE_COUNT || search.query !== '';

  useEffect(() => {
    void synchronizeData();
  }, [synchronizeData]);

  function refreshRecords(): void {
    setIsRefreshing(true);
    void synchronizeData().finally(() => setIsRefreshing(false));
  }

  const headerContent = (
    <Column>
      {isOutdated && (
        <Notice tone="caution" icon="cloud-off-outline" message={t('list.outdated')} />
      )}
      {listHeader}
    </Column>
  );
  const noMatchState = (
    <EmptyState icon="magnify" title={t('list.noMatch')} message={t('list.noMatchHint')} />
  );

  return (
    <ListScreen
      header={
        isSearchable && (
          <SearchField
            accessibilityLabel={search.label}
            value={search.query}
            onChangeText={search.onChange}
          />
        )
      }
      footer={isManager && addAction && <Button icon="plus" {...addAction} />}
      data={items}
      keyExtractor={item => item.id}
      renderItem={renderItem}
      windowSize={RENDER_WINDOW_SIZE}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          tintColor={colors.accent}
          onRefresh={refreshRecords}
        />
      }
      ListHeaderComponent={isOutdated || listHeader ? headerContent : null}
      ListEmptyComponent={totalCount === 0 ? emptyState : noMatchState}
    />
  );
}
