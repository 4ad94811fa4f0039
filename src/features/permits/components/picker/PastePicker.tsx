import { useTranslation } from 'react-i18next';
import { Button, Column, Notice, TextField } from '../../../../shared/components';
import type { PastedList } from '../../hooks/usePastedList';
import type { StructureSelection } from '../../hooks/useStructureSelection';
import { ListEntryCard } from './ListEntryCard';
import { PickerList } from './PickerList';

function PasteHeader({ list }: { list: PastedList }) {
  const { t } = useTranslation(['permits', 'common']);
  if (!list.result) {
    return (
      <TextField
        label={t('paste.label')}
        placeholder={t('paste.placeholder')}
        hint={t('paste.hint')}
        value={list.text}
        onChangeText={list.setText}
        readOnly={list.isResolving}
        autoCorrect={false}
        multiline
        numberOfLines={8}
      />
    );
  }
  const total = list.result.entries.length;
  const matched = total - list.unresolvedEntries.length;
  return (
    <Column>
      <Notice
        tone={matched === total ? 'good' : 'caution'}
        title={t('paste.summary', { matched, total })}
        message={t(matched === total ? 'paste.allMatched' : 'paste.someUnmatched')}
      />
      {!list.result.isComplete && (
        <Notice
          tone="caution"
          icon="cloud-off-outline"
          message={t('paste.mapIncomplete')}
          action={{ label: t('common:retry'), onPress: list.resolveText }}
        />
      )}
      <Button
        variant="plain"
        icon="pencil-outline"
        label={t('paste.change')}
        onPress={list.clearResult}
      />
    </Column>
  );
}

export function PastePicker({
  list,
  selection,
}: {
  list: PastedList;
  selection: StructureSelection;
}) {
  return (
    <PickerList
      data={list.result?.entries}
      keyExtractor={entry => entry.text}
      renderItem={({ item }) => <ListEntryCard entry={item} selection={selection} />}
      ListHeaderComponent={<PasteHeader list={list} />}
    />
  );
}
