// Synthesizes assets/chime.wav: two mallet notes, a descending major third. Run with `node dev/generateChime.mjs`.
import { writeFileSync } from "node:fs";

const SAMPLE_RATE_HZ = 22050;
const DURATION_SEC = 1.6;
const ATTACK_SEC = 0.006;
const FADE_OUT_SEC = 0.35;
const PEAK_AMPLITUDE = 0.85;

// Small TV speakers reproduce this range well, and age-related hearing loss affects it least.
const NOTES = [
  { frequencyHz: 783.99, startSec: 0 },
  { frequencyHz: 622.25, startSec: 0.4 },
];

// The upper partials decay first, as those of a struck metal bar do.
const PARTIALS = [
  { frequencyRatio: 1, amplitude: 1, decaySec: 0.42 },
  { frequencyRatio: 2, amplitude: 0.2, decaySec: 0.25 },
  { frequencyRatio: 3, amplitude: 0.07, decaySec: 0.14 },
  { frequencyRatio: 4, amplitude: 0.09, decaySec: 0.07 },
];

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

function getNoteSample({ frequencyHz, startSec }, timeSec) {
  const elapsedSec = timeSec - startSec;
  if (elapsedSec < 0) return 0;
  const partialSamples = PARTIALS.map(
    ({ frequencyRatio, amplitude, decaySec }) =>
      amplitude * Math.exp(-elapsedSec / decaySec) * Math.sin(2 * Math.PI * frequencyHz * frequencyRatio * elapsedSec),
  );
  return Math.min(1, elapsedSec / ATTACK_SEC) * sumValues(partialSamples);
}

function synthesizeSamples() {
  const samples = Array.from({ length: SAMPLE_RATE_HZ * DURATION_SEC }, (_, index) => {
    const timeSec = index / SAMPLE_RATE_HZ;
    const fadeOutGain = Math.min(1, (DURATION_SEC - timeSec) / FADE_OUT_SEC);
    return fadeOutGain * sumValues(NOTES.map((note) => getNoteSample(note, timeSec)));
  });
  const gain = PEAK_AMPLITUDE / Math.max(...samples.map(Math.abs));
  return samples.map((sample) => sample * gain);
}

/** Encodes samples in the range -1 to 1 as a mono 16-bit PCM WAV file. */
function encodeWav(samples) {
  const headerSize = 44;
  const dataSize = samples.length * 2;
  const buffer = Buffer.alloc(headerSize + dataSize);
  buffer.write("RIFF", 0);
  buffer.writeUInt32LE(buffer.length - 8, 4);
  buffer.write("WAVEfmt ", 8);
  buffer.writeUInt32LE(16, 16); // format chunk size
  buffer.writeUInt16LE(1, 20); // PCM
  buffer.writeUInt16LE(1, 22); // channel count
  buffer.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  buffer.writeUInt32LE(SAMPLE_RATE_HZ * 2, 28); // bytes per second
  buffer.writeUInt16LE(2, 32); // bytes per frame
  buffer.writeUInt16LE(16, 34); // bits per sample
  buffer.write("data", 36);
  buffer.writeUInt32LE(dataSize, 40);
  samples.forEach((sample, index) => buffer.writeInt16LE(Math.round(sample * 0x7fff), headerSize + index * 2));
  return buffer;
}

writeFileSync(new URL("../assets/chime.wav", import.meta.url), encodeWav(synthesizeSamples()));
