import { getAvailableNetworks, type Region } from '@spanwise/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { BottomSheet, Icon, OptionRow, Text } from '../../../shared/components';
import { glowStyle, spacing } from '../../../shared/constants/theme';
import { formatNetworks, formatRegion } from '../../../shared/wording';
import { useFleetData, useSettings } from '../../../store/hooks';
import { GlassPill } from './GlassPill';

export function RegionSelector() {
  const { t } = useTranslation('home');
  const regions = useFleetData(fleetData => fleetData.fleet?.regionsEnabled) ?? [];
  const regionFlags = useFleetData(fleetData => fleetData.regionFlags);
  const activeRegion = useSettings(settings => settings.region);
  const updateSettings = useSettings(settings => settings.updateSettings);
  const [isOpen, setIsOpen] = useState(false);

  function selectRegion(region: Region) {
    updateSettings({ region });
    setIsOpen(false);
  }

  return (
    <>
      <Pill
        accessibilityLabel={t('region.button', { region: formatRegion(activeRegion) })}
        style={glowStyle}
        onPress={() => setIsOpen(true)}
      >
        <Text variant="bodyStrong">{activeRegion}</Text>
        <Icon name="chevron-down" color="secondary" size={20} />
      </Pill>
      <BottomSheet
        isVisible={isOpen}
        title={t('region.title')}
        subtitle={t('region.hint')}
        onClose={() => setIsOpen(false)}
      >
        {regions.map(region => (
          <OptionRow
            key={region}
            icon="earth"
            title={formatRegion(region)}
            subtitle={formatNetworks(getAvailableNetworks(region, regions, regionFlags))}
            isSelected={region === activeRegion}
            onPress={() => selectRegion(region)}
          />
        ))}
      </BottomSheet>
    </>
  );
}

const Pill = styled(GlassPill)`
  gap: 0px;
  padding-left: ${spacing.md}px;
`;
