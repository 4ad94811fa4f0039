import type { Announcement } from '../../features/navigate/guidance/announcement';
import { refreshAnnouncement } from '../../features/navigate/guidance/refreshAnnouncement';
import {
  createAnnouncementQueue,
  type AnnouncementQueue,
} from '../../features/navigate/speech/announcementQueue';
import { formatAnnouncement } from '../../features/navigate/speech/formatAnnouncement';
import {
  findScriptText,
  promptScriptSchema,
  type PromptScript,
} from '../../features/navigate/speech/promptScript';
import { logError } from '../logError';
import type { RunningTripStore, TripDependencies } from './tripState';

/** Connects the announcement queue to the device. Mute silences speech, not the tone or the pulse. */
export function createTripAudio(
  { services, settings, downloads }: TripDependencies,
  store: RunningTripStore,
): AnnouncementQueue {
  const { speech, tonePlayer, haptics, files } = services;
  const initialRouteId = store.getState().plannedRoute.id;
  const audioPaths = downloads.getState().getAudioPaths(initialRouteId);
  let downloadedScript: PromptScript | null = null;

  async function loadScript(scriptPath: string): Promise<void> {
    downloadedScript = promptScriptSchema.parse(JSON.parse(await files.readTextFile(scriptPath)));
  }

  async function speakAnnouncement(announcement: Announcement): Promise<void> {
    const { details, plannedRoute } = store.getState();
    if (details.isMuted) {
      return;
    }
    const { voiceLanguage: language, units } = settings.getState();
    const voice = { language, units };
    const script = plannedRoute.id === initialRouteId ? downloadedScript : null;
    const text =
      findScriptText(script, announcement, voice) ?? formatAnnouncement(announcement, voice);
    await speech.speakText(text, language);
    store.setState({ hasAudioFailure: false });
  }

  function stopSpeaking(): void {
    speech.stopSpeaking().catch(logError);
  }

  if (audioPaths) {
    loadScript(audioPaths.scriptPath).catch(logError);
  }
  store.subscribe(({ details }, previous) => {
    if (details.isMuted && !previous.details.isMuted) {
      stopSpeaking();
    }
  });

  return createAnnouncementQueue({
    refreshAnnouncement: announcement =>
      refreshAnnouncement(store.getState().guidance, announcement),
    triggerPulse: () => haptics.triggerPulse(),
    playTone: () => tonePlayer.playTone(audioPaths?.tonePath),
    speakAnnouncement,
    stopSpeaking,
    reportFailure(error) {
      logError(error);
      store.setState({ hasAudioFailure: true });
    },
  });
}
