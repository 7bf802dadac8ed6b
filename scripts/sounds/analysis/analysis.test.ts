import { detectNotes } from './detectNotes';
import { measureMaxRmsDbfs, measurePeakDbfs } from './levels';
import { measureEnergyFractionBelow } from './spectrum';

const SAMPLE_RATE = 8000;

function createSignal(getSample) {
  const samples = Array.from({ length: SAMPLE_RATE }, (_, index) => getSample(index / SAMPLE_RATE));
  return { samples, sampleRate: SAMPLE_RATE };
}

function sampleSine(frequencyHz, seconds) {
  return Math.sin(2 * Math.PI * frequencyHz * seconds);
}

test('a half-scale sine has a peak of -6 dBFS', () => {
  const signal = createSignal((seconds) => 0.5 * sampleSine(500, seconds));

  expect(measurePeakDbfs(signal)).toBeCloseTo(-6.02);
});

test('a full-scale sine has an RMS level of -3 dBFS', () => {
  const signal = createSignal((seconds) => sampleSine(500, seconds));

  expect(measureMaxRmsDbfs(signal, 0.4)).toBeCloseTo(-3.01);
});

test('sines with amplitudes 2:1 divide the energy 4:1', () => {
  const signal = createSignal(
    (seconds) => 0.5 * sampleSine(500, seconds) + 0.25 * sampleSine(3000, seconds),
  );

  expect(measureEnergyFractionBelow(signal, 2000)).toBeCloseTo(0.8);
});

test('a 100 ms linear ramp has an attack of 80 ms', () => {
  const signal = createSignal((seconds) => Math.min(seconds / 0.1, 1) * sampleSine(500, seconds));

  expect(detectNotes(signal)[0].attackSeconds).toBeCloseTo(0.08);
});

test('an instant onset has an attack under 12 ms', () => {
  const signal = createSignal((seconds) => sampleSine(500, seconds));

  expect(detectNotes(signal)[0].attackSeconds).toBeLessThan(0.012);
});

test('consecutive decaying tones are detected with their frequencies', () => {
  const signal = createSignal(
    (seconds) => Math.exp(-10 * (seconds % 0.5)) * sampleSine(seconds < 0.5 ? 300 : 1200, seconds),
  );

  expect(detectNotes(signal).map((note) => note.frequencyHz)).toEqual([300, 1200]);
});
