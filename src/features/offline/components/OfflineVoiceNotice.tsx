import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/components';
import { useServices, useSettings } from '../../../store/hooks';
import { logError } from '../../../store/logError';

/** Renders nothing when the phone has an offline voice for the voice language. */
export function OfflineVoiceNotice() {
  const { t } = useTranslation('offline');
  const { speech, appVisibility } = useServices();
  const voiceLanguage = useSettings(settings => settings.voiceLanguage);
  const [hasVoice, setHasVoice] = useState(true);

  useEffect(() => {
    function checkVoice(): void {
      speech.hasOfflineVoice(voiceLanguage).then(setHasVoice, logError);
    }
    checkVoice();
    // The user installs a voice in the system settings, then returns to the app.
    return appVisibility.subscribe(checkVoice);
  }, [speech, appVisibility, voiceLanguage]);

  if (hasVoice) {
    return null;
  }
  const installVoice = () => void speech.requestVoiceInstall().catch(logError);
  return (
    <Notice
      tone="caution"
      icon="volume-off"
      message={t('download.noVoice')}
      action={{ label: t('download.installVoice'), onPress: installVoice }}
    />
  );
}
