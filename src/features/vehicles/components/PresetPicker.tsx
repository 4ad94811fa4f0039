import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Column, MenuRow, RowCard } from '../../../shared/components';
import { useSettings } from '../../../store/hooks';
import { formatVehicleSummary } from '../utils/formatVehicleSummary';
import { PRESET_IDS, VEHICLE_PRESETS, type PresetId } from '../utils/presets';
import { RigThumbnail } from './RigDrawing';

interface PresetPickerProps {
  presetId: PresetId | null;
  onSelect: (presetId: PresetId) => void;
}

export function PresetPicker({ presetId, onSelect }: PresetPickerProps) {
  const { t } = useTranslation('vehicles', { keyPrefix: 'presets' });
  const units = useSettings(settings => settings.units);
  const [isOpen, setIsOpen] = useState(false);

  function selectPreset(id: PresetId): void {
    setIsOpen(false);
    onSelect(id);
  }

  return (
    <RowCard>
      <MenuRow
        icon="auto-fix"
        title={t('open')}
        subtitle={presetId ? t(`names.${presetId}`) : t('examples')}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isVisible={isOpen}
        title={t('open')}
        subtitle={t('hint')}
        onClose={() => setIsOpen(false)}
      >
        <Column $gap="none">
          {PRESET_IDS.map(id => (
            <MenuRow
              key={id}
              leading={<RigThumbnail rig={VEHICLE_PRESETS[id]} />}
              title={t(`names.${id}`)}
              subtitle={formatVehicleSummary(VEHICLE_PRESETS[id], units)}
              onPress={() => selectPreset(id)}
            />
          ))}
        </Column>
      </BottomSheet>
    </RowCard>
  );
}
