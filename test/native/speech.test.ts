import { EventEmitter } from 'node:events';
import { expect, test, vi } from 'vitest';
import { createSpeech } from '../../src/native/speech';
import { createManualClock } from '../standIns/manualClock';

function createFixture({
  voices = [{ id: 'nz', language: 'en-NZ' }],
  endEvent = 'tts-finish',
  platform = 'android',
  ...overrides
} = {}) {
  const events = new EventEmitter();
  const tts = {
    getInitStatus: async () => 'success',
    setDucking: vi.fn(),
    voices: async () => voices,
    setDefaultVoice: vi.fn(),
    stop: vi.fn(async () => true),
    speak: vi.fn(async () => {
      setTimeout(() => events.emit(endEvent, { utteranceId: 7 }));
      return 7;
    }),
    addListener: vi.fn((name, listener) => {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    }),
    ...overrides,
  };
  const clock = createManualClock();
  return { tts, events, clock, speech: createSpeech(tts, platform, clock) };
}

test('speaks with the installed voice of the nearest accent', async () => {
  const voices = [
    { id: 'us', language: 'en-US' },
    { id: 'nz-network', language: 'en-NZ', networkConnectionRequired: true },
    { id: 'nz-missing', language: 'en-NZ', notInstalled: true },
    { id: 'au', language: 'en-AU' },
  ];
  const { speech, tts } = createFixture({ voices });
  await speech.speakText('Turn left', 'en-NZ');
  expect(tts.setDefaultVoice).toHaveBeenCalledWith('au');
});

test('removes its listeners when the utterance ends', async () => {
  const { speech, events } = createFixture();
  await speech.speakText('Turn left', 'en-NZ');
  expect(events.eventNames()).toEqual([]);
});

test('does not subscribe to tts-error on iOS', async () => {
  const { speech, tts } = createFixture({ platform: 'ios' });
  await speech.speakText('Turn left', 'en-NZ');
  expect(tts.addListener.mock.calls.map(([name]) => name)).toEqual(['tts-finish', 'tts-cancel']);
});

test('rejects when the engine reports an error', async () => {
  const { speech } = createFixture({ endEvent: 'tts-error' });
  await expect(speech.speakText('Turn left', 'en-NZ')).rejects.toThrow('tts-error');
});

test('rejects when the engine never reports the end', async () => {
  const { speech, tts, clock } = createFixture({ endEvent: 'tts-start' });
  const utterance = speech.speakText('Turn left', 'en-NZ');
  await vi.waitFor(() => expect(tts.addListener).toHaveBeenCalled());
  clock.advanceTime(30_000);
  await expect(utterance).rejects.toThrow('timeout');
});

test('a stop cancels an utterance whose voice is still being selected', async () => {
  const { speech, tts } = createFixture();
  await Promise.all([speech.speakText('Turn left', 'en-NZ'), speech.stopSpeaking()]);
  expect(tts.speak).not.toHaveBeenCalled();
});

test('a phone without an engine has no offline voice', async () => {
  const { speech } = createFixture({ getInitStatus: () => Promise.reject(new Error('no_engine')) });
  expect(await speech.hasOfflineVoice('en-NZ')).toBe(false);
});

async function startEndlessUtterance() {
  const fixture = createFixture({ endEvent: 'tts-start' });
  const utterance = fixture.speech.speakText('Turn left', 'en-NZ');
  await vi.waitFor(() => expect(fixture.tts.speak).toHaveBeenCalled());
  return { ...fixture, utterance };
}

test('a stopped utterance ends after 1 s when the engine reports nothing', async () => {
  const { speech, clock, utterance } = await startEndlessUtterance();
  await speech.stopSpeaking();
  clock.advanceTime(1000);
  await expect(utterance).resolves.toBeUndefined();
});

test('an utterance that times out is removed from the engine', async () => {
  const { tts, clock, utterance } = await startEndlessUtterance();
  clock.advanceTime(30_000);
  await Promise.allSettled([utterance]);
  expect(tts.stop).toHaveBeenCalledOnce();
});

test('speaks in the default voice when the engine lacks the language', async () => {
  const setDefaultLanguage = () => Promise.reject(new Error('lang_missing_data'));
  const { speech, tts } = createFixture({ voices: [], setDefaultLanguage });
  await speech.speakText('Turn left', 'en-NZ');
  expect(tts.speak).toHaveBeenCalledWith('Turn left');
});

test('rejects when the engine refuses the utterance', async () => {
  const { speech } = createFixture({ speak: () => Promise.reject(new Error('no audio focus')) });
  await expect(speech.speakText('Turn left', 'en-NZ')).rejects.toThrow('no audio focus');
});

test('rejects when the engine never starts', async () => {
  const { speech, clock } = createFixture({ getInitStatus: () => new Promise(() => {}) });
  const utterance = speech.speakText('Turn left', 'en-NZ');
  clock.advanceTime(5000);
  await expect(utterance).rejects.toThrow('5000 ms');
});
