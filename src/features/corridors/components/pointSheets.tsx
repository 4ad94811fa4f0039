import { useTranslation } from 'react-i18next';
import { Button, ListRow, MapSheet } from '../../../shared/components';
import { FieldRow } from '../../../shared/forms';

export function EndPointSheet({ end, onSearch }: { end: 'start' | 'end'; onSearch: () => void }) {
  const { t } = useTranslation('corridors', { keyPrefix: 'editor' });
  return (
    <MapSheet>
      <ListRow icon="gesture-tap" title={t(`${end}.title`)} subtitle={t('pickHint')} />
      <Button icon="magnify" label={t(`${end}.search`)} onPress={onSearch} />
    </MapSheet>
  );
}

interface SelectedPointSheetProps {
  pointIndex: number;
  onRemove: () => void;
  onDeselect: () => void;
}

export function SelectedPointSheet({ pointIndex, onRemove, onDeselect }: SelectedPointSheetProps) {
  const { t } = useTranslation('corridors', { keyPrefix: 'editor' });
  return (
    <MapSheet>
      <ListRow
        icon="cursor-move"
        title={t('point', { number: pointIndex + 1 })}
        subtitle={t('moveHint')}
      />
      <FieldRow>
        <Button variant="danger" icon="close" label={t('removePoint')} onPress={onRemove} />
        <Button variant="secondary" label={t('keepPoint')} onPress={onDeselect} />
      </FieldRow>
    </MapSheet>
  );
}
