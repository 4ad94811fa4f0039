import { useTranslation } from 'react-i18next';
import { FormScreen, MenuRow, RowCard } from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation/stack';
import { AccountSection } from '../components/AccountSection';
import { DisplaySection } from '../components/DisplaySection';
import { FleetSection } from '../components/FleetSection';
import { StorageSection } from '../components/StorageSection';
import { VoiceSection } from '../components/VoiceSection';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation('settings');
  return (
    <FormScreen>
      <DisplaySection />
      <VoiceSection />
      <FleetSection />
      <StorageSection />
      <RowCard>
        <MenuRow
          icon="information-outline"
          title={t('about.open')}
          subtitle={t('about.hint')}
          onPress={() => navigation.navigate('About')}
        />
      </RowCard>
      <AccountSection />
    </FormScreen>
  );
}
