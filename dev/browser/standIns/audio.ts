import toneUrl from '../../../android/app/src/main/res/raw/warning_tone.wav';
import type { Speech, TonePlayer } from '../../../src/shared/services/feedback';
import { recordDeviceEvent, type PreviewDevice } from './previewDevice';

/** A browser may have no voice, so the panel's transcript counts as the spoken output. */
export function createSpeechStandIn(device: PreviewDevice): Speech {
  return {
    speakText(text, language) {
      recordDeviceEvent(device, 'speech', text);
      if (speechSynthesis.getVoices().length === 0) {
        return Promise.resolve();
      }
      return new Promise(resolve => {
        const utterance = new SpeechSynthesisUtterance(text);
        utterance.lang = language;
        utterance.onend = () => resolve();
        utterance.onerror = () => resolve();
        speechSynthesis.speak(utterance);
      });
    },
    stopSpeaking: () => Promise.resolve(speechSynthesis.cancel()),
    hasOfflineVoice: () => Promise.resolve(true),
    requestVoiceInstall: () => Promise.resolve(),
  };
}

export function createTonePlayerStandIn(device: PreviewDevice): TonePlayer {
  return {
    playTone() {
      recordDeviceEvent(device, 'tone');
      return new Promise(resolve => {
        const audio = new Audio(toneUrl);
        audio.onended = () => resolve();
        // Browsers refuse audio until the user has interacted with the page.
        audio.play().catch(() => resolve());
      });
    },
  };
}
