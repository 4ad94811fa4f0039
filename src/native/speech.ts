import type { ReactNativeTts, TtsEvent, TtsEvents, Voice } from 'react-native-tts';
import type { Speech, VoiceLanguage } from '../shared/services/feedback';
import type { Clock } from '../shared/services/system';
import { waitWithTimeout } from './waitWithTimeout';

/** An interrupted utterance may never report its end. */
const UTTERANCE_TIMEOUT_MS = 30_000;
/** The same after a stop, when a warning is waiting for the utterance to end. */
const STOP_TIMEOUT_MS = 1000;
const ENGINE_TIMEOUT_MS = 5000;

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

  async function selectVoice(language: VoiceLanguage): Promise<void> {
    const voice = await findOfflineVoice(language);
    await (voice ? tts.setDefaultVoice(voice.id) : tts.setDefaultLanguage(language));
  }

  let stopCount = 0;
  let handleStop: (() => void) | null = null;

  function waitForEnd(utteranceId: Promise<string | number>): Promise<void> {
    const cleanups: (() => void)[] = [];
    const end = new Promise<void>((resolve, reject) => {
      const rejectWith = (cause: string) => reject(new Error(`The utterance ended with ${cause}.`));

      // An event can arrive before `utteranceId` resolves.
      async function handleEndEvent(eventName: TtsEvents, event: TtsEvent) {
        if (String(event.utteranceId) !== String(await utteranceId)) {
          return;
        }
        if (eventName === 'tts-error') {
          rejectWith(eventName);
        } else {
          resolve();
        }
      }

      // The engine queues utterances, so one that is stuck would block every later one.
      function handleTimeout() {
        rejectWith('timeout');
        tts.stop(false).catch(reject);
      }

      for (const eventName of endEvents) {
        const subscription = tts.addListener(eventName, (event: TtsEvent) => {
          handleEndEvent(eventName, event).catch(reject);
        });
        cleanups.push(() => subscription.remove());
      }
      cleanups.push(clock.startTimer(handleTimeout, UTTERANCE_TIMEOUT_MS));
      handleStop = () => cleanups.push(clock.startTimer(resolve, STOP_TIMEOUT_MS));
      utteranceId.catch(reject);
    });
    return end.finally(() => {
      handleStop = null;
      cleanups.forEach(cleanUp => cleanUp());
    });
  }

  return {
    async speakText(text, language) {
      const stopCountAtStart = stopCount;
      await waitWithTimeout(engineReady, ENGINE_TIMEOUT_MS, clock);
      // A warning in the engine's default voice is better than none.
      await selectVoice(language).catch(() => undefined);
      if (stopCount === stopCountAtStart) {
        // `speak` returns a promise, although its type says otherwise.
        await waitForEnd(Promise.resolve(tts.speak(text)));
      }
    },
    async stopSpeaking() {
      stopCount++;
      handleStop?.();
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
