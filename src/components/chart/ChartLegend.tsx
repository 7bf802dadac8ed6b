import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ENTRY_KINDS } from '../../domain/entry';
import { createStyles } from '../../theme/createStyles';
import { layoutStyles } from '../../theme/layout';
import { useTheme } from '../../theme/theme';
import { BORDER_WIDTH, RADIUS, SPACING } from '../../theme/tokens';
import { Text } from '../Text';
import { getBarPaint } from './barPaint';
import type { ChartLayout, NetDisplay } from './chartLayout';

interface ChartLegendProps {
  layout: ChartLayout;
  netDisplay: NetDisplay | undefined;
}

/** `children` is the swatch. */
function LegendItem({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.item}>
      {children}
      <Text variant="caption" color="textSecondary" style={layoutStyles.shrink}>
        {title}
      </Text>
    </View>
  );
}

/** Names each kind that has bars, and the net. */
export function ChartLegend({ layout, netDisplay }: ChartLegendProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.legend}>
      {ENTRY_KINDS.filter((kind) => layout.limits[kind] > 0).map((kind) => {
        const { fill, stroke } = getBarPaint(kind, layout.barWidth, colors);
        return (
          <LegendItem key={kind} title={t(`common.kindPlural.${kind}`)}>
            <View style={[styles.swatch, { backgroundColor: fill, borderColor: stroke }]} />
          </LegendItem>
        );
      })}
      {netDisplay && (
        <LegendItem title={t(`history.chart.net.${netDisplay}`)}>
          <View style={netDisplay === 'marks' ? [styles.swatch, styles.mark] : styles.line} />
        </LegendItem>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.md,
  },
  item: { ...layoutStyles.row, gap: SPACING.xs, maxWidth: '100%' },
  swatch: { width: SPACING.md, height: SPACING.md, borderWidth: BORDER_WIDTH.medium },
  mark: { borderRadius: RADIUS.pill, borderColor: colors.markRing, backgroundColor: colors.onStar },
  line: {
    width: SPACING.md,
    height: BORDER_WIDTH.thick,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.text,
  },
}));
