import { useTranslation } from 'react-i18next';
import { Column, MapOverlay } from '../../../shared/components';
import {
  AppMap,
  getPressedRouteIndex,
  OverlayControls,
  useMapPadding,
  useOverlays,
} from '../../../shared/map';
import type { ScreenProps } from '../../../shared/navigation/stack';
import type { MapPress } from '../../../shared/services/map';
import { NoRouteSheet } from '../components/NoRouteSheet';
import { PinSheet } from '../components/PinSheet';
import { PlaceSearch } from '../components/PlaceSearch';
import { RoutesSheet } from '../components/RoutesSheet';
import { StopsPanel } from '../components/StopsPanel';
import { TripForm } from '../components/TripForm';
import { usePlanMap } from '../hooks/usePlanMap';
import { useTripPlan } from '../hooks/useTripPlan';

export function PlanScreen({ route: { params } }: ScreenProps<'Plan'>) {
  const { t } = useTranslation('plan');
  const plan = useTripPlan(params);
  const { stops, editor, position, calculation } = plan;
  const overlays = useOverlays(plan.permit?.networks);
  const layout = useMapPadding();
  const map = usePlanMap({
    stops,
    editor,
    position: position.firstFix,
    response: calculation.status === 'done' ? calculation.response : null,
    overlays: overlays.sources,
    padding: layout.padding,
  });

  function handleMapPress(press: MapPress) {
    const routeIndex = getPressedRouteIndex(press);
    if (editor) {
      plan.movePin(press.point);
    } else if (routeIndex !== null) {
      map.selectRoute(routeIndex);
    }
  }

  function renderSheet() {
    if (editor) {
      const { stopRole, pin } = editor;
      return (
        <PinSheet
          stopRole={stopRole}
          pin={pin}
          onConfirm={() => plan.setStop(stopRole, pin)}
          onCancel={plan.closeEditor}
        />
      );
    }
    if (calculation.status !== 'done' || !stops.destination) {
      return (
        <TripForm
          networks={plan.networks}
          calculation={calculation}
          onCalculate={plan.submitPlan}
        />
      );
    }
    const { request, response } = calculation;
    if (response.routes.length === 0) {
      return (
        <NoRouteSheet
          request={request}
          response={response}
          onShowPoint={map.showPoint}
          onChangeInputs={plan.clearCalculation}
        />
      );
    }
    return (
      <RoutesSheet
        response={response}
        destinationName={stops.destination.name}
        selectedIndex={map.selectedIndex}
        onSelect={map.selectRoute}
        onChangeInputs={plan.clearCalculation}
      />
    );
  }

  const stopsPanel = (
    <StopsPanel
      stops={stops}
      position={position}
      onEdit={plan.openEditor}
      onRemoveVia={() => plan.setStop('via', null)}
    />
  );

  return (
    <Column $fill onLayout={layout.onMapLayout}>
      <AppMap
        ref={position.mapRef}
        accessibilityLabel={t('map')}
        sources={map.sources}
        camera={map.camera}
        attributionBottomInset={layout.coveredBottom}
        onPress={handleMapPress}
        onIdle={overlays.onIdle}
      />
      {editor?.method === 'search' ? (
        <PlaceSearch
          stopRole={editor.stopRole}
          position={position}
          onSelect={place => plan.setStop(editor.stopRole, place)}
          onPickOnMap={() => plan.openEditor(editor.stopRole, 'map')}
          onClose={plan.closeEditor}
        />
      ) : (
        <MapOverlay
          top={!editor && stopsPanel}
          side={<OverlayControls {...overlays} />}
          sheet={renderSheet()}
          onClearAreaLayout={layout.onClearAreaLayout}
        />
      )}
    </Column>
  );
}
