import type { Cue, Note } from './cues';

const ATTACK_SECONDS = 0.055;
const FADE_OUT_SECONDS = 0.08;

// A marimba bar's first overtone is tuned two octaves above its fundamental and decays sooner.
const PARTIALS = [
  { frequencyRatio: 1, amplitude: 1, decayRatio: 1 },
  { frequencyRatio: 4, amplitude: 0.08, decayRatio: 0.3 },
];

/** Returns a raised-cosine gain that is 0 for `progress` <= 0 and 1 for `progress` >= 1. */
function calculateRampGain(progress: number): number {
  const clampedProgress = Math.min(Math.max(progress, 0), 1);
  return (1 - Math.cos(Math.PI * clampedProgress)) / 2;
}

function calculateNoteSample(note: Note, cueSeconds: number): number {
  const noteSeconds = cueSeconds - note.startSeconds;
  const secondsAfterAttack = Math.max(noteSeconds - ATTACK_SECONDS, 0);

  let sample = 0;
  for (const { frequencyRatio, amplitude, decayRatio } of PARTIALS) {
    const decayGain = Math.exp(-secondsAfterAttack / (note.decaySeconds * decayRatio));
    const phase = 2 * Math.PI * note.frequencyHz * frequencyRatio * noteSeconds;
    sample += amplitude * decayGain * Math.sin(phase);
  }
  return sample * calculateRampGain(noteSeconds / ATTACK_SECONDS);
}

function calculateCueSample(cue: Cue, cueSeconds: number): number {
  const sample = cue.notes.reduce((sum, note) => sum + calculateNoteSample(note, cueSeconds), 0);
  return sample * calculateRampGain((cue.durationSeconds - cueSeconds) / FADE_OUT_SECONDS);
}

/** Returns the mono samples of `cue`, normalised to `cue.peakDbfs`. Full scale is 1. */
export function synthesizeCue(cue: Cue, sampleRate: number): number[] {
  const sampleCount = Math.round(cue.durationSeconds * sampleRate);
  const samples = Array.from({ length: sampleCount }, (_, index) =>
    calculateCueSample(cue, index / sampleRate),
  );

  const peakAmplitude = samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
  const gain = 10 ** (cue.peakDbfs / 20) / peakAmplitude;
  return samples.map((sample) => sample * gain);
}
