/** The geometry of `SegmentedProgressBar`: one straight row, or two rows that a turn joins. */
import type { Point } from '../../../components/motion/useFlight';

const MIN_LABELED_STOP_SPACING = 44;
/** Sizes as fractions of `endSize`. */
const MARKER_RATIO = 0.75;
const LABELED_STOP_RATIO = 0.62;
const UNLABELED_STOP_RATIO = 0.27;
const TURN_SAMPLE_COUNT = 12;

export interface TrackLayout {
  width: number;
  height: number;
  /** The size of the picture at the end, which is also the height of a row. */
  endSize: number;
  endCenter: Point;
  markerSize: number;
  stopSize: number;
  hasStopLabels: boolean;
  /** The start, followed by one point for each stop. The last is beside the picture. */
  nodes: Point[];
  /** The index of the node at which the turn starts, or null for one row. */
  turnIndex: number | null;
}

interface TrackOptions {
  /** The star count at each stop. The last is the target. */
  stops: number[];
  width: number;
  endSize: number;
  allowsTwoRows: boolean;
}

/** Spaces the nodes in proportion to `starCounts`, with at least `minLastGap` before the last. */
function distributeNodes(
  starCounts: number[],
  startX: number,
  end: Point,
  minLastGap: number,
): Point[] {
  const [firstCount = 0] = starCounts;
  const lastCount = starCounts.at(-1) ?? 0;
  const penultimateCount = starCounts.at(-2) ?? 0;
  const length = Math.abs(end.x - startX);
  const starLength = Math.min(
    length / (lastCount - firstCount),
    (length - minLastGap) / (penultimateCount - firstCount),
  );
  const xPerStar = starLength * Math.sign(end.x - startX);
  return starCounts.map((count) =>
    count === lastCount ? end : { x: startX + (count - firstCount) * xPerStar, y: end.y },
  );
}

export function calculateTrackLayout({
  stops,
  width,
  endSize,
  allowsTwoRows,
}: TrackOptions): TrackLayout {
  const stopCount = stops.length;
  const starCounts = [0, ...stops];
  const markerSize = endSize * MARKER_RATIO;
  const startX = markerSize / 2;
  const topY = endSize / 2;
  const endInset = endSize + markerSize / 4;
  const minLastGap = markerSize / 2;
  const fitsOneRow = (width - startX - endInset) / stopCount >= MIN_LABELED_STOP_SPACING;
  const sizes = { width, endSize, markerSize };

  if (fitsOneRow || !allowsTwoRows) {
    return {
      ...sizes,
      height: endSize,
      endCenter: { x: width - topY, y: topY },
      stopSize: endSize * (fitsOneRow ? LABELED_STOP_RATIO : UNLABELED_STOP_RATIO),
      hasStopLabels: fitsOneRow,
      nodes: distributeNodes(starCounts, startX, { x: width - endInset, y: topY }, minLastGap),
      turnIndex: null,
    };
  }

  const bottomY = topY + endSize;
  const turnX = width - endSize / 2 - markerSize / 2;
  const topCount = Math.floor(stopCount / 2) + 1;
  return {
    ...sizes,
    height: 2 * endSize,
    endCenter: { x: topY, y: bottomY },
    stopSize: endSize * LABELED_STOP_RATIO,
    hasStopLabels: true,
    nodes: [
      ...distributeNodes(starCounts.slice(0, topCount), startX, { x: turnX, y: topY }, minLastGap),
      ...distributeNodes(
        starCounts.slice(topCount),
        turnX,
        { x: endInset, y: bottomY },
        minLastGap,
      ),
    ],
    turnIndex: topCount - 1,
  };
}

/** `position` is a node's index, with a fraction for the way to the next node. */
export function getTrackPoint(track: TrackLayout, position: number): Point {
  const index = Math.floor(position);
  const fraction = position - index;
  const start = track.nodes[index] ?? track.endCenter;
  const end = track.nodes[index + 1] ?? start;
  if (index !== track.turnIndex) return { x: start.x + (end.x - start.x) * fraction, y: start.y };

  const radius = (end.y - start.y) / 2;
  return {
    x: start.x + radius * Math.sin(Math.PI * fraction),
    y: start.y + radius * (1 - Math.cos(Math.PI * fraction)),
  };
}

/** Returns a polyline from the start of the track to `position`. */
export function listTrackPoints(track: TrackLayout, position: number): Point[] {
  return Array.from({ length: Math.ceil(position * TURN_SAMPLE_COUNT) + 1 }, (_, index) =>
    getTrackPoint(track, Math.min(index / TURN_SAMPLE_COUNT, position)),
  );
}
