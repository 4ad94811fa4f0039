import type { Permit, Place } from '@spanwise/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, MapButton, MapOverlay, useToast } from '../../../shared/components';
import { useLeaveGuard } from '../../../shared/forms';
import { useDevicePosition } from '../../../shared/hooks/useDevicePosition';
import { AppMap, useMapPadding } from '../../../shared/map';
import {
  useAppNavigation,
  type ScreenProps,
  type StackParams,
} from '../../../shared/navigation/stack';
import { MissingRecordScreen } from '../../../shared/records';
import type { MapPress } from '../../../shared/services/map';
import { useRecord } from '../../../store/hooks';
import { useActivateRegion } from '../../permits/hooks/useActivateRegion';
import { PlaceSearch } from '../../plan/components/PlaceSearch';
import { EditorTitle } from '../components/EditorTitle';
import { NewCorridorSheet } from '../components/NewCorridorSheet';
import { EndPointSheet, SelectedPointSheet } from '../components/pointSheets';
import { TraceSheet } from '../components/TraceSheet';
import { useCorridorPoints } from '../hooks/useCorridorPoints';
import { useEditorMap } from '../hooks/useEditorMap';
import { useTrace } from '../hooks/useTrace';
import { getPressedPointIndex } from '../utils/pointSource';

function CorridorEditor({
  permit,
  params,
}: {
  permit: Permit;
  params: StackParams['CorridorEditor'];
}) {
  const { t } = useTranslation('corridors');
  const navigation = useAppNavigation();
  const showToast = useToast();
  const position = useDevicePosition();
  const layout = useMapPadding();
  const editor = useCorridorPoints(params.points);
  const { points, selectedIndex } = editor;
  const trace = useTrace(permit, points);
  const map = useEditorMap(editor, trace, position.firstFix, layout.padding);
  const [step, setStep] = useState<'drawing' | 'searching' | 'saving'>('drawing');
  const { leaveDialog, allowLeaving } = useLeaveGuard(editor.hasChanges);
  useActivateRegion(permit.region);

  function handleMapPress(press: MapPress): void {
    const pointIndex = getPressedPointIndex(press);
    map.setIsCameraFree(true);
    if (pointIndex === null) {
      editor.setPoint(press.point);
    } else {
      editor.selectPoint(pointIndex);
    }
  }

  function addSearchResult(place: Place | null): void {
    const point = place ?? position.getLatestFix();
    setStep('drawing');
    if (point) {
      map.setIsCameraFree(false);
      editor.setPoint(point);
    } else {
      showToast(t('editor.noPosition'), 'caution');
    }
  }

  function closeEditor(): void {
    setStep('drawing');
    allowLeaving();
    navigation.goBack();
  }

  function renderSheet() {
    if (selectedIndex !== null) {
      return (
        <SelectedPointSheet
          pointIndex={selectedIndex}
          onRemove={editor.removeSelectedPoint}
          onDeselect={() => editor.selectPoint(null)}
        />
      );
    }
    if (points.length < 2) {
      return (
        <EndPointSheet
          end={points.length === 0 ? 'start' : 'end'}
          onSearch={() => setStep('searching')}
        />
      );
    }
    return <TraceSheet trace={trace} onConfirm={() => setStep('saving')} />;
  }

  const showAllButton = map.isCameraFree && points.length > 1 && (
    <MapButton
      icon="fit-to-screen-outline"
      accessibilityLabel={t('editor.showAll')}
      onPress={() => map.setIsCameraFree(false)}
    />
  );
  return (
    <Column $fill onLayout={layout.onMapLayout}>
      <AppMap
        accessibilityLabel={t('map')}
        sources={map.sources}
        camera={map.camera}
        attributionBottomInset={layout.coveredBottom}
        onPress={handleMapPress}
        onPan={() => map.setIsCameraFree(true)}
        onIdle={map.onIdle}
      />
      {step === 'searching' ? (
        <PlaceSearch
          stopRole={points.length === 0 ? 'origin' : 'destination'}
          position={position}
          onSelect={addSearchResult}
          onPickOnMap={() => setStep('drawing')}
          onClose={() => setStep('drawing')}
        />
      ) : (
        <MapOverlay
          top={
            <EditorTitle
              permit={permit}
              onUndo={editor.hasChanges ? editor.undoChange : undefined}
            />
          }
          side={showAllButton}
          sheet={renderSheet()}
          onClearAreaLayout={layout.onClearAreaLayout}
        />
      )}
      {step === 'saving' && trace.corridor && (
        <NewCorridorSheet
          permit={permit}
          corridor={trace.corridor}
          initialNetwork={params.networks?.[0] ?? permit.networks[0]}
          onSaved={closeEditor}
          onClose={() => setStep('drawing')}
        />
      )}
      {leaveDialog}
    </Column>
  );
}

export function CorridorEditorScreen({ route: { params } }: ScreenProps<'CorridorEditor'>) {
  const permit = useRecord('permits', params.permitId);
  return permit ? <CorridorEditor permit={permit} params={params} /> : <MissingRecordScreen />;
}
