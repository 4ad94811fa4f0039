import { useTranslation } from 'react-i18next';
import { Button, Column, Row } from '../../../shared/components';
import { useIsLandscape } from '../../../shared/hooks/useIsLandscape';
import { useAppNavigation, type StackParams } from '../../../shared/navigation/stack';
import { DownloadControl } from '../../offline/components/DownloadControl';

export function RouteActions({ route, destinationName }: StackParams['RouteDetail']) {
  const { t } = useTranslation('routeDetail');
  const navigation = useAppNavigation();
  const isLandscape = useIsLandscape();
  const Layout = isLandscape ? Row : Column;
  const startTrip = () => navigation.navigate('StartTrip', { route, destinationName });
  return (
    <Layout>
      <Column $fill={isLandscape}>
        <DownloadControl route={route} destinationName={destinationName} onStart={startTrip} />
      </Column>
      <Column $fill={isLandscape}>
        <Button
          label={t('start')}
          icon="navigation-variant"
          isLarge={!isLandscape}
          onPress={startTrip}
        />
      </Column>
    </Layout>
  );
}
