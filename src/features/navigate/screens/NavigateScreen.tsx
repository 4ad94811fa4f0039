import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Column,
  ConfirmDialog,
  GlassThemeProvider,
  StatusBarBackdrop,
  TouchTargetContext,
} from '../../../shared/components';
import { sizes } from '../../../shared/constants/theme';
import type { ScreenProps } from '../../../shared/navigation/stack';
import { useServices } from '../../../store/hooks';
import { ArrivalSheet } from '../components/ArrivalSheet';
import { DrivingMap } from '../components/DrivingMap';
import { DrivingOverlay } from '../components/DrivingOverlay';
import { useDrivingLayout } from '../hooks/useDrivingLayout';
import { useGuidance, useTrip } from '../hooks/useTrip';

const AUTO_RECENTER_DELAY_MS = 15_000;

/** A pan releases the camera until the driver recenters it, or stops panning. */
function useCameraFollow() {
  const { clock } = useServices();
  const [panCount, setPanCount] = useState(0);
  useEffect(() => {
    return panCount === 0
      ? undefined
      : clock.startTimer(() => setPanCount(0), AUTO_RECENTER_DELAY_MS);
  }, [clock, panCount]);
  return {
    isFollowing: panCount === 0,
    releaseCamera: () => setPanCount(count => count + 1),
    recenterCamera: () => setPanCount(0),
  };
}

export function NavigateScreen({ navigation }: ScreenProps<'Navigate'>) {
  const { t } = useTranslation('navigate');
  const layout = useDrivingLayout();
  const { isFollowing, releaseCamera, recenterCamera } = useCameraFollow();
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  const hasTrip = useTrip(({ trip }) => trip !== null);
  const hasArrived = useGuidance(({ tripState }) => tripState === 'finished');
  const dismissTrip = useTrip(state => state.dismissTrip);
  const confirmEnd = () => setIsConfirmingEnd(true);

  usePreventRemove(hasTrip, hasArrived ? dismissTrip : confirmEnd);
  useEffect(() => {
    if (!hasTrip) {
      navigation.popToTop();
    }
  }, [hasTrip, navigation]);

  return (
    <GlassThemeProvider>
      <Column $fill>
        <DrivingMap
          isFollowing={isFollowing}
          padding={layout.cameraPadding}
          attributionInset={layout.attributionInset}
          onPan={releaseCamera}
        />
        {hasArrived && <ArrivalSheet layout={layout} />}
        {hasTrip && !hasArrived && (
          <TouchTargetContext value={sizes.drivingTouchTarget}>
            <StatusBarBackdrop />
            <DrivingOverlay
              layout={layout}
              isFollowing={isFollowing}
              onRecenter={recenterCamera}
              onEnd={confirmEnd}
            />
            <ConfirmDialog
              isVisible={isConfirmingEnd}
              isDestructive
              title={t('endDialog.title')}
              message={t('endDialog.message')}
              confirmLabel={t('endDialog.confirm')}
              cancelLabel={t('endDialog.cancel')}
              onConfirm={dismissTrip}
              onCancel={() => setIsConfirmingEnd(false)}
            />
          </TouchTargetContext>
        )}
      </Column>
    </GlassThemeProvider>
  );
}
