import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useSettings } from '../../store/hooks';
import {
  BottomSheet,
  ChipGroup,
  Column,
  MapButton,
  passThroughStyle,
  Row,
  SwitchRow,
  Text,
} from '../components';
import { radii, spacing, themeColor } from '../constants/theme';
import { MapLegend } from './MapLegend';
import { OVERLAY_NAMES } from './overlaySource';

const OVERLAY_ICONS = {
  networks: 'road-variant',
  height: 'arrow-expand-vertical',
  dangerousGoods: 'fire-alert',
} as const;

const APPEARANCES = ['auto', 'day', 'night'] as const;

function OverlaySettings() {
  const { t } = useTranslation('map');
  const { overlays, mapAppearance, updateSettings } = useSettings(settings => settings);
  return (
    <Column $gap="lg">
      <Column $gap="none">
        {OVERLAY_NAMES.map(name => (
          <SwitchRow
            key={name}
            icon={OVERLAY_ICONS[name]}
            title={t(`overlays.${name}`)}
            value={overlays[name]}
            onChange={isVisible => updateSettings({ overlays: { ...overlays, [name]: isVisible } })}
          />
        ))}
      </Column>
      <ChipGroup
        label={t('appearance.label')}
        options={APPEARANCES.map(value => ({ value, label: t(`appearance.${value}`) }))}
        value={mapAppearance}
        onChange={value => updateSettings({ mapAppearance: value })}
      />
      <MapLegend />
    </Column>
  );
}

/** The button that opens the overlay switches and legend, and a note when overlays are missing. */
export function OverlayControls({
  hasFailed,
  isTruncated,
}: {
  hasFailed: boolean;
  isTruncated: boolean;
}) {
  const { t } = useTranslation('map');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Row $justify="flex-end" style={passThroughStyle}>
      {(hasFailed || isTruncated) && (
        <StatusPill>
          <Text variant="label" color="caution">
            {t(hasFailed ? 'overlayStatus.failed' : 'overlayStatus.truncated')}
          </Text>
        </StatusPill>
      )}
      <MapButton
        icon="layers-outline"
        accessibilityLabel={t('layers')}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet isVisible={isOpen} title={t('layers')} onClose={() => setIsOpen(false)}>
        <OverlaySettings />
      </BottomSheet>
    </Row>
  );
}

const StatusPill = styled.View`
  flex-shrink: 1;
  padding: ${spacing.sm}px ${spacing.md}px;
  border-radius: ${radii.panel}px;
  background-color: ${themeColor('page')};
`;
