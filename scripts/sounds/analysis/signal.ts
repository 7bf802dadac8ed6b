/** Mono audio. Full scale is 1. */
export interface Signal {
  samples: number[];
  sampleRate: number;
}

export function getDurationSeconds({ samples, sampleRate }: Signal): number {
  return samples.length / sampleRate;
}

/** Returns `durationSeconds` of `signal` from `startSeconds`, zero-padded outside its bounds. */
export function sliceSignal(signal: Signal, startSeconds: number, durationSeconds: number): Signal {
  const startIndex = Math.round(startSeconds * signal.sampleRate);
  const sampleCount = Math.round(durationSeconds * signal.sampleRate);
  const samples = Array.from(
    { length: sampleCount },
    (_, index) => signal.samples[startIndex + index] ?? 0,
  );
  return { ...signal, samples };
}

export function applyHannWindow(signal: Signal): Signal {
  const samples = signal.samples.map(
    (sample, index) => sample * Math.sin((Math.PI * index) / signal.samples.length) ** 2,
  );
  return { ...signal, samples };
}

/** Returns overlapping frames, `hopSeconds` apart. The first frame ends where `signal` starts. */
export function splitIntoFrames(
  signal: Signal,
  frameSeconds: number,
  hopSeconds: number,
): Signal[] {
  const frameCount = Math.ceil((getDurationSeconds(signal) + frameSeconds) / hopSeconds);
  return Array.from({ length: frameCount }, (_, index) =>
    sliceSignal(signal, index * hopSeconds - frameSeconds, frameSeconds),
  );
}
