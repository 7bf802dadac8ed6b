import { type RefObject, useRef } from 'react';
import type { HostInstance } from 'react-native';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { CELEBRATION_DELAY_MS, createTimingConfig, useIsMotionReduced } from '../../theme/motion';

export const FLIGHT_DURATION_MS = 450;
/** The landing follows the flight, and ends as a celebration appears. */
export const LANDING_END_MS = CELEBRATION_DELAY_MS;

export interface Point {
  x: number;
  y: number;
}

interface Box extends Point {
  width: number;
  height: number;
}

type ViewRef = RefObject<HostInstance | null>;

interface FlightRequest {
  sourceRef: ViewRef;
  targetId: number;
  /** Relative to the view of `destinationRef`. */
  targetCenter: Point;
}

export interface Flight {
  /** Runs linearly from 0 to `LANDING_END_MS`, and rests there. */
  elapsedMs: SharedValue<number>;
  targetId: SharedValue<number | null>;
  /** Relative to the view of `overlayRef`. */
  path: SharedValue<{ start: Point; end: Point }>;
  overlayRef: ViewRef;
  destinationRef: ViewRef;
  /** Replaces a running flight. Does nothing with reduced motion. */
  startFlight: (request: FlightRequest) => void;
}

const ORIGIN: Point = { x: 0, y: 0 };

/** Unlike `measureLayout`, `measureInWindow` includes the offset of an enclosing scroll view. */
function measureView(ref: ViewRef): Promise<Box> {
  return new Promise((resolve) => {
    ref.current?.measureInWindow((x, y, width, height) => resolve({ x, y, width, height }));
  });
}

export function useFlight(): Flight {
  const isMotionReduced = useIsMotionReduced();
  const elapsedMs = useSharedValue(LANDING_END_MS);
  const targetId = useSharedValue<number | null>(null);
  const path = useSharedValue({ start: ORIGIN, end: ORIGIN });
  const overlayRef = useRef<HostInstance>(null);
  const destinationRef = useRef<HostInstance>(null);

  async function updatePath({ sourceRef, targetCenter }: FlightRequest): Promise<void> {
    const [overlay, source, destination] = await Promise.all([
      measureView(overlayRef),
      measureView(sourceRef),
      measureView(destinationRef),
    ]);
    path.set({
      start: {
        x: source.x + source.width / 2 - overlay.x,
        y: source.y + source.height / 2 - overlay.y,
      },
      end: {
        x: destination.x + targetCenter.x - overlay.x,
        y: destination.y + targetCenter.y - overlay.y,
      },
    });
  }

  function startFlight(request: FlightRequest): void {
    if (isMotionReduced) return;
    void updatePath(request);
    targetId.set(request.targetId);
    elapsedMs.set(0);
    elapsedMs.set(withTiming(LANDING_END_MS, createTimingConfig(LANDING_END_MS)));
  }

  return { elapsedMs, targetId, path, overlayRef, destinationRef, startFlight };
}
