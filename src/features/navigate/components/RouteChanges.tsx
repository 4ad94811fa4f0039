import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, Icon, Touchable } from '../../../shared/components';
import { useGuidance, useTrip } from '../hooks/useTrip';
import { AcceptanceList } from './AcceptanceList';
import { DrivingText } from './DrivingText';
import { Pill } from './Pill';

/** Stays visible until the driver accepts what a re-route or a check has added. */
export function RouteChanges() {
  const { t } = useTranslation('navigate');
  const [isOpen, setIsOpen] = useState(false);
  const route = useGuidance(({ prepared }) => prepared.route);
  const acceptances = useTrip(({ trip }) => trip?.pendingAcceptances) ?? [];
  const acceptChanges = useTrip(state => state.acceptChanges);
  if (route === null || acceptances.length === 0) {
    return null;
  }

  function handleAccept() {
    setIsOpen(false);
    acceptChanges(acceptances.map(({ key }) => key));
  }

  const label = t('alerts.changes', { count: acceptances.length });
  return (
    <>
      <Touchable accessibilityLabel={label} onPress={() => setIsOpen(true)}>
        <Pill $tone="danger" $isFilled>
          <Icon name="clipboard-alert-outline" color="onBright" size={20} />
          <DrivingText variant="bodyStrong" color="onBright">
            {label}
          </DrivingText>
        </Pill>
      </Touchable>
      <BottomSheet
        isVisible={isOpen}
        title={t('alerts.changesTitle')}
        subtitle={t('alerts.changesSubtitle')}
        onClose={() => setIsOpen(false)}
        footer={<Button isLarge label={t('alerts.accept')} onPress={handleAccept} />}
      >
        <AcceptanceList route={route} acceptances={acceptances} />
      </BottomSheet>
    </>
  );
}
