import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Polyline, Svg } from 'react-native-svg';

import { MoveTo } from '../../../components/motion/MoveTo';
import type { Point } from '../../../components/motion/useFlight';
import { Text } from '../../../components/Text';
import { getStopPosition } from '../../../domain/goalSegments';
import { createStyles } from '../../../theme/createStyles';
import { layoutStyles } from '../../../theme/layout';
import { useTheme } from '../../../theme/theme';
import { BORDER_WIDTH, RADIUS } from '../../../theme/tokens';
import { getTrackPoint, listTrackPoints, type TrackLayout } from '../layout/trackLayout';

function formatPoints(points: Point[]): string {
  return points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ');
}

interface SegmentedProgressBarProps {
  track: TrackLayout;
  /** The star count at each stop. The last one is drawn by the caller, at `track.endCenter`. */
  stops: number[];
  progress: number;
  /** A view of `track.markerSize`. */
  marker: ReactNode;
}

export function SegmentedProgressBar({
  track,
  stops,
  progress,
  marker,
}: SegmentedProgressBarProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { width, height, markerSize, stopSize } = track;
  const position = getStopPosition(stops, progress);
  const markerCenter = getTrackPoint(track, position);
  const trackPoints = formatPoints([...listTrackPoints(track, stops.length), track.endCenter]);
  const lineWidth = stopSize * 0.27;
  const lineProps = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
  const fontSize = stopSize * 0.4;

  return (
    <View aria-hidden style={{ width, height }}>
      <Svg width={width} height={height}>
        <Polyline
          {...lineProps}
          points={trackPoints}
          stroke={colors.outline}
          strokeWidth={lineWidth + 2 * BORDER_WIDTH.medium}
        />
        <Polyline
          {...lineProps}
          points={trackPoints}
          stroke={colors.surfaceMuted}
          strokeWidth={lineWidth}
        />
        {progress > 0 && (
          <Polyline
            {...lineProps}
            points={formatPoints(listTrackPoints(track, position))}
            stroke={colors.primary}
            strokeWidth={lineWidth}
          />
        )}
      </Svg>
      {stops.slice(0, -1).map((starCount, index) => {
        const { x, y } = getTrackPoint(track, index + 1);
        const isReached = progress >= starCount;
        return (
          <View
            key={starCount}
            testID="progress-stop"
            style={[
              styles.stop,
              isReached && styles.reachedStop,
              { left: x - stopSize / 2, top: y - stopSize / 2, width: stopSize, height: stopSize },
            ]}
          >
            {track.hasStopLabels && (
              <Text
                variant="iconLabel"
                color={isReached ? 'onStar' : 'text'}
                style={{ fontSize, lineHeight: fontSize * 1.3 }}
              >
                {starCount}
              </Text>
            )}
          </View>
        );
      })}
      <MoveTo x={markerCenter.x - markerSize / 2} y={markerCenter.y - markerSize / 2}>
        {marker}
      </MoveTo>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  stop: {
    ...layoutStyles.centered,
    position: 'absolute',
    borderWidth: BORDER_WIDTH.medium,
    borderRadius: RADIUS.pill,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  reachedStop: { borderColor: colors.onStar, backgroundColor: colors.star },
}));
