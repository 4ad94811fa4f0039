import type { RouteResponse } from '@spanwise/core';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation/stack';
import { HiddenRoutes } from './HiddenRoutes';
import { PlanSheet } from './PlanSheet';
import { ResultHeader } from './ResultHeader';
import { RouteCards } from './RouteCards';

interface RoutesSheetProps {
  response: RouteResponse;
  destinationName: string;
  selectedIndex: number;
  onSelect: (routeIndex: number) => void;
  onChangeInputs: () => void;
}

export function RoutesSheet({
  response,
  destinationName,
  selectedIndex,
  onSelect,
  onChangeInputs,
}: RoutesSheetProps) {
  const { t } = useTranslation('plan');
  const navigation = useAppNavigation();
  const { routes, hiddenCount } = response;
  const openRoute = () =>
    navigation.navigate('RouteDetail', { route: routes[selectedIndex], destinationName });
  return (
    <PlanSheet
      header={
        <ResultHeader
          title={t('results.title', { count: routes.length })}
          isCompliant
          onChangeInputs={onChangeInputs}
        />
      }
      footer={<Button label={t('results.open')} icon="arrow-right" isLarge onPress={openRoute} />}
    >
      <RouteCards routes={routes} selectedIndex={selectedIndex} onSelect={onSelect} />
      {hiddenCount > 0 && <HiddenRoutes response={response} />}
    </PlanSheet>
  );
}
