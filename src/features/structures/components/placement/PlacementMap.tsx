import { useLayoutEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Column,
  MapButton,
  MapOverlay,
  passThroughStyle,
  Row,
} from '../../../../shared/components';
import { useDevicePosition } from '../../../../shared/hooks/useDevicePosition';
import { AppMap, useIdleCamera, useMapPadding } from '../../../../shared/map';
import { useAppNavigation } from '../../../../shared/navigation/stack';
import type { MapCamera } from '../../../../shared/services/map';
import { usePlacement } from '../../hooks/usePlacement';
import { STRUCTURE_ZOOM } from '../../utils/roadSource';
import type { StructureFormValues } from '../../utils/structureForm';
import { PlacementSearch } from './PlacementSearch';
import { PlacementSheet } from './PlacementSheet';

interface PlacementMapProps {
  initialValues: StructureFormValues;
  onConfirm: (values: StructureFormValues) => void;
  onCancel: () => void;
}

/** A step of the structure form that fills the screen, and hides its header while it is mounted. */
export function PlacementMap({ initialValues, onConfirm, onCancel }: PlacementMapProps) {
  const { t } = useTranslation(['structures', 'common']);
  const navigation = useAppNavigation();
  const position = useDevicePosition();
  const { padding, ...layout } = useMapPadding();
  const placement = usePlacement(initialValues);
  const { focus } = placement;
  const [isSearching, setIsSearching] = useState(false);

  useLayoutEffect(() => {
    navigation.setOptions({ headerShown: false });
    return () => navigation.setOptions({ headerShown: true });
  }, [navigation]);

  const idleCamera = useIdleCamera(position.firstFix, padding);
  const focusCamera = useMemo(
    (): MapCamera =>
      typeof focus === 'string'
        ? { mode: 'free' }
        : { mode: 'center', center: focus, zoom: STRUCTURE_ZOOM, padding },
    [focus, padding],
  );

  const topControls = (
    <Row $justify="space-between" style={passThroughStyle}>
      <MapButton icon="arrow-left" accessibilityLabel={t('common:back')} onPress={onCancel} />
      <MapButton
        icon="magnify"
        accessibilityLabel={t('placement.openSearch')}
        onPress={() => setIsSearching(true)}
      />
    </Row>
  );
  return (
    <Column $fill onLayout={layout.onMapLayout}>
      <AppMap
        ref={position.mapRef}
        accessibilityLabel={t('placement.map')}
        sources={placement.sources}
        camera={focus === 'idle' ? idleCamera : focusCamera}
        attributionBottomInset={layout.coveredBottom}
        onPress={placement.handlePress}
        onPan={placement.handlePan}
        onIdle={placement.handleIdle}
      />
      {isSearching ? (
        <PlacementSearch placement={placement} onClose={() => setIsSearching(false)} />
      ) : (
        <MapOverlay
          top={topControls}
          sheet={
            <PlacementSheet placement={placement} onConfirm={() => onConfirm(placement.draft)} />
          }
          onClearAreaLayout={layout.onClearAreaLayout}
        />
      )}
    </Column>
  );
}
