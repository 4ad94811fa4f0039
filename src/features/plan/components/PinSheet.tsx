import { useTranslation } from 'react-i18next';
import { Button, IconButton, ListRow, MapSheet } from '../../../shared/components';
import type { NamedPoint } from '../../../shared/navigation/stack';
import type { StopRole } from '../utils/stops';

interface PinSheetProps {
  stopRole: StopRole;
  pin: NamedPoint | null;
  onConfirm: () => void;
  onCancel: () => void;
}

export function PinSheet({ stopRole, pin, onConfirm, onCancel }: PinSheetProps) {
  const { t } = useTranslation(['plan', 'common']);
  return (
    <MapSheet>
      <ListRow
        icon="map-marker-radius-outline"
        title={t(`stops.${stopRole}.label`)}
        subtitle={pin?.name ?? t('pick.instruction')}
        trailing={
          <IconButton icon="close" accessibilityLabel={t('common:cancel')} onPress={onCancel} />
        }
      />
      <Button label={t('pick.confirm')} isLarge isDisabled={!pin} onPress={onConfirm} />
    </MapSheet>
  );
}
