import { type Signal, splitIntoFrames } from './signal';

function convertToDbfs(amplitude: number): number {
  return 20 * Math.log10(amplitude);
}

export function measureRms({ samples }: Signal): number {
  return Math.sqrt(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length);
}

export function measurePeakDbfs({ samples }: Signal): number {
  return convertToDbfs(samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0));
}

/** Returns the highest unweighted RMS level over any `frameSeconds` of `signal`. */
export function measureMaxRmsDbfs(signal: Signal, frameSeconds: number): number {
  const frames = splitIntoFrames(signal, frameSeconds, frameSeconds / 20);
  return convertToDbfs(Math.max(...frames.map(measureRms)));
}
