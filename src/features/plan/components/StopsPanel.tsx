import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import {
  BackButton,
  Column,
  Divider,
  GlassPanel,
  Icon,
  IconButton,
  Row,
  Text,
  Touchable,
} from '../../../shared/components';
import { MAX_OVERLAY_FONT_SCALE, spacing } from '../../../shared/constants/theme';
import type { DevicePosition } from '../../../shared/hooks/useDevicePosition';
import { useAppNavigation } from '../../../shared/navigation/stack';
import type { StopRole, Stops } from '../utils/stops';

const STOP_ICONS = {
  origin: { name: 'circle-slice-8', color: 'good' },
  via: { name: 'circle-double', color: 'caution' },
  destination: { name: 'flag', color: 'accent' },
} as const;

interface StopRowProps extends PropsWithChildren {
  stopRole: StopRole;
  name: string | undefined;
  onEdit: (role: StopRole) => void;
}

function StopRow({ stopRole, name, onEdit, children }: StopRowProps) {
  const { t } = useTranslation('plan');
  const text = name ?? t(`stops.${stopRole}.placeholder`);
  return (
    <Row $gap="none">
      <StopButton
        accessibilityLabel={`${t(`stops.${stopRole}.label`)}: ${text}`}
        onPress={() => onEdit(stopRole)}
      >
        <Icon {...STOP_ICONS[stopRole]} size={18} />
        <Text
          variant="bodyStrong"
          color={name ? 'text' : 'accent'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
        >
          {text}
        </Text>
      </StopButton>
      {children}
    </Row>
  );
}

interface StopsPanelProps {
  stops: Stops;
  position: DevicePosition;
  onEdit: (role: StopRole) => void;
  onRemoveVia: () => void;
}

export function StopsPanel({ stops, position, onEdit, onRemoveVia }: StopsPanelProps) {
  const { t } = useTranslation('plan');
  const navigation = useAppNavigation();
  const positionKey = position.hasFix ? 'stops.currentPosition' : 'stops.findingPosition';
  const positionName = position.permission === 'granted' ? t(positionKey) : undefined;
  return (
    <Panel>
      <BackButton onPress={() => navigation.goBack()} />
      <Column $fill $gap="none">
        <StopRow stopRole="origin" name={stops.origin?.name ?? positionName} onEdit={onEdit} />
        <Divider />
        {stops.via && (
          <>
            <StopRow stopRole="via" name={stops.via.name} onEdit={onEdit}>
              <IconButton
                icon="close"
                accessibilityLabel={t('stops.removeVia')}
                onPress={onRemoveVia}
              />
            </StopRow>
            <Divider />
          </>
        )}
        <StopRow stopRole="destination" name={stops.destination?.name} onEdit={onEdit}>
          {!stops.via && (
            <IconButton
              icon="map-marker-plus-outline"
              accessibilityLabel={t('stops.addVia')}
              onPress={() => onEdit('via')}
            />
          )}
        </StopRow>
      </Column>
    </Panel>
  );
}

const Panel = styled(GlassPanel)`
  flex-direction: row;
  align-items: flex-start;
  gap: 0px;
  padding: 0px;
`;

const StopButton = styled(Touchable)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: ${spacing.sm}px;
  padding-right: ${spacing.sm}px;
`;
