import { measureRms } from './levels';
import { getDurationSeconds, type Signal } from './signal';

/** Returns the squared magnitude of the Fourier transform at `frequencyHz` (Goertzel algorithm). */
function measurePower({ samples, sampleRate }: Signal, frequencyHz: number): number {
  const coefficient = 2 * Math.cos((2 * Math.PI * frequencyHz) / sampleRate);
  let current = 0;
  let previous = 0;
  for (const sample of samples) {
    const next = sample + coefficient * current - previous;
    previous = current;
    current = next;
  }
  return current ** 2 + previous ** 2 - coefficient * current * previous;
}

/** Returns the frequency with the most power, to the nearest 1 Hz. */
export function measureDominantFrequencyHz(signal: Signal): number {
  const powerByFrequency = Array.from({ length: signal.sampleRate / 2 }, (_, frequencyHz) =>
    measurePower(signal, frequencyHz),
  );
  return powerByFrequency.indexOf(Math.max(...powerByFrequency));
}

/** Returns the fraction, from 0 to 1, of the energy of `signal` that lies below `cutoffHz`. */
export function measureEnergyFractionBelow(signal: Signal, cutoffHz: number): number {
  const binWidthHz = 1 / getDurationSeconds(signal);
  let bandPower = measurePower(signal, 0);
  for (let binIndex = 1; binIndex * binWidthHz < cutoffHz; binIndex += 1) {
    // A real signal has equal power at each positive and negative frequency.
    bandPower += 2 * measurePower(signal, binIndex * binWidthHz);
  }

  // Parseval's theorem gives the sum over all bins from the time domain.
  const totalPower = (signal.samples.length * measureRms(signal)) ** 2;
  return bandPower / totalPower;
}
