import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Icon, Row, Text, Touchable } from '../../../shared/components';
import { radii, spacing } from '../../../shared/constants/theme';
import { useAppNavigation } from '../../../shared/navigation/stack';
import { useFleetData, useIsOnline } from '../../../store/hooks';

/** Says that the phone is offline or has unsent edits. Renders nothing otherwise. */
export function OfflineNotice() {
  const { t } = useTranslation('offline');
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const edits = useFleetData(state => state.edits);
  if (isOnline && edits.length === 0) {
    return null;
  }

  const refusedCount = edits.filter(edit => edit.status === 'refused').length;
  const parts: string[] = isOnline ? [] : [t('notice.offline')];
  if (refusedCount > 0) {
    parts.push(t('notice.refused', { count: refusedCount }));
  } else if (edits.length > 0) {
    parts.push(t('notice.waiting', { count: edits.length }));
  }
  const label = parts.join(' · ');
  const pill = (
    <Pill aria-live="polite" $isUrgent={refusedCount > 0}>
      <Icon
        name={isOnline ? 'cloud-upload-outline' : 'cloud-off-outline'}
        color="onBright"
        size={18}
      />
      <Text variant="captionStrong" color="onBright">
        {label}
      </Text>
      {edits.length > 0 && <Icon name="chevron-right" color="onBright" size={18} />}
    </Pill>
  );
  if (edits.length === 0) {
    return pill;
  }
  return (
    <Target accessibilityLabel={label} onPress={() => navigation.navigate('WaitingEdits')}>
      {pill}
    </Target>
  );
}

const Target = styled(Touchable)`
  max-width: 100%;
  align-self: center;
  justify-content: center;
`;

const Pill = styled(Row)<{ $isUrgent: boolean }>`
  max-width: 100%;
  align-self: center;
  padding: ${spacing.sm}px ${spacing.md}px;
  border-radius: ${radii.pill}px;
  background-color: ${({ theme, $isUrgent }) => theme.colors[$isUrgent ? 'danger' : 'caution']};
`;
