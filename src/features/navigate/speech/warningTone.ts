// Synthesizes the warning tone: two high-low pairs, pitched above the engine noise of a cab.
const SAMPLE_RATE_HZ = 22_050;
const NOTE_FREQUENCIES_HZ = [1319, 988, 1319, 988];
const NOTE_SAMPLE_COUNT = Math.round(0.17 * SAMPLE_RATE_HZ);
/** Fading each note in and out prevents clicks. */
const FADE_SAMPLE_COUNT = Math.round(0.015 * SAMPLE_RATE_HZ);
const PEAK_AMPLITUDE = 28_000;

const HEADER_BYTES = 44;
const SAMPLE_BYTES = 2;

function synthesizeNote(frequencyHz: number): number[] {
  return Array.from({ length: NOTE_SAMPLE_COUNT }, (_, index) => {
    const edgeDistance = Math.min(index, NOTE_SAMPLE_COUNT - 1 - index);
    const envelope = Math.min(1, edgeDistance / FADE_SAMPLE_COUNT);
    const phase = (2 * Math.PI * frequencyHz * index) / SAMPLE_RATE_HZ;
    const wave = 0.8 * Math.sin(phase) + 0.2 * Math.sin(2 * phase);
    return Math.round(PEAK_AMPLITUDE * envelope * wave);
  });
}

function encodeWav(samples: readonly number[]): Uint8Array {
  const dataBytes = samples.length * SAMPLE_BYTES;
  const bytes = new Uint8Array(HEADER_BYTES + dataBytes);
  const view = new DataView(bytes.buffer);
  const writeTag = (offset: number, tag: string) =>
    bytes.set(
      [...tag].map(character => character.charCodeAt(0)),
      offset,
    );

  writeTag(0, 'RIFF');
  view.setUint32(4, bytes.length - 8, true);
  writeTag(8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // Format chunk size
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(24, SAMPLE_RATE_HZ, true);
  view.setUint32(28, SAMPLE_RATE_HZ * SAMPLE_BYTES, true);
  view.setUint16(32, SAMPLE_BYTES, true);
  view.setUint16(34, SAMPLE_BYTES * 8, true);
  writeTag(36, 'data');
  view.setUint32(40, dataBytes, true);
  samples.forEach((sample, index) =>
    view.setInt16(HEADER_BYTES + index * SAMPLE_BYTES, sample, true),
  );
  return bytes;
}

/** Returns a mono 16-bit PCM WAV file. */
export function synthesizeWarningTone(): Uint8Array {
  return encodeWav(NOTE_FREQUENCIES_HZ.flatMap(synthesizeNote));
}
