import { Component, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, FormScreen, Text } from '../../shared/components';
import { logError } from '../../store/logError';
import { reportCrash, sendStoredCrashReport, type CrashServices } from './crashReports';

function RecoveryScreen({ onRestart }: { onRestart: () => void }) {
  const { t } = useTranslation('crash');
  return (
    <FormScreen footer={<Button label={t('restart')} icon="restart" isLarge onPress={onRestart} />}>
      <EmptyState icon="traffic-cone" tone="caution" title={t('title')} message={t('message')}>
        <Text variant="caption" color="secondary" align="center">
          {t('privacy')}
        </Text>
      </EmptyState>
    </FormScreen>
  );
}

type CrashBoundaryProps = PropsWithChildren<{ services: CrashServices }>;

/** The stores live outside React, so mounting the screens again loses no trip and no edit. */
export class CrashBoundary extends Component<CrashBoundaryProps, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override componentDidMount() {
    // After a crash in the first render, componentDidCatch sends the report.
    if (!this.state.hasCrashed) {
      sendStoredCrashReport(this.props.services).catch(logError);
    }
  }

  override componentDidCatch(error: unknown) {
    reportCrash(this.props.services, error).catch(logError);
  }

  override render() {
    if (this.state.hasCrashed) {
      return <RecoveryScreen onRestart={() => this.setState({ hasCrashed: false })} />;
    }
    return this.props.children;
  }
}
