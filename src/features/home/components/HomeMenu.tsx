import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  BottomSheet,
  Column,
  MapButton,
  MenuRow,
  Section,
} from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation/stack';
import { useFleetData, useIsManager } from '../../../store/hooks';

const SCREEN_ICONS = {
  Vehicles: 'truck-outline',
  Permits: 'file-document-outline',
  Structures: 'bridge',
  Corridors: 'map-marker-path',
  Users: 'account-multiple-outline',
  Downloads: 'download-outline',
  WaitingEdits: 'cloud-upload-outline',
  Settings: 'cog-outline',
} as const;
type MenuScreen = keyof typeof SCREEN_ICONS;

const DRIVER_SCREENS: MenuScreen[] = ['Vehicles', 'Permits', 'Structures', 'Corridors'];
const MANAGER_SCREENS: MenuScreen[] = [...DRIVER_SCREENS, 'Users'];

export function HomeMenu() {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  const fleet = useFleetData(fleetData => fleetData.fleet);
  const member = useFleetData(fleetData => fleetData.member);
  const editCount = useFleetData(fleetData => fleetData.edits.length);
  const fleetScreens = useIsManager() ? MANAGER_SCREENS : DRIVER_SCREENS;
  const [isOpen, setIsOpen] = useState(false);

  function openScreen(screen: MenuScreen) {
    setIsOpen(false);
    navigation.navigate(screen);
  }

  function renderRow(screen: MenuScreen) {
    return (
      <MenuRow
        key={screen}
        icon={SCREEN_ICONS[screen]}
        title={t(`menu.screens.${screen}`)}
        trailing={screen === 'WaitingEdits' && <Badge label={String(editCount)} tone="caution" />}
        onPress={() => openScreen(screen)}
      />
    );
  }

  return (
    <>
      <MapButton
        icon="menu"
        accessibilityLabel={t('menu.open')}
        isLarge
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isVisible={isOpen}
        title={fleet?.name ?? t('menu.open')}
        subtitle={member ? t(`menu.${member.role}`, { name: member.displayName }) : undefined}
        onClose={() => setIsOpen(false)}
      >
        <Column $gap="md">
          <Section title={t('menu.fleet')} gap="none">
            {fleetScreens.map(renderRow)}
          </Section>
          <Section title={t('menu.device')} gap="none">
            {renderRow('Downloads')}
            {editCount > 0 && renderRow('WaitingEdits')}
            {renderRow('Settings')}
          </Section>
        </Column>
      </BottomSheet>
    </>
  );
}
