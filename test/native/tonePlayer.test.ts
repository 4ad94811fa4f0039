import { expect, test, vi } from 'vitest';
import { createTonePlayer } from '../../src/native/tonePlayer';
import { createManualClock } from '../standIns/manualClock';

function createFixture(existingFiles) {
  const calls = [];
  class Sound {
    static MAIN_BUNDLE = '';
    static setCategory = vi.fn();
    static setActive = vi.fn();

    constructor(fileName, _basePath, onLoad) {
      this.fileName = fileName;
      setTimeout(() => onLoad(existingFiles.includes(fileName) ? null : 'resource not found'));
    }
    play(onEnd) {
      calls.push(`play ${this.fileName}`);
      onEnd(true);
    }
    release() {
      calls.push('release');
    }
  }
  const player = createTonePlayer(Sound, {
    platform: 'android',
    filesDirectory: '/files',
    clock: createManualClock(),
  });
  return { player, calls };
}

test('plays a downloaded tone and releases it', async () => {
  const { player, calls } = createFixture(['/files/route/tone.wav']);
  await player.playTone('route/tone.wav');
  expect(calls).toEqual(['play /files/route/tone.wav', 'release']);
});

test('plays the bundled tone when the downloaded one is missing', async () => {
  const { player, calls } = createFixture(['warning_tone.wav']);
  await player.playTone('route/tone.wav');
  expect(calls).toEqual(['play warning_tone.wav', 'release']);
});

test('rejects when a sound never finishes loading', async () => {
  class UnresponsiveSound {}
  const clock = createManualClock();
  const player = createTonePlayer(UnresponsiveSound, {
    platform: 'ios',
    filesDirectory: '/files',
    clock,
  });
  const playback = player.playTone();
  clock.advanceTime(2000);
  await expect(playback).rejects.toThrow('2000 ms');
});
