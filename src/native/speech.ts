import type { ReactNativeTts, TtsEvent, TtsEvents, Voice } from 'react-native-tts';
import type { Speech, VoiceLanguage } from '../shared/services/feedback';
import type { Clock } from '../shared/services/system';

/** An interrupted utterance may never report its end. */
const UTTERANCE_TIMEOUT_MS = 30_000;

/** iOS lists novelty voices, such as Bells and Zarvox, under this prefix as ordinary en-US ones. */
const IOS_NOVELTY_VOICE_PREFIX = 'com.apple.speech.synthesis.voice.';
const IOS_ROBOTIC_VOICE_PREFIX = 'com.apple.eloquence.';

function isUsableOffline(voice: Voice): boolean {
  const isUnclear =
    voice.id.startsWith(IOS_NOVELTY_VOICE_PREFIX) || voice.id.startsWith(IOS_ROBOTIC_VOICE_PREFIX);
  return !voice.networkConnectionRequired && !voice.notInstalled && !isUnclear;
}

/** Few engines have an en-NZ voice, so the nearest accents come next. */
const LANGUAGE_PREFERENCES: Record<VoiceLanguage, string[]> = {
  'en-NZ': ['en-NZ', 'en-AU', 'en-GB', 'en'],
  'en-AU': ['en-AU', 'en-GB', 'en'],
  'en-US': ['en-US', 'en'],
  es: ['es-US', 'es-MX', 'es'],
};

export function createSpeech(tts: ReactNativeTts, platform: string, clock: Clock): Speech {
  // Subscribing to tts-error throws on iOS.
  const endEvents: TtsEvents[] =
    platform === 'android'
      ? ['tts-finish', 'tts-cancel', 'tts-error']
      : ['tts-finish', 'tts-cancel'];

  // On iOS this also sets the audio category, which the warning tone needs before any speech.
  const engineReady = tts.getInitStatus().then(() => tts.setDucking(true));
  const hasEngine = engineReady.then(
    () => true,
    () => false,
  );

  async function findOfflineVoice(language: VoiceLanguage): Promise<Voice | undefined> {
    const voices = (await tts.voices())
      .filter(isUsableOffline)
      .sort((a, b) => b.quality - a.quality);
    const [voice] = LANGUAGE_PREFERENCES[language].flatMap(prefix =>
      voices.filter(candidate => candidate.language.startsWith(prefix)),
    );
    return voice;
  }

  function waitForEnd(utteranceId: string | number): Promise<void> {
    return new Promise((resolve, reject) => {
      const cancelTimeout = clock.startTimer(() => handleEnd('timeout'), UTTERANCE_TIMEOUT_MS);
      const subscriptions = endEvents.map(eventName =>
        tts.addListener(eventName, (event: TtsEvent) => {
          if (String(event.utteranceId) === String(utteranceId)) {
            handleEnd(eventName);
          }
        }),
      );

      function handleEnd(cause: TtsEvents | 'timeout') {
        cancelTimeout();
        subscriptions.forEach(subscription => subscription.remove());
        if (cause === 'tts-finish' || cause === 'tts-cancel') {
          resolve();
        } else {
          reject(new Error(`Utterance ${utteranceId} ended with ${cause}.`));
        }
      }
    });
  }

  let stopCount = 0;

  return {
    async speakText(text, language) {
      const stopCountAtStart = stopCount;
      await engineReady;
      const voice = await findOfflineVoice(language);
      await (voice ? tts.setDefaultVoice(voice.id) : tts.setDefaultLanguage(language));
      if (stopCount === stopCountAtStart) {
        // `speak` returns a promise, although its type says otherwise.
        await waitForEnd(await Promise.resolve(tts.speak(text)));
      }
    },
    async stopSpeaking() {
      stopCount++;
      if (await hasEngine) {
        await tts.stop(false);
      }
    },
    hasOfflineVoice: async language =>
      (await hasEngine) && (await findOfflineVoice(language)) !== undefined,
    async requestVoiceInstall() {
      await ((await hasEngine) ? tts.requestInstallData() : tts.requestInstallEngine());
    },
  };
}
