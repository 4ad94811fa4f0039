import type SoundClass from 'react-native-sound';
import type { TonePlayer } from '../shared/services/feedback';
import type { Clock } from '../shared/services/system';
import { waitWithTimeout } from './waitWithTimeout';

const BUNDLED_TONE_FILE = 'warning_tone.wav';
/** An interrupted sound may never report its end. */
const PLAYBACK_TIMEOUT_MS = 3000;
/** On Android the library never calls back when preparing a sound throws. */
const LOAD_TIMEOUT_MS = 2000;

interface TonePlayerOptions {
  platform: string;
  /** The absolute path that `FileStore` paths are relative to. */
  filesDirectory: string;
  clock: Clock;
}

export function createTonePlayer(
  Sound: typeof SoundClass,
  { platform, filesDirectory, clock }: TonePlayerOptions,
): TonePlayer {
  // Android would otherwise take the audio focus for good. On iOS the speech adapter sets the category.
  if (platform === 'android') {
    Sound.setCategory('Playback', true);
  }

  function loadSound(fileName: string, basePath: string): Promise<SoundClass | null> {
    const loading = new Promise<SoundClass | null>(resolve => {
      const sound: SoundClass = new Sound(fileName, basePath, error =>
        resolve(error ? null : sound),
      );
    });
    return waitWithTimeout(loading, LOAD_TIMEOUT_MS, clock);
  }

  function playToEnd(sound: SoundClass): Promise<void> {
    return new Promise(resolve => {
      const cancelTimeout = clock.startTimer(resolve, PLAYBACK_TIMEOUT_MS);
      sound.play(() => {
        cancelTimeout();
        resolve();
      });
    });
  }

  return {
    async playTone(filePath) {
      const downloadedSound = filePath
        ? await loadSound(`${filesDirectory}/${filePath}`, '')
        : null;
      const sound = downloadedSound ?? (await loadSound(BUNDLED_TONE_FILE, Sound.MAIN_BUNDLE));
      if (!sound) {
        throw new Error(`Cannot load the bundled sound ${BUNDLED_TONE_FILE}.`);
      }
      await playToEnd(sound);
      // iOS replays an unreleased sound when the audio route changes, which would be a false warning.
      sound.release();
      Sound.setActive(false);
    },
  };
}
