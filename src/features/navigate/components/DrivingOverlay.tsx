import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import {
  Column,
  ContentColumn,
  MapButton,
  passThroughStyle,
  Row,
} from '../../../shared/components';
import { spacing } from '../../../shared/constants/theme';
import type { DrivingLayout } from '../hooks/useDrivingLayout';
import { useTrip } from '../hooks/useTrip';
import { CurrentAlert } from './CurrentAlert';
import { GuidanceCard } from './GuidanceCard';
import { RouteChanges } from './RouteChanges';
import { RouteRail } from './RouteRail';
import { SpeedPanel } from './SpeedPanel';
import { TripSheet } from './TripSheet';
import { TripStatus } from './TripStatus';
import { WarningQueue } from './WarningQueue';

/** Leaves room for the map's attribution between the controls and the sheet. */
const ATTRIBUTION_HEIGHT = spacing.xl;

interface DrivingOverlayProps {
  layout: DrivingLayout;
  isFollowing: boolean;
  onRecenter: () => void;
  onEnd: () => void;
}

function MuteButton() {
  const { t } = useTranslation('navigate');
  const isMuted = useTrip(({ trip }) => trip?.details.isMuted);
  const setMuted = useTrip(state => state.setMuted);
  return (
    <MapButton
      isLarge
      icon={isMuted ? 'volume-off' : 'volume-high'}
      color={isMuted ? 'danger' : 'accent'}
      accessibilityLabel={t(isMuted ? 'controls.unmute' : 'controls.mute')}
      onPress={() => setMuted(!isMuted)}
    />
  );
}

interface MapColumnProps extends DrivingOverlayProps {
  card?: ReactNode;
  sheet?: ReactNode;
}

/** The column that holds the puck. It spans the screen's height, so its offsets are screen offsets. */
function MapColumn({ layout, isFollowing, onRecenter, card, sheet }: MapColumnProps) {
  const { t } = useTranslation('navigate');
  const insets = useSafeAreaInsets();
  const paddingBottom = sheet ? ATTRIBUTION_HEIGHT : insets.bottom + spacing.md;
  return (
    <Column $fill $gap="none" style={passThroughStyle}>
      <TopStack style={[passThroughStyle, { marginTop: insets.top }]}>
        {card}
        <CurrentAlert />
        <WarningQueue />
      </TopStack>
      <ClearArea style={passThroughStyle} onLayout={layout.onClearAreaLayout}>
        <Column $fill $align="flex-start" style={passThroughStyle}>
          <RouteChanges />
          <TripStatus />
        </Column>
        <RouteRail />
      </ClearArea>
      <Controls style={[passThroughStyle, { paddingBottom }]}>
        <SpeedPanel />
        <Row>
          {!isFollowing && (
            <MapButton
              isLarge
              icon="navigation"
              accessibilityLabel={t('controls.recenter')}
              onPress={onRecenter}
            />
          )}
          <MuteButton />
        </Row>
      </Controls>
      {sheet}
    </Column>
  );
}

/** Arranges the overlays. Each one selects its own data from the trip store. */
export function DrivingOverlay(props: DrivingOverlayProps) {
  const { layout, onEnd } = props;
  const insets = useSafeAreaInsets();
  const safeAreaStyle = { paddingLeft: insets.left, paddingRight: insets.right };
  const card = <GuidanceCard isCompact={layout.isCompact} />;
  const sheet = <TripSheet onEnd={onEnd} onLayout={layout.onSheetLayout} />;
  return (
    <Row
      $gap="none"
      $align="stretch"
      style={[StyleSheet.absoluteFill, passThroughStyle, safeAreaStyle]}
    >
      {layout.isLandscape ? (
        <>
          <SidePanel
            style={[passThroughStyle, { width: layout.sidePanelWidth, marginTop: insets.top }]}
          >
            {card}
            {sheet}
          </SidePanel>
          <MapColumn {...props} />
        </>
      ) : (
        <MapColumn {...props} card={card} sheet={sheet} />
      )}
    </Row>
  );
}

const SidePanel = styled(Column)`
  justify-content: space-between;
  padding: ${spacing.sm}px 0px 0px ${spacing.md}px;
`;

const TopStack = styled(ContentColumn)`
  padding: ${spacing.sm}px ${spacing.md}px;
`;

const ClearArea = styled(Row)`
  flex: 1;
  align-items: stretch;
  overflow: hidden;
  padding: 0px ${spacing.md}px;
`;

const Controls = styled(Row)`
  align-items: flex-end;
  justify-content: space-between;
  padding: 0px ${spacing.md}px;
`;
