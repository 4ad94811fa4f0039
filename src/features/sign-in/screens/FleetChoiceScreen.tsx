import { useTranslation } from 'react-i18next';
import {
  BrandMark,
  Button,
  RowCard,
  Column,
  FormScreen,
  MenuRow,
  Text,
} from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation/stack';
import { useSession } from '../../../store/hooks';
import { logError } from '../../../store/logError';
import { BridgeScene } from '../components/BridgeScene';

export function FleetChoiceScreen({ navigation }: ScreenProps<'FleetChoice'>) {
  const { t } = useTranslation('signIn');
  const { account, signOut } = useSession(session => session);

  return (
    <FormScreen>
      <BrandMark />
      <BridgeScene />
      <Column>
        <Text role="heading" variant="title">
          {t('choice.heading')}
        </Text>
        <Text color="secondary">{t('choice.introduction')}</Text>
      </Column>
      <Column>
        <RowCard>
          <MenuRow
            icon="truck-outline"
            title={t('create.title')}
            subtitle={t('create.description')}
            onPress={() => navigation.navigate('CreateFleet')}
          />
        </RowCard>
        <RowCard>
          <MenuRow
            icon="ticket-confirmation-outline"
            title={t('join.title')}
            subtitle={t('join.description')}
            onPress={() => navigation.navigate('JoinFleet')}
          />
        </RowCard>
      </Column>
      <Column $gap="none">
        <Text variant="caption" color="secondary" align="center">
          {t('choice.signedInAs', { email: account?.email ?? '' })}
        </Text>
        <Button
          label={t('choice.signOut')}
          variant="plain"
          onPress={() => void signOut().catch(logError)}
        />
      </Column>
    </FormScreen>
  );
}
