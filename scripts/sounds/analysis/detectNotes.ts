import { measureRms } from './levels';
import { applyHannWindow, type Signal, sliceSignal, splitIntoFrames } from './signal';
import { measureDominantFrequencyHz } from './spectrum';

const ENVELOPE_FRAME_SECONDS = 0.02;
const ENVELOPE_HOP_SECONDS = 0.001;
const PITCH_FRAME_SECONDS = 0.05;

/** An envelope rise below this fraction of the envelope's maximum is ripple, not a note. */
const MIN_RISE_FRACTION = 0.1;

interface DetectedNote {
  /** The 10% to 90% rise time of the RMS envelope. An instant onset measures about 10 ms. */
  attackSeconds: number;
  /** The dominant frequency directly after the attack. */
  frequencyHz: number;
}

/** A maximal run of increasing envelope levels. */
interface Rise {
  levels: number[];
  endSeconds: number;
}

function findRises(envelope: number[]): Rise[] {
  const rises: Rise[] = [];
  let levels: number[] = [];
  envelope.forEach((level, index) => {
    const previousLevel = levels.at(-1);
    if (previousLevel !== undefined && level <= previousLevel) {
      rises.push({ levels, endSeconds: index * ENVELOPE_HOP_SECONDS });
      levels = [];
    }
    levels.push(level);
  });
  return rises;
}

function measureRange(levels: number[]): number {
  return Math.max(...levels) - Math.min(...levels);
}

function measureRiseSeconds(levels: number[]): number {
  const startLevel = Math.min(...levels);
  const range = measureRange(levels);
  const hopCount = levels
    .map((level) => (level - startLevel) / range)
    .filter((progress) => progress >= 0.1 && progress <= 0.9).length;
  return hopCount * ENVELOPE_HOP_SECONDS;
}

/** Returns one note for each rise in the RMS envelope of `signal`, in time order. */
export function detectNotes(signal: Signal): DetectedNote[] {
  const envelope = splitIntoFrames(signal, ENVELOPE_FRAME_SECONDS, ENVELOPE_HOP_SECONDS)
    .map(applyHannWindow)
    .map(measureRms);
  const minRange = MIN_RISE_FRACTION * Math.max(...envelope);

  return findRises(envelope)
    .filter(({ levels }) => measureRange(levels) > minRange)
    .map(({ levels, endSeconds }) => {
      const pitchFrame = applyHannWindow(sliceSignal(signal, endSeconds, PITCH_FRAME_SECONDS));
      return {
        attackSeconds: measureRiseSeconds(levels),
        frequencyHz: measureDominantFrequencyHz(pitchFrame),
      };
    });
}
