import { MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROWS } from '@spanwise/core';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Column,
  EmptyState,
  FormScreen,
  ListRow,
  Notice,
  RowCard,
  Text,
} from '../../../../shared/components';

interface ImportIntroProps {
  isOpening: boolean;
  errorMessage: string | null;
  onPickFile: () => void;
}

export function ImportIntro({ isOpening, errorMessage, onPickFile }: ImportIntroProps) {
  const { t } = useTranslation('structureImport', { keyPrefix: 'intro' });
  const footer = (
    <>
      {errorMessage !== null && <Notice tone="danger" title={t('failed')} message={errorMessage} />}
      <Button
        icon="folder-open-outline"
        label={t('choose')}
        isLoading={isOpening}
        onPress={onPickFile}
      />
    </>
  );
  return (
    <FormScreen footer={footer}>
      <Column $fill>
        <EmptyState icon="file-table-outline" title={t('title')} message={t('message')} />
        <RowCard>
          <ListRow icon="map-marker-outline" title={t('position')} subtitle={t('positionHint')} />
          <ListRow icon="ruler" title={t('limits')} subtitle={t('limitsHint')} />
          <ListRow icon="bridge" title={t('inventory')} subtitle={t('inventoryHint')} />
        </RowCard>
        <Text variant="caption" color="secondary" align="center">
          {t('size', { rows: MAX_IMPORT_ROWS, megabytes: MAX_IMPORT_MEGABYTES })}
        </Text>
      </Column>
    </FormScreen>
  );
}
