import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ConfirmDialog,
  EmptyState,
  ListScreen,
  Notice,
  Screen,
} from '../../../shared/components';
import { formatError } from '../../../shared/wording';
import { findBlockedEditIds } from '../../../store/edits/dependencies';
import type { Edit } from '../../../store/edits/edit';
import { useFleetData, useIsOnline } from '../../../store/hooks';
import { EditCard } from '../components/EditCard';
import { useStorageErrorToast } from '../hooks/useStorageErrorToast';

function ConnectionNotice() {
  const { t } = useTranslation('offline');
  const isOnline = useIsOnline();
  const syncError = useFleetData(state => state.syncError);
  if (!isOnline) {
    return <Notice tone="caution" icon="cloud-off-outline" message={t('edits.offline')} />;
  }
  return syncError && <Notice tone="caution" message={formatError(syncError)} />;
}

function SendButton() {
  const { t } = useTranslation('offline');
  const isSyncing = useFleetData(state => state.isSyncing);
  const synchronizeData = useFleetData(state => state.synchronizeData);
  return (
    <Button
      label={t('edits.sendNow')}
      icon="cloud-upload-outline"
      isLoading={isSyncing}
      onPress={() => void synchronizeData()}
    />
  );
}

export function WaitingEditsScreen() {
  const { t } = useTranslation('offline');
  const isOnline = useIsOnline();
  const showStorageError = useStorageErrorToast();
  const edits = useFleetData(state => state.edits);
  const discardEdit = useFleetData(state => state.discardEdit);
  const [editIdToDiscard, setEditIdToDiscard] = useState<string | null>(null);

  const editToDiscard = edits.find(edit => edit.id === editIdToDiscard);
  const refusedEdits = edits.filter(edit => edit.status === 'refused');
  const waitingEdits = edits.filter(edit => edit.status === 'waiting');
  const blockedEditIds = findBlockedEditIds(edits);
  const canSend = isOnline && waitingEdits.length > blockedEditIds.size;

  function confirmDiscard(editId: string): void {
    setEditIdToDiscard(null);
    discardEdit(editId).catch(showStorageError);
  }

  if (edits.length === 0) {
    return (
      <Screen>
        <EmptyState
          icon="cloud-check-outline"
          tone="good"
          title={t('edits.emptyTitle')}
          message={t('edits.emptyMessage')}
        />
      </Screen>
    );
  }
  return (
    <>
      <ListScreen<Edit>
        data={[...refusedEdits, ...waitingEdits]}
        keyExtractor={edit => edit.id}
        renderItem={({ item }) => (
          <EditCard
            edit={item}
            isBlocked={blockedEditIds.has(item.id)}
            onDiscard={() => setEditIdToDiscard(item.id)}
          />
        )}
        ListHeaderComponent={ConnectionNotice}
        footer={canSend && <SendButton />}
      />
      {editToDiscard && (
        <ConfirmDialog
          isVisible
          isDestructive
          title={t('edits.discardTitle')}
          message={t('edits.discardMessage', { name: editToDiscard.operation.recordName })}
          confirmLabel={t('edits.discard')}
          onConfirm={() => confirmDiscard(editToDiscard.id)}
          onCancel={() => setEditIdToDiscard(null)}
        />
      )}
    </>
  );
}
