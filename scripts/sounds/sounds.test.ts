// Measures the committed WAV files. Nothing here imports the synthesiser or its parameters.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { decodeWav } from './analysis/decodeWav';
import { detectNotes } from './analysis/detectNotes';
import { measureMaxRmsDbfs, measurePeakDbfs } from './analysis/levels';
import { getDurationSeconds, sliceSignal } from './analysis/signal';
import { measureEnergyFractionBelow } from './analysis/spectrum';

function readCue(cueName) {
  return decodeWav(readFileSync(path.join(__dirname, `../../assets/sounds/${cueName}.wav`)));
}

describe.each([
  { cueName: 'star', maxDurationSeconds: 0.6, noteCount: 2 },
  { cueName: 'setback', maxDurationSeconds: 0.25, noteCount: 1 },
  { cueName: 'celebration', maxDurationSeconds: 2, noteCount: 5 },
])('$cueName cue', ({ cueName, maxDurationSeconds, noteCount }) => {
  const signal = readCue(cueName);
  const notes = detectNotes(signal);
  const frequenciesHz = notes.map((note) => note.frequencyHz);

  test(`lasts at most ${maxDurationSeconds} s`, () => {
    expect(getDurationSeconds(signal)).toBeLessThanOrEqual(maxDurationSeconds);
  });

  test(`has a note count of ${noteCount}`, () => {
    expect(notes).toHaveLength(noteCount);
  });

  test('has strictly ascending frequencies', () => {
    expect(frequenciesHz).toEqual([...new Set(frequenciesHz)].sort((a, b) => a - b));
  });

  test('has an attack of at least 25 ms on every note', () => {
    expect(notes.filter((note) => note.attackSeconds < 0.025)).toEqual([]);
  });

  test('is below -60 dBFS for its last 10 ms', () => {
    const tail = sliceSignal(signal, getDurationSeconds(signal) - 0.01, 0.01);

    expect(measurePeakDbfs(tail)).toBeLessThan(-60);
  });

  test('has fundamentals from 400 to 1,050 Hz', () => {
    expect(Math.min(...frequenciesHz)).toBeGreaterThanOrEqual(400);
    expect(Math.max(...frequenciesHz)).toBeLessThanOrEqual(1050);
  });

  test('has under 1% of its energy below 400 Hz', () => {
    expect(measureEnergyFractionBelow(signal, 400)).toBeLessThan(0.01);
  });

  test('has under 5% of its energy above 2 kHz', () => {
    expect(1 - measureEnergyFractionBelow(signal, 2000)).toBeLessThan(0.05);
  });

  test('has a peak of at most -6 dBFS', () => {
    expect(measurePeakDbfs(signal)).toBeLessThanOrEqual(-6);
  });
});

describe('the celebration cue is no louder than the star cue', () => {
  const celebration = readCue('celebration');
  const star = readCue('star');

  test('by peak level', () => {
    expect(measurePeakDbfs(celebration)).toBeLessThanOrEqual(measurePeakDbfs(star));
  });

  test.each([0.05, 0.4])('by RMS level over %f s', (frameSeconds) => {
    expect(measureMaxRmsDbfs(celebration, frameSeconds)).toBeLessThanOrEqual(
      measureMaxRmsDbfs(star, frameSeconds),
    );
  });
});
