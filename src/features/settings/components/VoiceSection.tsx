import { useTranslation } from 'react-i18next';
import { Button, OptionRow, RowCard, Section, useToast } from '../../../shared/components';
import { VOICE_LANGUAGES } from '../../../shared/services/feedback';
import { useServices, useSettings } from '../../../store/hooks';
import { formatAnnouncement } from '../../navigate/speech/formatAnnouncement';
import { OfflineVoiceNotice } from '../../offline/components/OfflineVoiceNotice';

const SAMPLE_ANNOUNCEMENT = { type: 'continue', distanceM: 8000 } as const;

export function VoiceSection() {
  const { t } = useTranslation('settings', { keyPrefix: 'voice' });
  const { speech } = useServices();
  const showToast = useToast();
  const { units, voiceLanguage, updateSettings } = useSettings(settings => settings);

  function playSample(): void {
    const text = formatAnnouncement(SAMPLE_ANNOUNCEMENT, { language: voiceLanguage, units });
    speech
      .stopSpeaking()
      .then(() => speech.speakText(text, voiceLanguage))
      .catch(() => showToast(t('sampleFailed'), 'danger'));
  }

  return (
    <Section title={t('title')} gap="sm">
      <RowCard role="radiogroup" aria-label={t('title')}>
        {VOICE_LANGUAGES.map(language => (
          <OptionRow
            key={language}
            title={t(`languages.${language}`)}
            isSelected={language === voiceLanguage}
            onPress={() => updateSettings({ voiceLanguage: language })}
          />
        ))}
      </RowCard>
      <Button variant="secondary" icon="volume-high" label={t('playSample')} onPress={playSample} />
      <OfflineVoiceNotice />
    </Section>
  );
}
