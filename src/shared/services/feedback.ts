export const VOICE_LANGUAGES = ['en-NZ', 'en-AU', 'en-US', 'es'] as const;
export type VoiceLanguage = (typeof VOICE_LANGUAGES)[number];

export interface Speech {
  /** Resolves when the utterance ends or is stopped, and rejects when it fails. Callers queue utterances. */
  speakText(text: string, language: VoiceLanguage): Promise<void>;
  stopSpeaking(): Promise<void>;
  hasOfflineVoice(language: VoiceLanguage): Promise<boolean>;
  /** Opens the system's screen for installing voices. */
  requestVoiceInstall(): Promise<void>;
}

export interface TonePlayer {
  /**
   * Resolves when the tone ends. Plays the WAV at the `FileStore` path `filePath`,
   * or the bundled tone when the path is omitted or cannot be loaded.
   */
  playTone(filePath?: string): Promise<void>;
}

export interface Haptics {
  triggerPulse(): void;
}
