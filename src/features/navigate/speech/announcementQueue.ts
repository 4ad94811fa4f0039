// Plays one announcement at a time. An alert has a tone and a pulse, and interrupts other prompts.
import type { Announcement } from '../guidance/announcement';

/** The device side of the queue. */
export interface AnnouncementOutput {
  /** Returns the announcement with its current distance, or null when it is stale. */
  refreshAnnouncement(announcement: Announcement): Announcement | null;
  triggerPulse(): void;
  playTone(): Promise<void>;
  /** Resolves when the speech ends or is stopped. */
  speakAnnouncement(announcement: Announcement): Promise<void>;
  stopSpeaking(): void;
  reportFailure: (error: unknown) => void;
}

export interface AnnouncementQueue {
  addAnnouncement(announcement: Announcement): void;
  clearAnnouncements(): void;
}

const PRIORITY = { prompt: 0, warning: 1, alarm: 2 } as const;

function getPriority(announcement: Announcement): number {
  switch (announcement.type) {
    case 'closed_structure':
    case 'route_closed':
      return PRIORITY.alarm;
    case 'warning':
      return PRIORITY.warning;
    case 'status':
      return announcement.status === 'route_invalid' ? PRIORITY.alarm : PRIORITY.prompt;
    default:
      return PRIORITY.prompt;
  }
}

/** Acceptances get a tone but no priority, because the driver first needs the new route's turn. */
function isAlert(announcement: Announcement): boolean {
  return getPriority(announcement) > PRIORITY.prompt || announcement.type === 'acceptances';
}

function isTurnPrompt({ type }: Announcement): boolean {
  return type === 'maneuver' || type === 'continue';
}

/** Sorts by priority, and keeps only the newest turn prompt. */
function orderAnnouncements(announcements: readonly Announcement[]): Announcement[] {
  const newestTurnPrompt = announcements.filter(isTurnPrompt).at(-1);
  return announcements
    .filter(announcement => !isTurnPrompt(announcement) || announcement === newestTurnPrompt)
    .sort((first, second) => getPriority(second) - getPriority(first));
}

interface Playback {
  announcement: Announcement;
  isCanceled: boolean;
}

export function createAnnouncementQueue(output: AnnouncementOutput): AnnouncementQueue {
  let pending: Announcement[] = [];
  let current: Playback | null = null;

  async function playAnnouncement(playback: Playback): Promise<void> {
    if (isAlert(playback.announcement) && output.refreshAnnouncement(playback.announcement)) {
      await output.playTone().catch(output.reportFailure);
    }
    const refreshed = output.refreshAnnouncement(playback.announcement);
    if (refreshed && !playback.isCanceled) {
      await output.speakAnnouncement(refreshed).catch(output.reportFailure);
    }
  }

  async function drainQueue(): Promise<void> {
    for (let announcement = pending.shift(); announcement; announcement = pending.shift()) {
      current = { announcement, isCanceled: false };
      await playAnnouncement(current);
    }
    current = null;
  }

  function cancelPlayback(playback: Playback): void {
    playback.isCanceled = true;
    output.stopSpeaking();
  }

  return {
    addAnnouncement(announcement) {
      if (isAlert(announcement)) {
        output.triggerPulse();
      }
      if (
        current?.isCanceled === false &&
        getPriority(announcement) > getPriority(current.announcement)
      ) {
        pending.unshift(current.announcement);
        cancelPlayback(current);
      }
      pending = orderAnnouncements([...pending, announcement]);
      if (current === null) {
        void drainQueue();
      }
    },

    clearAnnouncements() {
      pending = [];
      if (current) {
        cancelPlayback(current);
      }
    },
  };
}
