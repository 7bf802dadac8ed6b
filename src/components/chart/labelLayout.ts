import { clamp } from '../../domain/clamp';

export const LABEL_HEIGHT = 18;
export const LABEL_GAP = 6;
/** Fits two digits at the largest font scale. */
export const BADGE_SIZE = 20;
export const BADGE_GAP = 2;

/** The widths of the `axis` text variant at its largest font scale. */
const CHARACTER_WIDTH = 8.5;
const FULL_WIDTH_CHARACTER_WIDTH = 14;
/** Hangul, kana, Han and their punctuation. */
const FULL_WIDTH_CHARACTERS = /[\u1100-\u11FF\u2E80-\uD7FF\uF900-\uFAFF\uFF00-\uFF60]/g;
/** Such as the marks that isolate a right-to-left date. */
const INVISIBLE_CHARACTERS = /\p{Cf}/gu;

/** A text and the x coordinate that it refers to. */
export interface Label {
  text: string;
  x: number;
}

export interface AxisLabel extends Label {
  left: number;
  width: number;
}

export interface Badge extends Label {
  left: number;
  /** 0 is the row nearest to the plot. */
  rowIndex: number;
}

export function estimateLabelWidth(text: string): number {
  const visibleCount = text.replace(INVISIBLE_CHARACTERS, '').length;
  const fullWidthCount = text.match(FULL_WIDTH_CHARACTERS)?.length ?? 0;
  return (
    (visibleCount - fullWidthCount) * CHARACTER_WIDTH +
    fullWidthCount * FULL_WIDTH_CHARACTER_WIDTH +
    LABEL_GAP
  );
}

function getCenteredLeft(x: number, width: number, chartWidth: number): number {
  return clamp(x - width / 2, 0, chartWidth - width);
}

/** `labels` are in ascending order of `x`. Of two that would overlap, keeps the later one. */
export function positionAxisLabels(labels: Label[], chartWidth: number): AxisLabel[] {
  return labels.reduceRight<AxisLabel[]>((laterLabels, label) => {
    const width = estimateLabelWidth(label.text);
    const left = getCenteredLeft(label.x, width, chartWidth);
    const isOverlapping = left + width > (laterLabels[0]?.left ?? Infinity);
    return isOverlapping ? laterLabels : [{ ...label, left, width }, ...laterLabels];
  }, []);
}

/** `labels` are in ascending order of `x`. Each goes in the first row where it overlaps no other. */
export function positionBadges(labels: Label[], chartWidth: number): Badge[] {
  const rowEnds: number[] = [];
  return labels.map((label) => {
    const left = getCenteredLeft(label.x, BADGE_SIZE, chartWidth);
    const freeRowIndex = rowEnds.findIndex((rowEnd) => rowEnd <= left);
    const rowIndex = freeRowIndex === -1 ? rowEnds.length : freeRowIndex;
    rowEnds[rowIndex] = left + BADGE_SIZE + BADGE_GAP;
    return { ...label, left, rowIndex };
  });
}
