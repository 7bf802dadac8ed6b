import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layoutStyles } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';
import { Text } from '../Text';
import type { ChartLayout } from './chartLayout';
import { LABEL_HEIGHT } from './labelLayout';
import { MarkerBadge } from './MarkerBadge';

/** Added to each side of an axis label, so that text wider than its estimate is still whole. */
const LABEL_MARGIN = SPACING.md;

/** The text of a chart, outside the SVG so that it uses the app's fonts and font scale. */
export function ChartLabels({ layout }: { layout: ChartLayout }): ReactNode {
  return (
    <>
      {layout.ticks.map((tick) => (
        <View
          key={tick}
          style={[
            styles.label,
            styles.tick,
            { top: layout.getY(tick) - LABEL_HEIGHT / 2, width: layout.plotLeft },
          ]}
        >
          <Text variant="axis" color="textSecondary">
            {Math.abs(tick)}
          </Text>
        </View>
      ))}
      {layout.axisLabels.map(({ text, left, width }) => (
        <View
          key={left}
          style={[
            styles.label,
            { bottom: 0, left: left - LABEL_MARGIN, width: width + 2 * LABEL_MARGIN },
          ]}
        >
          <Text variant="axis" color="textSecondary">
            {text}
          </Text>
        </View>
      ))}
      {layout.badges.map(({ text, left, top }) => (
        <View key={text} style={[styles.badge, { left, top }]}>
          <MarkerBadge text={text} />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  label: { ...layoutStyles.centered, position: 'absolute', height: LABEL_HEIGHT },
  tick: { left: 0, alignItems: 'flex-end', paddingRight: SPACING.xs },
  badge: { position: 'absolute' },
});
