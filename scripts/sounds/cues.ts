export interface Note {
  frequencyHz: number;
  startSeconds: number;
  /** Time constant of the exponential decay that follows the attack. */
  decaySeconds: number;
}

export interface Cue {
  durationSeconds: number;
  peakDbfs: number;
  notes: Note[];
}

const PITCH_HZ = { A4: 440, C5: 523.25, E5: 659.26, G5: 783.99, A5: 880, C6: 1046.5 };

/** The cues, keyed by the base name of their file in `assets/sounds/`. */
export const CUES: Record<string, Cue> = {
  star: {
    durationSeconds: 0.58,
    peakDbfs: -8,
    notes: [
      { frequencyHz: PITCH_HZ.C5, startSeconds: 0, decaySeconds: 0.06 },
      { frequencyHz: PITCH_HZ.G5, startSeconds: 0.14, decaySeconds: 0.09 },
    ],
  },
  setback: {
    durationSeconds: 0.24,
    peakDbfs: -12,
    notes: [{ frequencyHz: PITCH_HZ.A4, startSeconds: 0, decaySeconds: 0.04 }],
  },
  celebration: {
    durationSeconds: 1.8,
    peakDbfs: -11,
    notes: [
      { frequencyHz: PITCH_HZ.C5, startSeconds: 0, decaySeconds: 0.08 },
      { frequencyHz: PITCH_HZ.E5, startSeconds: 0.18, decaySeconds: 0.08 },
      { frequencyHz: PITCH_HZ.G5, startSeconds: 0.36, decaySeconds: 0.08 },
      { frequencyHz: PITCH_HZ.A5, startSeconds: 0.54, decaySeconds: 0.08 },
      { frequencyHz: PITCH_HZ.C6, startSeconds: 0.76, decaySeconds: 0.2 },
    ],
  },
};
