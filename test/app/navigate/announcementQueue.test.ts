import { setImmediate as flushPromises } from 'node:timers/promises';
import { describe, expect, it } from 'vitest';
import { createAnnouncementQueue } from '../../../src/features/navigate/speech/announcementQueue';
import { synthesizeWarningTone } from '../../../src/features/navigate/speech/warningTone';

const createTurn = label => ({ type: 'maneuver', label });
const createWarning = label => ({ type: 'warning', label });

/** Adds `announcements` in one tick. `events` records what the device does. */
function queueAnnouncements(announcements, overrides = {}) {
  const events = [];
  const queue = createAnnouncementQueue({
    refreshAnnouncement: announcement => (announcement.label === 'stale' ? null : announcement),
    triggerPulse: () => {},
    playTone: async () => events.push('tone'),
    speakAnnouncement: async ({ label }) => events.push(label),
    stopSpeaking: () => events.push('stop'),
    reportFailure: () => events.push('failure'),
    ...overrides,
  });
  announcements.forEach(announcement => queue.addAnnouncement(announcement));
  return { queue, events };
}

async function playAnnouncements(announcements, overrides?) {
  const { events } = queueAnnouncements(announcements, overrides);
  await flushPromises();
  return events;
}

describe('the announcement queue', () => {
  it('plays a tone before each warning', async () => {
    const events = await playAnnouncements([createWarning('first'), createWarning('second')]);
    expect(events).toEqual(['tone', 'first', 'tone', 'second']);
  });

  it('interrupts a turn prompt for a warning, then repeats the prompt', async () => {
    const events = await playAnnouncements([createTurn('turn'), createWarning('bridge')]);
    expect(events).toEqual(['turn', 'stop', 'tone', 'bridge', 'turn']);
  });

  it('keeps only the newest waiting turn prompt', async () => {
    const events = await playAnnouncements([
      createWarning('bridge'),
      createTurn('300 m'),
      createTurn('50 m'),
    ]);
    expect(events).toEqual(['tone', 'bridge', '50 m']);
  });

  it('drops a stale announcement', async () => {
    expect(await playAnnouncements([createWarning('stale'), createTurn('turn')])).toEqual(['turn']);
  });

  it('stops speaking and drops everything when cleared', async () => {
    const { queue, events } = queueAnnouncements([createWarning('bridge'), createTurn('turn')]);
    queue.clearAnnouncements();
    await flushPromises();
    expect(events).toEqual(['tone', 'stop']);
  });

  it('speaks a warning whose tone fails', async () => {
    const playTone = () => Promise.reject(new Error('Audio focus was refused'));
    expect(await playAnnouncements([createWarning('bridge')], { playTone })).toEqual([
      'failure',
      'bridge',
    ]);
  });

  it('continues after speech fails', async () => {
    const speakAnnouncement = () => Promise.reject(new Error('Audio focus was refused'));
    const events = await playAnnouncements([createWarning('first'), createWarning('second')], {
      speakAnnouncement,
    });
    expect(events).toEqual(['tone', 'failure', 'tone', 'failure']);
  });
});

describe('the warning tone', () => {
  const file = Buffer.from(synthesizeWarningTone());

  it('is a WAV file whose chunk sizes match its length', () => {
    const header = [
      file.toString('ascii', 0, 4),
      file.readUInt32LE(4),
      file.toString('ascii', 8, 12),
      file.readUInt32LE(40),
    ];
    expect(header).toEqual(['RIFF', file.length - 8, 'WAVE', file.length - 44]);
  });

  it('peaks above half of full scale', () => {
    const samples = new Int16Array(synthesizeWarningTone().buffer, 44);
    expect(Math.max(...samples)).toBeGreaterThan(16_384);
  });
});
