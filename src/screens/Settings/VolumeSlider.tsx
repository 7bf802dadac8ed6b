import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

import { createAdjustableProps } from '../../components/adjustableProps';
import { clamp } from '../../domain/clamp';
import { MAX_VOLUME } from '../../domain/settings';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { createStyles } from '../../theme/createStyles';
import { BORDER_WIDTH, MIN_TARGET_SIZE, RADIUS } from '../../theme/tokens';

const THUMB_SIZE = 26;
const ACCESSIBILITY_STEP = 10;
/** The movement, in points, that decides between a drag and a scroll. */
const DRAG_THRESHOLD = 8;

interface VolumeSliderProps {
  label: string;
  value: number;
  onDrag: (value: number) => void;
  /** Called at the end of a drag, and for a tap or an accessibility action. */
  onChange: (value: number) => void;
}

function clampVolume(volume: number): number {
  return clamp(Math.round(volume), 0, MAX_VOLUME);
}

/** A vertical scroll that starts on the slider does not change its value. */
export function VolumeSlider({ label, value, onDrag, onChange }: VolumeSliderProps): ReactNode {
  const styles = useStyles();
  const [{ width }, handleLayout] = useMeasuredSize();
  const travelWidth = Math.max(width - THUMB_SIZE, 1);

  function getVolumeAt(x: number): number {
    return clampVolume(((x - THUMB_SIZE / 2) / travelWidth) * MAX_VOLUME);
  }

  const panGesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onUpdate: ({ x }) => onDrag(getVolumeAt(x)),
    onDeactivate: ({ x }) => onChange(getVolumeAt(x)),
  });
  const tapGesture = useTapGesture({
    runOnJS: true,
    maxDistance: DRAG_THRESHOLD,
    onActivate: ({ x }) => onChange(getVolumeAt(x)),
  });
  const gesture = useCompetingGestures(panGesture, tapGesture);

  const accessibilityProps = createAdjustableProps({
    label,
    value,
    maxValue: MAX_VOLUME,
    onStep: (direction) => onChange(clampVolume(value + direction * ACCESSIBILITY_STEP)),
  });
  const thumbLeft = (value / MAX_VOLUME) * travelWidth;

  return (
    <GestureDetector gesture={gesture}>
      <View {...accessibilityProps} onLayout={handleLayout} style={styles.slider}>
        <View style={styles.track}>
          <View style={[styles.fill, { width: thumbLeft }]} />
        </View>
        <View style={[styles.thumb, { left: thumbLeft }]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ boxShadow, colors }) => ({
  slider: { height: MIN_TARGET_SIZE, justifyContent: 'center' },
  track: {
    height: 12,
    borderWidth: BORDER_WIDTH.medium,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceMuted,
  },
  fill: { flex: 1, backgroundColor: colors.primary },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderWidth: BORDER_WIDTH.medium,
    borderRadius: RADIUS.card,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    boxShadow,
  },
}));
